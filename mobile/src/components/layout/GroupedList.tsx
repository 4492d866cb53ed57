import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { SectionHeader, type SectionHeaderProps } from '@/components/ui/SectionHeader';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { type BodyOptions, useBodyProps } from './useBodyProps';

export interface ListGroup<Item> {
  header?: SectionHeaderProps;
  items: readonly Item[];
}

interface GroupedListProps<Item> extends BodyOptions {
  /** A group without items is left out. */
  groups: readonly ListGroup<Item>[];
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the list, above the first group. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when no group has an item. */
  emptyState: ReactNode;
  onEndReached?: () => void;
}

type Entry<Item> =
  | { kind: 'header'; key: string; header: SectionHeaderProps }
  | { kind: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** A virtualized list that draws each group as one card. Rows are recycled, so they must hold no state. */
export function GroupedList<Item extends { id: string | number }>(props: GroupedListProps<Item>): ReactNode {
  const { groups, renderRow, header, footer, emptyState, onEndReached } = props;
  const styles = useStyles();
  const { refreshControl, contentStyle } = useBodyProps(props);
  const entries = useMemo(() => groups.flatMap(flattenGroup), [groups]);

  return (
    <FlashList
      tabIndex={0}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={({ item: entry }) =>
        entry.kind === 'header' ? (
          <View style={styles.block}>
            <SectionHeader {...entry.header} />
          </View>
        ) : (
          <View style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}>
            {renderRow(entry.item)}
            {!entry.isLast && <Divider />}
          </View>
        )
      }
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      ListEmptyComponent={<View style={styles.block}>{emptyState}</View>}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      contentContainerStyle={{ ...contentStyle, gap: 0 }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function flattenGroup<Item extends { id: string | number }>(
  { header, items }: ListGroup<Item>,
  groupIndex: number,
): Entry<Item>[] {
  const rows = items.map((item, index): Entry<Item> => ({
    kind: 'row',
    key: `${groupIndex}:${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return header && rows.length > 0 ? [{ kind: 'header', key: `${groupIndex}`, header }, ...rows] : rows;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  block: { gap: spacing.md, paddingBottom: spacing.md },
  row: { paddingHorizontal: sizes.cardPadding, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.cardBottom,
  },
}));
