// Takes over Android's back button while a component is mounted. The newest taker goes first.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

export function useBackHandler(action) {
  const onBack = useEffectEvent(action);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
