import {
  commandSchema,
  createCommandRequestSchema,
  idParamsSchema,
} from '@fobless/shared';
import {
  createCommand,
  createLimitedCommand,
} from '../services/commands/createCommand';
import { cancelPendingImmobilize } from '../services/commands/pendingImmobilize';
import { getCommand } from '../services/commands/readCommands';
import { defineRoute } from './defineRoute';

export const commandRoutes = [
  defineRoute({
    method: 'post',
    path: '/cars/:id/commands',
    summary: 'Queue a command. A repeated id returns the first command',
    allowsLimitedToken: true,
    params: idParamsSchema,
    body: createCommandRequestSchema,
    result: commandSchema,
    status: 202,
    handle: ({ context, session, getScope, params, body }) =>
      session.isLimited
        ? createLimitedCommand(context, getScope(params.id), body)
        : createCommand(context, getScope(params.id), body),
  }),
  defineRoute({
    method: 'get',
    path: '/commands/:id',
    summary: 'Read a command',
    allowsLimitedToken: true,
    params: idParamsSchema,
    result: commandSchema,
    handle: ({ context, userId, params }) =>
      getCommand(context, userId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/cars/:id/pending-immobilize',
    summary: 'Stop retrying an immobilize that timed out. Owner only',
    params: idParamsSchema,
    handle: ({ context, getScope, params }) =>
      cancelPendingImmobilize(context, getScope(params.id)),
  }),
];
