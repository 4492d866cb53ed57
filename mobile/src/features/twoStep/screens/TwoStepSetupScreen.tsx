import type { ReactNode } from 'react';

import type { TwoStepAnswer } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QrCode } from '@/components/ui/QrCode';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/config/routes';
import { useServices } from '@/contexts/RuntimeContext';
import { useCopyText } from '@/hooks/useCopyText';
import { useDisclosure } from '@/hooks/useDisclosure';

import { TwoStepCodeSheet } from '../components/TwoStepCodeSheet';
import { useTwoStepActions } from '../hooks/useTwoStep';

export function TwoStepSetupScreen({ navigation, route }: ScreenProps<'TwoStepSetup'>): ReactNode {
  const { secret, uri } = route.params;
  const { outgoingLinks } = useServices();
  const { enableTwoStep } = useTwoStepActions();
  const codeSheet = useDisclosure();
  const copyText = useCopyText();
  const showToast = useToast();

  function openAuthenticator(): void {
    outgoingLinks.openUrl(uri).catch(() => showToast('No authenticator app opened. Copy the key instead.', 'danger'));
  }

  async function finishSetup(answer: TwoStepAnswer): Promise<void> {
    navigation.replace('RecoveryCodes', await enableTwoStep(answer));
  }

  return (
    <Screen header={<Header title="Link your app" />}>
      <ScrollBody>
        <SectionHeader title="On this phone" />
        <RowGroup>
          <ListRow
            icon="phone-portrait"
            title="Open authenticator app"
            subtitle="Adds Capnora for you"
            onPress={openAuthenticator}
          />
          <ListRow
            icon="key"
            title="Or copy the setup key"
            subtitle={secret.match(/.{1,4}/g)?.join(' ')}
            trailing={<Icon name="copy-outline" size={18} />}
            onPress={() => copyText('Setup key', secret)}
          />
        </RowGroup>
        <SectionHeader title="On another device" />
        <Card>
          <QrCode value={uri} label="QR code of the setup key" />
          <Text variant="caption" color="secondaryText" align="center">
            Scan this with your authenticator app.
          </Text>
        </Card>
      </ScrollBody>
      <Footer>
        <Button isFlexible label="Enter the code" onPress={codeSheet.open} />
      </Footer>
      {codeSheet.isOpen && (
        <TwoStepCodeSheet
          isSetup
          title="Enter the code from your app"
          subtitle="Your other devices will be signed out."
          submitLabel="Turn on"
          onSubmit={finishSetup}
          onClose={codeSheet.close}
        />
      )}
    </Screen>
  );
}
