import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { addForegroundListener } from '@/utils/addForegroundListener';

/** For a tab, which stays mounted: runs when the member comes back to it, or to the app. */
export function useRefreshOnReturn(refresh: () => unknown): void {
  const navigation = useNavigation();
  const onReturn = useEffectEvent(refresh);

  useEffect(() => {
    const removeFocusListener = navigation.addListener('focus', () => onReturn());
    const foregroundSubscription = addForegroundListener(() => {
      if (navigation.isFocused()) onReturn();
    });
    return () => {
      removeFocusListener();
      foregroundSubscription.remove();
    };
  }, [navigation]);
}
