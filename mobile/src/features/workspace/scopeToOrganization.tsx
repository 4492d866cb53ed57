import { type ComponentType, type ReactNode, useEffect } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import type { ScreenMap } from '@/config/routes';

import { TwoStepGuard } from './components/TwoStepGuard';
import { useMemberships } from './hooks/useMemberships';
import { useWorkspace } from './hooks/useWorkspace';

interface ScopedProps {
  route: { params?: { organizationId?: string } };
  navigation: { setParams: (params: { organizationId: undefined }) => void };
}

/**
 * Wraps admin screens so that they render only in an organization's workspace.
 * A link from outside the workspace names it in the route parameter `organizationId`.
 */
export function scopeToOrganization(screens: ScreenMap): ScreenMap {
  return Object.fromEntries(
    Object.entries(screens).map(([name, component]) => [name, wrapScreen(component as ComponentType<ScopedProps>)]),
  );
}

function wrapScreen(AdminScreen: ComponentType<ScopedProps>): ComponentType<ScopedProps> {
  return function ScopedScreen(props: ScopedProps): ReactNode {
    const { navigation, route } = props;
    const { data: memberships, error, refetch } = useMemberships();
    const { organization, organizations, selectWorkspace } = useWorkspace();
    const linkedId = route.params?.organizationId;
    const target = linkedId ? organizations.find(({ id }) => id === linkedId) : organization;
    const canFollowLink = linkedId !== undefined && target !== undefined;

    useEffect(() => {
      if (!canFollowLink) return;
      selectWorkspace(linkedId);
      navigation.setParams({ organizationId: undefined });
    }, [canFollowLink, linkedId, navigation, selectWorkspace]);

    const isPending = memberships === undefined || canFollowLink;
    return (
      <LoadedContent
        query={{ data: isPending ? undefined : (target ?? null), error, refetch }}
        fallbackHeader={<Header title="Organization" />}
      >
        {({ id, name, requiresTwoStep }) => {
          const screen = <AdminScreen key={id} {...props} />;
          return requiresTwoStep ? <TwoStepGuard organizationName={name}>{screen}</TwoStepGuard> : screen;
        }}
      </LoadedContent>
    );
  };
}
