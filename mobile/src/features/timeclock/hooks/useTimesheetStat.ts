import { useNavigation } from '@react-navigation/native';

import type { HeaderStat } from '@/components/layout/HeaderStats';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useToday } from '@/hooks/useToday';

import { useTimesheetBacklog } from './useTimesheets';
import { getBacklogPeriod } from '../timesheetRules';

/** Returns the header stat that counts the members whose hours await an admin. A program has it only above zero. */
export function useTimesheetStat(): HeaderStat | undefined {
  const navigation = useNavigation();
  const today = useToday();
  const { data: backlog } = useTimesheetBacklog();
  if (useWorkspace().kind === 'program' && !backlog?.memberCount) return undefined;
  const period = getBacklogPeriod(backlog?.earliestDate ?? today, today);
  return {
    label: 'Timesheets',
    singularLabel: 'Timesheet',
    value: backlog?.memberCount ?? '–',
    onPress: () => navigation.navigate('Timesheets', { period }),
  };
}
