import type { ReactNode } from 'react';
import { useSessionEffects } from '../hooks/useSessionEffects';
import { CrashOverlay } from '../screens/alerts/CrashOverlay';
import { CommandSheet } from '../screens/commands/CommandSheet';

/** Mounted while signed in: background work, and what can appear over any screen. */
export function SessionLayer(): ReactNode {
  useSessionEffects();
  return (
    <>
      <CommandSheet />
      <CrashOverlay />
    </>
  );
}
