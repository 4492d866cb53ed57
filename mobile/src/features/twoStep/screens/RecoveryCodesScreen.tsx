import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/config/routes';
import { useServices } from '@/contexts/RuntimeContext';
import { useCurrentUser } from '@/contexts/UserContext';
import { useAction } from '@/hooks/useAction';
import { useCopyText } from '@/hooks/useCopyText';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export function RecoveryCodesScreen({ navigation, route }: ScreenProps<'RecoveryCodes'>): ReactNode {
  const { codes } = route.params;
  const styles = useStyles();
  const { sharing } = useServices();
  const copyText = useCopyText();
  const text = [`Capnora recovery codes for ${useCurrentUser().email}`, ...codes].join('\n');
  const shareCodes = useAction(() => sharing.shareText(text));

  return (
    <Screen header={<Header title="Recovery codes" />}>
      <ScrollBody>
        <Banner
          tone="warning"
          icon="key"
          title="Save these now."
          message="They’re shown only once, and they’re the only way in without your authenticator app. Each works one time."
        />
        <Card>
          <Row canWrap gap="sm">
            {codes.map((code) => (
              <View key={code} style={styles.code}>
                <Text selectable variant="label" align="center">
                  {code}
                </Text>
              </View>
            ))}
          </Row>
          <Row canWrap>
            <Button
              isFlexible
              label="Copy"
              icon="copy-outline"
              variant="secondary"
              onPress={() => copyText('Recovery codes', text)}
            />
            <Button isFlexible label="Save" icon="share-outline" variant="secondary" onPress={shareCodes.run} />
          </Row>
        </Card>
      </ScrollBody>
      <Footer>
        <Button isFlexible label="I’ve saved them" onPress={navigation.goBack} />
      </Footer>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
