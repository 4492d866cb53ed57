import { type ReactNode, useState } from 'react';

import type { MemberCompliance } from '@/api/schema.gen';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { ChipBar } from '@/components/layout/ChipBar';
import { Header } from '@/components/layout/Header';
import { PersonSummary } from '@/components/layout/PersonSummary';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { MemberRecordSection } from '@/features/memberRecord/components/MemberRecordSection';
import { MessageButton } from '@/features/messages/components/MessageButton';
import { MemberForms } from '@/features/onboarding/components/MemberForms';
import { describeMember } from '@/features/organization/memberRules';
import { ActivityList } from '@/features/reports/components/ActivityList';
import { useActivity } from '@/features/reports/hooks/useReports';
import { MemberSchedule } from '@/features/schedule/components/MemberSchedule';
import { MemberFiles } from '@/features/vault/components/MemberFiles';
import { joinDetails } from '@/utils/text';

import { MemberChecklists } from '../components/MemberChecklists';
import { MemberCredentials } from '../components/MemberCredentials';
import { MemberFooter } from '../components/MemberFooter';
import { MemberMenu } from '../components/MemberMenu';
import { useMemberCompliance } from '../hooks/useRoster';

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>): ReactNode {
  const query = useMemberCompliance(route.params.memberId);
  return (
    <LoadedContent query={query} fallbackHeader={<Header title="Member" />}>
      {(compliance) => <MemberDetail compliance={compliance} onRefresh={query.refetch} />}
    </LoadedContent>
  );
}

function MemberDetail({
  compliance,
  onRefresh,
}: {
  compliance: MemberCompliance;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const { member, summary } = compliance;
  const [selectedLabel, setSelectedLabel] = useState('Credentials');
  const details = joinDetails(
    describeMember(member),
    summary.requiredCount > 0 && `${summary.metCount} of ${summary.requiredCount} approved`,
  );
  // Each body scrolls by itself, and is mounted only while its tab is selected.
  const tabs = [
    {
      label: 'Credentials',
      body: (
        <MemberCredentials
          compliance={compliance}
          onRefresh={onRefresh}
          onShowChecklists={() => setSelectedLabel('Checklists')}
        />
      ),
    },
    { label: 'Checklists', body: <MemberChecklists compliance={compliance} onRefresh={onRefresh} /> },
    { label: 'Forms', body: <MemberForms member={member} /> },
    { label: 'Record', body: <MemberRecordSection member={member} onRefresh={onRefresh} /> },
    { label: 'Schedule', body: <MemberSchedule member={member} /> },
    { label: 'Files', body: <MemberFiles memberId={member.id} /> },
    { label: 'Activity', body: <MemberActivity memberId={member.id} /> },
  ];

  return (
    <Screen
      header={
        <Header
          actions={
            <>
              {member.status === 'active' && <MessageButton memberId={member.id} />}
              <MemberMenu member={member} />
            </>
          }
        >
          <PersonSummary name={member.name} details={details} />
        </Header>
      }
    >
      <ChipBar
        options={tabs.map(({ label }) => ({ value: label, label }))}
        selectedValue={selectedLabel}
        onSelect={setSelectedLabel}
      />
      {tabs.find(({ label }) => label === selectedLabel)?.body}
      {member.status !== 'removed' && member.isClinical && <MemberFooter member={member} />}
    </Screen>
  );
}

function MemberActivity({ memberId }: { memberId: string }): ReactNode {
  return <ActivityList query={useActivity(memberId)} />;
}
