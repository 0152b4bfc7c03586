// Escape stands in for the back button. The newest taker goes first.
import { useEffect, useEffectEvent } from 'react';

const takers = [];

export function useBackHandler(action) {
  const onBack = useEffectEvent(action);
  useEffect(() => {
    const onKey = (event) => {
      if (event.key === 'Escape' && takers.at(-1) === onKey) onBack();
    };
    takers.push(onKey);
    window.addEventListener('keyup', onKey);
    return () => {
      takers.splice(takers.indexOf(onKey), 1);
      window.removeEventListener('keyup', onKey);
    };
  }, []);
}
