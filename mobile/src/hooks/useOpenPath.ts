import { CommonActions, getStateFromPath, useNavigation } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

import { LinksContext } from '@/contexts/LinksContext';

/** Returns a function that opens the screen of a deep link, such as "/credentials/{id}". It ignores an unknown path. */
export function useOpenPath(): (path: string) => void {
  const navigation = useNavigation();
  const screens = useContext(LinksContext);
  return useCallback(
    (path) => {
      // A query string could set screen parameters that the link does not declare.
      const pathname = path.replace(/\?.*/s, '');
      const route = getStateFromPath<Record<string, undefined>>(pathname, { screens })?.routes[0];
      if (route && route.name in screens) navigation.dispatch(CommonActions.navigate(route.name, route.params));
    },
    [navigation, screens],
  );
}
