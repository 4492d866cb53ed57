import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { HeaderButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/config/routes';
import { useCurrentUser } from '@/contexts/UserContext';
import { usePdfExport } from '@/features/documents/hooks/useExports';
import { useCredentials } from '@/features/wallet/hooks/useCredentials';
import { useToday } from '@/hooks/useToday';
import { combineLoadables } from '@/utils/loadable';

import { ResumeCard } from '../components/ResumeCard';
import { useCareer } from '../hooks/useCareer';
import { buildResumeContent, type ResumeContent } from '../resumeContent';
import { buildResumeHtml } from '../resumeHtml';

export function ResumePreviewScreen({ navigation }: ScreenProps<'ResumePreview'>): ReactNode {
  const person = useCurrentUser();
  const today = useToday();
  const query = combineLoadables(useCareer(), useCredentials());
  const editButton = (
    <HeaderButton icon="create-outline" label="Edit resume details" onPress={() => navigation.navigate('ResumeForm')} />
  );
  return (
    <Screen header={<Header title="Your resume" actions={editButton} />}>
      <LoadedContent query={query}>
        {([career, credentials]) => (
          <ResumePreview
            fileName={`${person.name} resume`}
            content={buildResumeContent({ person, career, credentials, today })}
          />
        )}
      </LoadedContent>
    </Screen>
  );
}

function ResumePreview({ fileName, content }: { fileName: string; content: ResumeContent }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { sharePdf, savePdf } = usePdfExport(fileName, () => buildResumeHtml(content, today));
  return (
    <>
      <ScrollBody>
        {!content.headline && !content.summary && (
          <Banner
            tone="primary"
            icon="create"
            message="Introduce yourself with a headline and a summary."
            action={{
              label: 'Add',
              accessibilityLabel: 'Add a headline and a summary',
              onPress: () => navigation.navigate('ResumeForm'),
            }}
          />
        )}
        <ResumeCard content={content} />
        <Text variant="caption" color="secondaryText" align="center">
          Built from your timeline and the current licenses and certifications in your Wallet, without their numbers.
        </Text>
      </ScrollBody>
      <Footer>
        <Button
          isFlexible
          label="Save to Documents"
          variant="secondary"
          isLoading={savePdf.isRunning}
          onPress={savePdf.run}
        />
        <Button isFlexible label="Share PDF" isLoading={sharePdf.isRunning} onPress={sharePdf.run} />
      </Footer>
    </>
  );
}
