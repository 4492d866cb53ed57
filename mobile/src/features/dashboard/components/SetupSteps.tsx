import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Dashboard } from '@/api/schema.gen';
import { Column } from '@/components/layout/Stack';
import { Card, RowGroup } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/utils/text';

/** What a new organization sees in place of empty charts. */
export function SetupSteps({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const navigation = useNavigation();
  const { requirementSetCount, facilityCount, memberCount, invitedCount } = dashboard;
  const steps: (ListRowProps & { isDone: boolean })[] = [
    {
      isDone: requirementSetCount > 0,
      icon: 'list',
      title: 'Say what you require',
      subtitle: 'Start from a template for each profession',
      onPress: () => navigation.navigate('RequirementSets'),
    },
    {
      isDone: facilityCount > 0,
      icon: 'business',
      title: 'Add your facilities',
      subtitle: 'See who is ready to work at each',
      onPress: () => navigation.navigate(facilityCount > 0 ? 'Facilities' : 'FacilityForm'),
    },
    {
      isDone: memberCount + invitedCount > 0,
      icon: 'person-add',
      title: 'Invite your people',
      subtitle:
        invitedCount > 0
          ? `Waiting for ${formatCount(invitedCount, 'person', 'people')} to accept`
          : 'Paste a list of email addresses',
      onPress: () => navigation.navigate('InviteMembers'),
    },
  ];
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <>
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="subtitle">
            {doneCount < steps.length ? 'Let’s get you set up' : 'You’re all set'}
          </Text>
          <Text color="secondaryText">{`${doneCount} of ${steps.length} steps done. Your charts fill in as people join and share.`}</Text>
        </Column>
        <ProgressBar label="Setup" fraction={doneCount / steps.length} />
      </Card>
      <RowGroup>
        {steps.map(({ isDone, icon, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            icon={isDone ? 'checkmark-circle' : icon}
            tone={isDone ? 'success' : 'primary'}
          />
        ))}
      </RowGroup>
    </>
  );
}
