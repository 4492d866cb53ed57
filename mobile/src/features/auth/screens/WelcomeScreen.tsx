import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { HeaderSurface } from '@/components/layout/HeaderSurface';
import { Column, Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/config/routes';
import { useBottomInset } from '@/hooks/useBottomInset';
import { radii, readableWidth, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const VALID = { label: 'Valid', icon: 'checkmark-circle', tone: 'success' } as const;
const EXPIRING = { label: 'Expiring', icon: 'time', tone: 'warning' } as const;

const ILLUSTRATION_CARDS = [
  { icon: 'shield-checkmark', title: 'DEA registration', subtitle: 'Expires in 2 years', pill: VALID, rotate: '-3deg' },
  { icon: 'heart', title: 'ACLS', subtitle: 'In 45 days', pill: EXPIRING, rotate: '2deg' },
  { icon: 'id-card', title: 'Texas APRN license', subtitle: 'Renewed last month', pill: VALID, rotate: '-1deg' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.page, { paddingBottom: spacing.xl + useBottomInset() }]}>
      <HeaderSurface style={styles.page}>
        <Column gap="xxl" style={styles.hero}>
          <Row gap="sm">
            <Logo size={38} />
            <Text variant="figure" color="onBrand">
              Capnora
            </Text>
          </Row>
          <View aria-hidden style={styles.illustration}>
            {ILLUSTRATION_CARDS.map(({ pill, rotate, ...row }) => (
              <View key={row.title} style={[styles.card, { transform: [{ rotate }] }]}>
                <ListRow {...row} trailing={<StatusPill {...pill} />} />
              </View>
            ))}
          </View>
          <Column gap="sm">
            <Text role="heading" variant="display" color="onBrand" maxFontSizeMultiplier={1.4}>
              {'Every credential,\nready when they ask.'}
            </Text>
            <Text color="onBrandSecondary">Made for anesthesia clinicians and teams.</Text>
          </Column>
        </Column>
      </HeaderSurface>
      <Column style={styles.actions}>
        <View>
          <ListRow icon="notifications" title="Never miss a renewal" subtitle="Reminders from 90 days out" />
          <View style={styles.secondBenefit}>
            <ListRow icon="paper-plane" title="Send a packet in seconds" subtitle="One PDF, one secure link" />
          </View>
        </View>
        <Button label="Create an account" onPress={() => navigation.navigate('SignUp')} />
        <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  page: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.md, paddingBottom: spacing.xl },
  illustration: { gap: spacing.sm },
  card: {
    paddingHorizontal: sizes.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  actions: { ...readableWidth, paddingHorizontal: spacing.xxl, paddingTop: spacing.md },
  secondBenefit: { marginTop: -10 },
}));
