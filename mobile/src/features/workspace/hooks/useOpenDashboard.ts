import { StackActions, useNavigation } from '@react-navigation/native';

import { useWorkspace } from './useWorkspace';

/** Returns a function that switches to an organization's workspace and shows its first tab. */
export function useOpenDashboard(): (organizationId: string) => void {
  const navigation = useNavigation();
  const { selectWorkspace } = useWorkspace();
  return (organizationId) => {
    selectWorkspace(organizationId);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'DashboardTab' }));
  };
}
