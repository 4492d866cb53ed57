import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { FacilityAssignment } from '@/api/schema.gen';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header, HeaderSummary } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { HeaderButton } from '@/components/ui/IconButton';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ScreenProps } from '@/config/routes';
import { useFacilities } from '@/features/organization/hooks/useFacilities';
import { useAction } from '@/hooks/useAction';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useToday } from '@/hooks/useToday';
import { formatPeriod } from '@/utils/periods';

import { AssignmentShifts } from '../components/AssignmentShifts';
import { FactList } from '../components/FactList';
import { MemberRiskBanner, OverrideBanner } from '../components/RiskNotices';
import { useAssignment, useAssignmentOperations, useAssignmentTerms } from '../hooks/useAssignments';
import { getAssignmentPill } from '../shiftRules';

export function AssignmentDetailScreen({ route: { params } }: ScreenProps<'AssignmentDetail'>): ReactNode {
  const query = useAssignment(params.assignmentId, params.memberId);
  const terms = useAssignmentTerms();
  return (
    <LoadedContent query={query} fallbackHeader={<Header title={terms.title} />}>
      {(assignment) => <AssignmentDetail assignment={assignment} onRefresh={query.refetch} />}
    </LoadedContent>
  );
}

function AssignmentDetail({
  assignment,
  onRefresh,
}: {
  assignment: FacilityAssignment;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const { memberId, memberName, facilityId } = assignment;
  const navigation = useNavigation();
  const today = useToday();
  const terms = useAssignmentTerms();
  const { deleteAssignment, buildPacket } = useAssignmentOperations(assignment.id);
  const facility = useFacilities().data?.find(({ id }) => id === facilityId);

  const deletion = useConfirmedAction(
    {
      title: `Delete this ${terms.noun}?`,
      message: `Its future shifts are canceled, and ${memberName} is told. Shifts that have started stay.`,
      confirmLabel: 'Delete',
      successMessage: `${terms.title} deleted`,
    },
    async () => {
      await deleteAssignment();
      navigation.goBack();
    },
  );
  const packetBuild = useAction(async () => {
    navigation.navigate('PacketDetail', { packetId: (await buildPacket(assignment)).id });
  });

  const actions = (
    <>
      <HeaderButton
        icon="person-outline"
        label={`Open ${memberName}`}
        onPress={() => navigation.navigate('MemberDetail', { memberId })}
      />
      <HeaderButton icon="trash-outline" label={`Delete ${terms.noun}`} onPress={deletion.run} />
    </>
  );
  return (
    <Screen
      header={
        <Header actions={actions}>
          <HeaderSummary eyebrow={terms.title} title={memberName}>
            <StatusPill {...getAssignmentPill(assignment, today)} />
          </HeaderSummary>
        </Header>
      }
    >
      <ScrollBody onRefresh={onRefresh}>
        <MemberRiskBanner record={assignment} />
        <OverrideBanner reason={assignment.overrideReason} />
        <FactList
          facts={{
            Facility: assignment.facilityName,
            Dates: formatPeriod({ from: assignment.startsOn, to: assignment.endsOn }, today),
            Service: assignment.label,
          }}
        />
        <AssignmentShifts assignment={assignment} />
      </ScrollBody>
      <Footer>
        <Button
          isFlexible
          variant="secondary"
          label="Edit"
          onPress={() => navigation.navigate('AssignmentForm', { assignment })}
        />
        {facility?.requirementSetId !== undefined && (
          <Button isFlexible label="Build packet" isLoading={packetBuild.isRunning} onPress={packetBuild.run} />
        )}
      </Footer>
    </Screen>
  );
}
