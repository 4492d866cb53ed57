import type { ReactNode } from 'react';

import { ActionSheet } from '@/components/feedback/ActionSheet';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/ui/Card';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { ListRow } from '@/components/ui/ListRow';
import { SyncStatus } from '@/components/ui/SyncStatus';
import type { ScreenProps } from '@/config/routes';
import { useMilestones } from '@/features/progress/hooks/useMilestones';
import { formatCompletion } from '@/features/progress/milestoneRules';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/utils/text';

import { TimelineRow } from '../components/TimelineRow';
import { useCareer } from '../hooks/useCareer';
import { buildTimeline } from '../timeline';

export function CareerScreen({ navigation }: ScreenProps<'Career'>): ReactNode {
  const query = useCareer();
  const { data: milestones = [] } = useMilestones();
  const today = useToday();
  const addSheet = useDisclosure();
  const timeline = query.data ? buildTimeline(query.data, today) : [];
  const gapCount = timeline.filter(({ kind }) => kind === 'gap').length;

  return (
    <Screen header={<Header title="Career" />}>
      <LoadedContent query={query}>
        {({ resume }) => (
          <GroupedList
            hasFloatingButton
            onRefresh={query.refetch}
            header={
              <>
                <RowGroup>
                  <ListRow
                    icon="document-text"
                    title="Your resume"
                    subtitle="Preview it and share a PDF"
                    onPress={() => navigation.navigate('ResumePreview')}
                  />
                  <ListRow
                    icon="create"
                    title="Resume details"
                    subtitle={resume?.headline ?? 'Add a headline, summary and skills'}
                    onPress={() => navigation.navigate('ResumeForm')}
                  >
                    {resume && <SyncStatus recordId={resume.id} />}
                  </ListRow>
                  {milestones.length > 0 && (
                    <ListRow
                      icon="flag"
                      title="Milestones"
                      subtitle={`${formatCompletion(milestones)} done`}
                      onPress={() => navigation.navigate('Milestones')}
                    />
                  )}
                </RowGroup>
                {gapCount > 0 && (
                  <Banner
                    tone="warning"
                    title={`${formatCount(gapCount, 'gap')} over 30 days.`}
                    message="Credentialing offices often ask about gaps."
                  />
                )}
              </>
            }
            groups={[{ header: { title: 'Timeline' }, items: timeline }]}
            renderRow={(entry) => (
              <TimelineRow entry={entry} isFirst={entry === timeline[0]} isLast={entry === timeline.at(-1)} />
            )}
            emptyState={
              <EmptyState
                icon="briefcase"
                title="Start your timeline"
                message="Enter each job and degree once. They fill in your resume and your packets."
                action={{ label: 'Add work or education', icon: 'add', onPress: addSheet.open }}
              />
            }
          />
        )}
      </LoadedContent>
      {timeline.length > 0 && <FloatingButton label="Add work or education" onPress={addSheet.open} />}
      {addSheet.isOpen && (
        <ActionSheet
          title="Add to your timeline"
          onClose={addSheet.close}
          actions={[
            {
              icon: 'briefcase',
              title: 'Position',
              subtitle: 'A staff job or a locum contract',
              onPress: () => navigation.navigate('WorkHistoryForm'),
            },
            {
              icon: 'school',
              title: 'Education',
              subtitle: 'A degree, residency or fellowship',
              onPress: () => navigation.navigate('EducationForm'),
            },
          ]}
        />
      )}
    </Screen>
  );
}
