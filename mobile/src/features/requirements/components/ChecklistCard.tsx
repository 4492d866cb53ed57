import { Fragment, type ReactNode } from 'react';

import type { Checklist, RequirementStatus } from '@/api/schema.gen';
import { Column, Row } from '@/components/layout/Stack';
import { RowGroup } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { TextButtonProps } from '@/components/ui/TextButton';
import { useToday } from '@/hooks/useToday';
import { sizes } from '@/theme/metrics';
import { formatDate } from '@/utils/dates';

import { sortByPriority } from '../requirementRules';

interface ChecklistCardProps {
  checklist: Checklist;
  action?: TextButtonProps;
  renderItem: (item: RequirementStatus) => ReactNode;
}

/** A checklist's progress, then its items with the unmet ones first. */
export function ChecklistCard({ checklist, action, renderItem }: ChecklistCardProps): ReactNode {
  const { source, dueOn, items } = checklist;
  const metCount = items.filter(({ isMet }) => isMet).length;
  const today = useToday();
  return (
    <>
      <SectionHeader title={source.name} action={action} />
      <RowGroup>
        <Column gap="sm" style={{ paddingVertical: sizes.cardPadding }}>
          <Row canWrap style={{ justifyContent: 'space-between' }}>
            <Text variant="label">
              {items.length > 0 ? `${metCount} of ${items.length} complete` : 'Nothing is required for this profession'}
            </Text>
            {dueOn !== undefined && metCount < items.length && (
              <Text variant="caption" color={dueOn < today ? 'danger' : 'secondaryText'}>
                {`${dueOn < today ? 'Was due' : 'Due'} ${formatDate(dueOn)}`}
              </Text>
            )}
          </Row>
          {items.length > 0 && <ProgressBar label={source.name} fraction={metCount / items.length} />}
        </Column>
        {sortByPriority(items).map((item) => (
          <Fragment key={item.itemId}>{renderItem(item)}</Fragment>
        ))}
      </RowGroup>
    </>
  );
}
