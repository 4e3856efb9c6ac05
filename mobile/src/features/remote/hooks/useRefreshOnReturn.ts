import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** For a tab, which stays mounted: runs when the member comes back to it, or to the app. */
export function useRefreshOnReturn(refresh: () => unknown): void {
  const navigation = useNavigation();
  const onReturn = useEffectEvent(refresh);

  useEffect(() => {
    const stopWatching = navigation.addListener('focus', () => onReturn());
    const waking = AppState.addEventListener(
      'change',
      (state) => state === 'active' && navigation.isFocused() && onReturn(),
    );
    return () => {
      stopWatching();
      waking.remove();
    };
  }, [navigation]);
}
