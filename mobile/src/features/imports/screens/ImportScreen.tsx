import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  return (
    <Screen header={<Header title="Import" />}>
      <ScrollBody>
        <Introduction
          title="Never type it twice"
          message="Start from the files you already have. You check everything before it’s saved."
        />
        <SectionHeader title="From PDFs" />
        <RowGroup>
          <ListRow
            icon="sparkles"
            title="Read certificates"
            subtitle="Get a draft for each file"
            onPress={() => navigation.navigate('CertificateDrafts')}
          />
          <ListRow
            icon="create"
            title="Fill an application"
            subtitle="Put your records on a facility’s form"
            onPress={() => navigation.navigate('Applications')}
          />
        </RowGroup>
        <SectionHeader title="From a spreadsheet" />
        <RowGroup>
          <ListRow
            icon="id-card"
            title="Import credentials"
            subtitle="Licenses, cards, vaccines and CE"
            onPress={() => navigation.navigate('ImportFile', { kind: 'credentials' })}
          />
          <ListRow
            icon="pulse"
            title="Import cases"
            subtitle="From any case log export"
            onPress={() => navigation.navigate('ImportFile', { kind: 'case_log' })}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
