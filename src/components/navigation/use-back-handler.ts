import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back action calls `onBack` instead of leaving the screen. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const consumeBackPress = useEffectEvent((): boolean => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', consumeBackPress);
    return (): void => subscription.remove();
  }, [isEnabled]);
}
