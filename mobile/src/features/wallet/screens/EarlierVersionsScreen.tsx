import { Fragment, type ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';
import { AttachmentList } from '@/features/documents/components/AttachmentList';

import { CredentialFacts } from '../components/CredentialFacts';
import { useEarlierVersions } from '../hooks/useCredentials';
import { formatCredentialTitle } from '../presentation';

export function EarlierVersionsScreen({ route }: ScreenProps<'EarlierVersions'>): ReactNode {
  const query = useEarlierVersions(route.params.credentialId);
  return (
    <Screen header={<Header title="Earlier versions" />}>
      <LoadedContent query={query}>
        {(versions) => (
          <ScrollBody onRefresh={query.refetch}>
            {versions.map((version) => (
              <Fragment key={version.versionId}>
                <SectionHeader title={formatCredentialTitle(version)} summary={`Version ${version.versionNumber}`} />
                <CredentialFacts credential={version} />
                <AttachmentList documentIds={version.fileIds} />
              </Fragment>
            ))}
          </ScrollBody>
        )}
      </LoadedContent>
    </Screen>
  );
}
