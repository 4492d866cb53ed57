import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HeaderButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { HeaderSurface } from './HeaderSurface';
import { Column, Row } from './Stack';

interface HeaderProps {
  title?: string;
  /** A line above the title: text, or a control such as the workspace switcher. */
  eyebrow?: ReactNode;
  /** Shows Close instead of Back, for a screen that slid up. */
  isModal?: boolean;
  /** HeaderButtons. */
  actions?: ReactNode;
  /** Shown under the title: HeaderStats, a SearchBar or a HeaderSummary. */
  children?: ReactNode;
}

/** The first screen of a stack gets a large title. Any other gets a back button and a smaller one. */
export function Header({ title, eyebrow, isModal, actions, children }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === key);

  return (
    <HeaderSurface>
      <Row gap="sm">
        {!isFirstScreen && (
          <HeaderButton
            icon={isModal ? 'close' : 'chevron-back'}
            label={isModal ? 'Close' : 'Back'}
            onPress={() => navigation.goBack()}
          />
        )}
        <Column gap="none" isFlexible style={{ paddingLeft: spacing.xs }}>
          {typeof eyebrow === 'string' ? <Eyebrow text={eyebrow} /> : eyebrow}
          {title ? (
            <Text
              role="heading"
              variant={isFirstScreen ? 'title' : 'subtitle'}
              color="onBrand"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      {children}
    </HeaderSurface>
  );
}

/** The large title of a detail screen, with an optional line of status under it. */
export function HeaderSummary({
  eyebrow,
  title,
  children,
}: {
  eyebrow: string;
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm" style={{ paddingHorizontal: spacing.xs }}>
      <Column gap="none">
        <Eyebrow text={eyebrow} />
        <Text role="heading" variant="title" color="onBrand" numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Column>
      {children && <Row canWrap>{children}</Row>}
    </Column>
  );
}

function Eyebrow({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="caption"
      color="onBrandSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
      style={{ fontSize: 14 }}
    >
      {text}
    </Text>
  );
}
