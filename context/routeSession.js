import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from './history';

/** The session that this screen was opened for. Once it is deleted, from any tab, the screen goes. */
export function useRouteSession() {
  const navigation = useNavigation();
  const session = useSession(useRoute().params.id);
  const gone = !session;
  useEffect(() => {
    if (gone) navigation.popToTop();
  }, [gone, navigation]);
  return session;
}
