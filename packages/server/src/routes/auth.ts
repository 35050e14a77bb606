import {
  limitedTokenRequestSchema,
  limitedTokenSchema,
  loginRequestSchema,
  magicLinkRequestSchema,
  passwordResetRequestSchema,
  registerRequestSchema,
  signInResultSchema,
  verifyMagicLinkRequestSchema,
  verifyPasswordResetRequestSchema,
} from '@fobless/shared';
import { assertBearerSession } from '../middleware/authenticate';
import {
  requestMagicLink,
  requestPasswordReset,
  verifyMagicLink,
  verifyPasswordReset,
} from '../services/accounts/emailSignIn';
import { signInWithPassword } from '../services/accounts/passwords';
import { registerUser } from '../services/accounts/registration';
import { createLimitedToken, endSession } from '../services/accounts/sessions';
import { definePublicRoute, defineRoute } from './defineRoute';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account, sign in and mail a confirmation code',
    body: registerRequestSchema,
    result: signInResultSchema,
    status: 201,
    handle: ({ context, body }) => registerUser(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password',
    body: loginRequestSchema,
    result: signInResultSchema,
    handle: ({ context, body, request }) =>
      signInWithPassword(context, body, request.ip ?? ''),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/magic-link',
    summary: 'Mail a sign-in link',
    body: magicLinkRequestSchema,
    status: 202,
    handle: ({ context, body }) => requestMagicLink(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/magic-link/verify',
    summary: 'Sign in with a mailed code, creating the account if needed',
    body: verifyMagicLinkRequestSchema,
    result: signInResultSchema,
    handle: ({ context, body }) => verifyMagicLink(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset',
    summary: 'Mail a password reset link, if the account exists',
    body: passwordResetRequestSchema,
    status: 202,
    handle: ({ context, body }) => requestPasswordReset(context, body.email),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset/verify',
    summary:
      'Set a new password with a mailed code, and end all other sessions',
    body: verifyPasswordResetRequestSchema,
    result: signInResultSchema,
    handle: ({ context, body }) => verifyPasswordReset(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/limited-token',
    summary: 'Create a token for a watch or for system shortcuts',
    body: limitedTokenRequestSchema,
    result: limitedTokenSchema,
    status: 201,
    handle: ({ context, session, body, request }) => {
      assertBearerSession(request);
      return createLimitedToken(context, session, body.deviceName);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session and its limited tokens',
    handle: ({ context, userId, session }) =>
      endSession(context, userId, session.id),
  }),
];
