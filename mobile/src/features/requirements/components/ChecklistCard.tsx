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

interface ChecklistCardProps {
  checklist: Checklist;
  action?: TextButtonProps;
  renderItem: (item: RequirementStatus) => ReactNode;
}

/** A checklist's progress, then its items with the unmet ones first. */
export function ChecklistCard({ checklist, action, renderItem }: ChecklistCardProps): ReactNode {
  const { source, dueOn, items } = checklist;
  const metItems = items.filter(({ isMet }) => isMet);
  const unmetItems = items.filter(({ isMet }) => !isMet);
  const today = useToday();
  return (
    <>
      <SectionHeader title={source.name} action={action} />
      <RowGroup>
        <Column gap="sm" style={{ paddingVertical: sizes.cardPadding }}>
          <Row canWrap style={{ justifyContent: 'space-between' }}>
            <Text variant="label">
              {items.length > 0
                ? `${metItems.length} of ${items.length} complete`
                : 'Nothing is required for this profession'}
            </Text>
            {dueOn !== undefined && unmetItems.length > 0 && (
              <Text variant="caption" color={dueOn < today ? 'danger' : 'secondaryText'}>
                {`${dueOn < today ? 'Was due' : 'Due'} ${formatDate(dueOn)}`}
              </Text>
            )}
          </Row>
          {items.length > 0 && <ProgressBar label={source.name} fraction={metItems.length / items.length} />}
        </Column>
        {[...unmetItems, ...metItems].map((item) => (
          <Fragment key={item.itemId}>{renderItem(item)}</Fragment>
        ))}
      </RowGroup>
    </>
  );
}
