import type { ReactNode } from 'react';

import type { Career, Member } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';
import { ResumeCard } from '@/features/career/components/ResumeCard';
import { TIMELINE_MARKERS } from '@/features/career/components/TimelineRow';
import { buildResumeContent } from '@/features/career/resumeContent';
import { buildTimeline, formatPeriod } from '@/features/career/timeline';
import { MessageButton } from '@/features/messages/components/MessageButton';
import { useToday } from '@/hooks/useToday';

import { useMemberCareer } from '../hooks/useMemberRecord';

export function MemberResumeScreen({ route }: ScreenProps<'MemberResume'>): ReactNode {
  const { member } = route.params;
  const query = useMemberCareer(member);
  return (
    <Screen header={<Header eyebrow={member.name} title="Resume" actions={<MessageButton memberId={member.id} />} />}>
      <LoadedContent query={query}>
        {(career) => (
          <ScrollBody onRefresh={query.refetch}>
            <MemberResume member={member} career={career} />
          </ScrollBody>
        )}
      </LoadedContent>
    </Screen>
  );
}

function MemberResume({ member, career }: { member: Member; career: Career }): ReactNode {
  const today = useToday();
  const timeline = buildTimeline(career, today);
  const absences = timeline.filter(({ kind }) => kind === 'gap' || kind === 'break');
  if (!career.resume && timeline.length === 0) {
    return (
      <EmptyState
        icon="briefcase"
        title="Nothing here yet"
        message={`Ask ${member.name} to add their work history and education.`}
      />
    );
  }
  return (
    <>
      <ResumeCard content={buildResumeContent({ person: member, career, credentials: [], today })} />
      {absences.length > 0 && <SectionHeader title="Gaps and time away" />}
      <RowGroup>
        {absences.map((entry) => (
          <ListRow
            key={entry.id}
            {...TIMELINE_MARKERS[entry.kind]}
            title={entry.title}
            subtitle={formatPeriod(entry, today)}
          />
        ))}
      </RowGroup>
    </>
  );
}
