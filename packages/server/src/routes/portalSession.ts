// Signing in and out of the portal. No response body holds the token.
import {
  loginRequestSchema,
  userSchema,
  verifyMagicLinkRequestSchema,
} from '@fobless/shared';
import {
  assertSameOrigin,
  clearSessionCookie,
  setSessionCookie,
} from '../middleware/sessionCookie';
import { verifyMagicLink } from '../services/accounts/emailSignIn';
import { signInWithPassword } from '../services/accounts/passwords';
import { endSession } from '../services/accounts/sessions';
import { definePublicRoute, defineRoute } from './defineRoute';

export const portalSessionRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/portal/login',
    summary: 'Start a cookie session with a password',
    body: loginRequestSchema,
    result: userSchema,
    handle: async ({ context, body, request, response }) => {
      assertSameOrigin(request);
      const { token, user } = await signInWithPassword(
        context,
        body,
        request.ip ?? ''
      );
      setSessionCookie(context.config, response, token);
      return user;
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/portal/magic-link/verify',
    summary: 'Start a cookie session with a mailed code',
    body: verifyMagicLinkRequestSchema,
    result: userSchema,
    handle: async ({ context, body, request, response }) => {
      assertSameOrigin(request);
      const { token, user } = await verifyMagicLink(context, body);
      setSessionCookie(context.config, response, token);
      return user;
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/portal/logout',
    summary: 'End this session and remove its cookie',
    handle: async ({ context, userId, session, response }) => {
      await endSession(context, userId, session.id);
      clearSessionCookie(context.config, response);
    },
  }),
];
