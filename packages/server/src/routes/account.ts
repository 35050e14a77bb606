import {
  changePasswordRequestSchema,
  confirmEmailRequestSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  sessionSchema,
  updateUserRequestSchema,
  userSchema,
} from '@fobless/shared';
import { changePassword } from '../services/accounts/passwords';
import {
  deleteAccount,
  getUser,
  updateUser,
} from '../services/accounts/profile';
import {
  confirmEmail,
  resendConfirmation,
} from '../services/accounts/registration';
import { endSession, listSessions } from '../services/accounts/sessions';
import { defineRoute } from './defineRoute';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user',
    result: userSchema,
    handle: ({ context, userId }) => getUser(context, userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change the name, language, default car or unconfirmed address',
    body: updateUserRequestSchema,
    result: userSchema,
    handle: ({ context, userId, body }) => updateUser(context, userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account. It must own no car',
    handle: ({ context, userId }) => deleteAccount(context, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/password',
    summary: 'Change the password and end all other sessions',
    body: changePasswordRequestSchema,
    handle: ({ context, session, body }) =>
      changePassword(context, session, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/email-confirmation',
    summary: 'Mail a new confirmation code',
    status: 202,
    handle: ({ context, userId }) => resendConfirmation(context, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/email-confirmation/verify',
    summary: 'Confirm the address with a mailed code',
    body: confirmEmailRequestSchema,
    result: userSchema,
    handle: ({ context, userId, body }) =>
      confirmEmail(context, userId, body.code),
  }),
  defineRoute({
    method: 'get',
    path: '/me/sessions',
    summary: 'List signed-in devices, newest first',
    query: pageQuerySchema,
    result: createPageSchema(sessionSchema),
    handle: ({ context, session, query }) =>
      listSessions(context, session, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/sessions/:id',
    summary: 'Sign a device out',
    params: idParamsSchema,
    handle: ({ context, userId, params }) =>
      endSession(context, userId, params.id),
  }),
];
