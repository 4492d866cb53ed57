import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Member } from '@/api/schema.gen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusPill } from '@/components/ui/StatusPill';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';

/** A part that an organization of this kind usually wants is listed even when it is not granted. */
const PARTS = [
  {
    grant: 'sharesMilestones',
    screen: 'MemberMilestones',
    title: 'Milestones',
    subtitle: 'What is due and what is done',
    icon: 'flag',
    isForProgram: true,
  },
  {
    grant: 'sharesCaseTotals',
    screen: 'MemberCaseTotals',
    title: 'Case totals',
    subtitle: 'By type, procedure, ASA and age',
    icon: 'pulse',
    isForProgram: true,
  },
  {
    grant: 'sharesResume',
    screen: 'MemberResume',
    title: 'Resume',
    subtitle: 'Work history, education and gaps',
    icon: 'briefcase',
    isForProgram: false,
  },
] as const;

export function MemberRecordSection({
  member,
  onRefresh,
}: {
  member: Member;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const navigation = useNavigation();
  const isProgram = useOrganization().type === 'program';

  return (
    <ScrollBody onRefresh={onRefresh}>
      <SectionHeader title="Professional record" />
      <RowGroup>
        {PARTS.map(({ grant, screen, isForProgram, ...row }) =>
          member[grant] ? (
            <ListRow key={grant} {...row} onPress={() => navigation.navigate(screen, { member })} />
          ) : (
            isForProgram === isProgram && (
              <ListRow
                key={grant}
                {...row}
                tone="neutral"
                trailing={<StatusPill label="Not shared" icon="eye-off" tone="neutral" />}
              />
            )
          ),
        )}
        {isProgram && member.status === 'active' && (
          <ListRow
            icon="add"
            title="Assign a milestone"
            subtitle="To this trainee or the whole class"
            onPress={() => navigation.navigate('AssignMilestone', { memberId: member.id })}
          />
        )}
      </RowGroup>
    </ScrollBody>
  );
}
