import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

declare global {
  /** Every screen's name and parameters. Each feature adds its own in its routes.ts. */
  interface RouteParams {
    Tabs: undefined;
  }

  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RouteParams {}
  }
}

export type RouteName = keyof RouteParams;

export type ParamList = { [Name in RouteName]: RouteParams[Name] };

/** The screens that can be opened without parameters. */
export type PlainRouteName = { [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never }[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<ParamList, Name>;

export type ScreenMap = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

/** Path patterns by screen, such as `CredentialDetail: 'credentials/:credentialId'`. */
export type LinkMap = { [Name in RouteName]?: string };

export interface FeatureRoutes {
  /** Shown above the tab bar, as a tab's first screen or pushed on its stack. */
  lists?: ScreenMap;
  /** Slide in from the right and cover the tabs. */
  details?: ScreenMap;
  /** Slide up and cover the tabs. */
  forms?: ScreenMap;
  /** The screens that a notification or a capnora:// URL can open. */
  links?: LinkMap;
}
