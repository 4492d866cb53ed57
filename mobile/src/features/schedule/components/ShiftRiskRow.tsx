import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ShiftRisk } from '@/api/schema.gen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { formatMonthAndDay } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { RiskReasons } from './RiskNotices';
import { getLocationName } from '../shiftRules';

export function ShiftRiskRow({ risk }: { risk: ShiftRisk }): ReactNode {
  const navigation = useNavigation();
  const { memberId, memberName, date, riskReasons } = risk.firstShift;
  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={memberName}
      subtitle={`${getLocationName(risk.firstShift)}\n${formatCount(risk.shiftCount, 'shift')} from ${formatMonthAndDay(date)}`}
      onPress={() => navigation.navigate('WeekShifts', { title: memberName, memberId, date })}
    >
      <RiskReasons reasons={riskReasons} />
    </ListRow>
  );
}
