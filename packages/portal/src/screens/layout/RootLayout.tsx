import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { useUnloadGuard } from '../../hooks/useDrafts';
import { useSettingsEffects } from '../../hooks/useSettings';

export function RootLayout(): ReactNode {
  useSettingsEffects();
  useUnloadGuard();
  return (
    <>
      <Outlet />
      <ScrollRestoration />
    </>
  );
}
