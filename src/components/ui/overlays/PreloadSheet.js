// Renders a sheet once in the background, soon after launch, and throws the result away. Its first
// opening then finds its modules, style sheets and formatters ready. No view is mounted and no effect
// runs, since React never commits a tree that is suspended, and any touch interrupts the work.
import { startTransition, Suspense, use, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { OverlayContext } from './OverlayHost';

const DELAY_MS = 100;
const NEVER = new Promise(() => {});
const PRELOADING = { isPreloading: true };

const Suspend = () => use(NEVER);

function Finish({ onMount }) {
  useEffect(onMount, [onMount]);
  return null;
}

export function PreloadSheet({ children }) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDue(true)), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isDue) return null;
  return (
    // A sheet that fails must not take down a screen on which nobody opened it.
    <ErrorBoundary fallback={null}>
      <Suspense fallback={<Finish onMount={() => setDue(false)} />}>
        <OverlayContext value={PRELOADING}>{children}</OverlayContext>
        <Suspend />
      </Suspense>
    </ErrorBoundary>
  );
}
