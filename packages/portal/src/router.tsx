import { createBrowserRouter, Navigate } from 'react-router';
import type { DataRouter } from 'react-router';
import { MagicLinkScreen } from './screens/auth/MagicLinkScreen';
import { FailureScreen } from './screens/layout/FailureScreen';
import { RootLayout } from './screens/layout/RootLayout';
import { SessionGuard } from './screens/layout/SessionGuard';
import { LogbookScreen } from './screens/logbook/LogbookScreen';
import { UsageScreen } from './screens/usage/UsageScreen';

export function createPortalRouter(): DataRouter {
  return createBrowserRouter(
    [
      {
        element: <RootLayout />,
        errorElement: <FailureScreen error={{ code: 'unknown' }} />,
        children: [
          { path: 'sign-in', element: <MagicLinkScreen /> },
          {
            element: <SessionGuard />,
            children: [
              { index: true, element: <LogbookScreen /> },
              { path: 'usage', element: <UsageScreen /> },
            ],
          },
          { path: '*', element: <Navigate to="/" replace /> },
        ],
      },
    ],
    { basename: '/portal' }
  );
}
