import type { ReactNode } from 'react';

import type { OwnRequirements, RequirementState, RequirementStatus } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Row } from '@/components/layout/Stack';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/config/routes';
import { useBuildOwnPacket } from '@/features/packets/hooks/useFilledPackets';
import { ChecklistCard } from '@/features/requirements/components/ChecklistCard';
import { RequirementRow } from '@/features/requirements/components/RequirementRow';
import { useOwnRequirements } from '@/features/requirements/hooks/useOwnRequirements';
import { useWalletFix } from '@/features/requirements/hooks/useWalletFix';
import { countDistinctItems, listUnlistedRejections } from '@/features/requirements/requirementRules';
import { spacing } from '@/theme/metrics';

import { OwnRequirementRow } from '../components/OwnRequirementRow';
import { SharingPrompt } from '../components/SharingPrompt';

export function RequirementsScreen({ navigation }: ScreenProps<'Requirements'>): ReactNode {
  const query = useOwnRequirements();
  const entries = query.data?.filter(({ checklists, rejections }) => checklists.length + rejections.length > 0) ?? [];
  const items = entries.flatMap(({ checklists }) => checklists).flatMap((checklist) => checklist.items);
  const countInStates = (...states: RequirementState[]): number =>
    countDistinctItems(items.filter(({ state }) => states.includes(state)));
  const stats = [
    { label: 'To do', value: countInStates('missing', 'expired', 'rejected') },
    { label: 'In review', value: countInStates('submitted') },
    { label: 'Done', value: countInStates('approved') },
  ];

  return (
    <Screen header={<Header title="Requirements">{items.length > 0 && <HeaderStats stats={stats} />}</Header>}>
      <LoadedContent query={query}>
        {() => (
          <ScrollBody onRefresh={query.refetch}>
            {entries.map((requirements) => (
              <OrganizationRequirements key={requirements.memberId} requirements={requirements} />
            ))}
            {entries.length === 0 && (
              <EmptyState
                icon="checkbox"
                title="Nothing is required yet"
                message="When an organization gives you a checklist, you’ll see what’s left here."
                action={{
                  label: 'See my organizations',
                  variant: 'secondary',
                  onPress: () => navigation.navigate('Memberships'),
                }}
              />
            )}
          </ScrollBody>
        )}
      </LoadedContent>
    </Screen>
  );
}

function OrganizationRequirements({ requirements }: { requirements: OwnRequirements }): ReactNode {
  const { memberId, organizationName, checklists } = requirements;
  const build = useBuildOwnPacket();
  return (
    <>
      <SharingPrompt requirements={requirements} />
      <Row gap="sm" style={{ paddingHorizontal: spacing.xs, paddingTop: spacing.xs, marginBottom: -spacing.sm }}>
        <Icon name="business" color="secondaryText" size={14} />
        <Text variant="label" color="secondaryText">
          {organizationName}
        </Text>
      </Row>
      <UnlistedRejections items={listUnlistedRejections(requirements)} />
      {checklists.map((checklist) => (
        <ChecklistCard
          key={checklist.id}
          checklist={checklist}
          action={{ label: 'Build packet', onPress: () => build.run(memberId, checklist.source) }}
          renderItem={(item) => <OwnRequirementRow requirements={requirements} item={item} />}
        />
      ))}
    </>
  );
}

function UnlistedRejections({ items }: { items: RequirementStatus[] }): ReactNode {
  const getWalletFix = useWalletFix();
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title="Sent back to you" />
      <RowGroup>
        {items.map((item) => (
          <RequirementRow key={item.itemId} item={item} fix={getWalletFix(item)} />
        ))}
      </RowGroup>
    </>
  );
}
