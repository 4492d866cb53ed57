import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { preventPhraseWrapping } from '@/utils/lineBreaks';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** In points at the default font scale. A `trailing` that would leave the text less moves under it. */
const MIN_TEXT_WIDTH = 124;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, such as a thumbnail or an avatar. */
  leading?: ReactNode;
  /** A pill or a value. A pressable row without one shows a chevron. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's touch target. */
  action?: ReactNode;
  /** Makes the row a checkbox or a radio button. */
  selection?: { role: 'checkbox' | 'radio'; isSelected: boolean };
  onPress?: () => void;
  onPressIn?: () => void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

const SELECTION_ICONS = {
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
} as const;

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  selection,
  onPress,
  onPressIn,
  ...slots
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasChevron = onPress && !selection && slots.trailing === undefined && !slots.action;
  const content = (
    <>
      {slots.leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondaryText" numberOfLines={4}>
              {preventPhraseWrapping(subtitle)}
            </Text>
          ) : null}
          {slots.children}
        </View>
        {slots.trailing}
      </View>
      {selection && (
        <Icon
          name={SELECTION_ICONS[selection.role][selection.isSelected ? 'selected' : 'unselected']}
          color={selection.isSelected ? 'primary' : 'inputBorder'}
          size={26}
        />
      )}
      {hasChevron && <Icon name="chevron-forward" color="secondaryText" size={18} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={selection?.role}
          aria-checked={selection?.isSelected}
          onPress={onPress}
          onPressIn={onPressIn}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {slots.action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
