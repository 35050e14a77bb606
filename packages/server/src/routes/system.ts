import { serverInfoSchema } from '@fobless/shared';
import { z } from 'zod';
import { assertDatabaseAvailable, getServerInfo } from '../services/system';
import { definePublicRoute } from './defineRoute';

export const systemRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    result: z.object({ status: z.literal('ok') }),
    handle: async ({ context }) => {
      await assertDatabaseAvailable(context);
      return { status: 'ok' as const };
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/server-info',
    summary: "Read the public part of the operator's configuration",
    result: serverInfoSchema,
    handle: ({ context }) => getServerInfo(context),
  }),
];
