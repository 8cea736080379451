import { useNavigation } from '@react-navigation/native';

import { useSession } from '../context/SessionContext';
import type { CaveMap, Route } from '../lib/cave/types';
import { createRouteSession } from '../lib/session';

/** Returns a function that starts a session on a route that is not broken, and opens Navigate. */
export function useStartRoute(): (caveMap: CaveMap, route: Route) => void {
  const navigation = useNavigation();
  const { updateSession } = useSession();

  return (caveMap, route) => {
    updateSession(() => createRouteSession(caveMap, route, new Date().toISOString()));
    navigation.navigate('Navigate');
  };
}
