import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { CaseLog } from '@/api/schema.gen';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SyncStatus } from '@/components/ui/SyncStatus';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { AGE_BAND_LABELS, ANESTHESIA_TYPE_LABELS, formatAsaClass } from '../presentation';

export function CaseRow({ caseLog }: { caseLog: CaseLog }): ReactNode {
  const navigation = useNavigation();
  const asaClass = formatAsaClass(caseLog);
  return (
    <ListRow
      leading={
        <IconTile>
          <Text variant="strong" color="primary" aria-label={`ASA ${asaClass}`}>
            {asaClass}
          </Text>
        </IconTile>
      }
      title={caseLog.procedureType}
      subtitle={joinDetails(ANESTHESIA_TYPE_LABELS[caseLog.anesthesiaType], AGE_BAND_LABELS[caseLog.ageBand])}
      trailing={caseLog.hours > 0 ? <Text variant="strong">{`${formatNumber(caseLog.hours)} h`}</Text> : undefined}
      onPress={() => navigation.navigate('CaseForm', { caseId: caseLog.id })}
    >
      <SyncStatus recordId={caseLog.id} />
    </ListRow>
  );
}
