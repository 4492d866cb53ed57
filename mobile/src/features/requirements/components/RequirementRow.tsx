import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RequirementStatus } from '@/api/schema.gen';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';

import { describeRequirement, formatRequirementTitle, REQUIREMENT_PILLS } from '../requirementRules';

interface RequirementRowProps extends Pick<ListRowProps, 'icon' | 'tone' | 'onPress'> {
  item: RequirementStatus;
  /** The action that would satisfy the item. It replaces the status pill. */
  fix?: ButtonProps;
}

export function RequirementRow({ item, fix, ...rowProps }: RequirementRowProps): ReactNode {
  const pill = REQUIREMENT_PILLS[item.isWaived ? 'waived' : item.state];
  return (
    <ListRow
      icon={pill.icon}
      tone={pill.tone}
      title={formatRequirementTitle(item)}
      trailing={fix ? null : <StatusPill {...pill} />}
      action={
        fix && (
          <View style={styles.fix}>
            <Button isCompact variant="secondary" {...fix} />
          </View>
        )
      }
      {...rowProps}
    >
      {/* Not a subtitle, which would cut off a reviewer's long note. */}
      <Text variant="caption" color="secondaryText">
        {describeRequirement(item)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ fix: { minWidth: 72 } });
