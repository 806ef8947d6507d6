import { useEffect, type ReactElement } from 'react';
import { router } from 'expo-router';
import { DiscardGuard } from '@/src/lib/components/discard-guard';

export interface FormExit {
  method: 'replace' | 'dismissTo';
  href: string;
}

/** Guards unsaved input until `exit` is set, and then navigates to `exit.href`. */
export function FormExitGuard({
  hasChanges,
  exit,
}: {
  hasChanges: boolean;
  exit: FormExit | undefined;
}): ReactElement {
  const { method, href } = exit ?? {};
  // An effect runs after the render in which `DiscardGuard` stops blocking.
  useEffect(() => {
    if (method && href) router[method](href);
  }, [method, href]);
  return <DiscardGuard hasChanges={hasChanges && !exit} />;
}
