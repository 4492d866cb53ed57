import { useNavigation } from '@react-navigation/native';

import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useToday } from '@/hooks/useToday';

import { useTimesheetBacklog } from './useTimesheets';
import { getBacklogPeriod } from '../timesheetRules';

/** Returns the header stat that counts the members whose hours await an admin. A program has it only above zero. */
export function useTimesheetStat(): { label: string; value: number | string; onPress: () => void } | undefined {
  const navigation = useNavigation();
  const today = useToday();
  const { data: backlog } = useTimesheetBacklog();
  if (useWorkspace().kind === 'program' && !backlog?.memberCount) return undefined;
  const period = getBacklogPeriod(backlog?.earliestDate ?? today, today);
  return {
    label: 'Timesheets',
    value: backlog?.memberCount ?? '–',
    onPress: () => navigation.navigate('Timesheets', { period }),
  };
}
