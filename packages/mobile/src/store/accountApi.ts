import {
  serverInfoSchema,
  sessionSchema,
  signInResultSchema,
  userSchema,
} from '@fobless/shared';
import type {
  ChangePasswordRequest,
  ConfirmEmailRequest,
  LoginRequest,
  MagicLinkRequest,
  PasswordResetRequest,
  RegisterRequest,
  ServerInfo,
  Session,
  SignInResult,
  UpdateUserRequest,
  User,
  VerifyMagicLinkRequest,
  VerifyPasswordResetRequest,
} from '@fobless/shared';
import { api } from './api';

/** Each request that results in a session. */
export type SignInRequest =
  | { url: '/auth/register'; data: RegisterRequest }
  | { url: '/auth/login'; data: LoginRequest }
  | { url: '/auth/magic-link/verify'; data: VerifyMagicLinkRequest }
  | { url: '/auth/password-reset/verify'; data: VerifyPasswordResetRequest };

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getServerInfo: build.query<ServerInfo, void>({
      query: () => ({ url: '/server-info' }),
      responseSchema: serverInfoSchema,
    }),
    checkServer: build.mutation<ServerInfo, string>({
      query: baseURL => ({ baseURL, url: '/server-info' }),
      responseSchema: serverInfoSchema,
    }),
    signIn: build.mutation<
      SignInResult,
      SignInRequest & { deviceName: string }
    >({
      query: ({ url, data, deviceName }) => ({
        url,
        method: 'POST',
        data: { ...data, deviceName },
      }),
      responseSchema: signInResultSchema,
    }),
    requestMagicLink: build.mutation<unknown, MagicLinkRequest>({
      query: data => ({ url: '/auth/magic-link', method: 'POST', data }),
    }),
    requestPasswordReset: build.mutation<unknown, PasswordResetRequest>({
      query: data => ({ url: '/auth/password-reset', method: 'POST', data }),
    }),
    getUser: build.query<User, void>({
      query: () => ({ url: '/me' }),
      responseSchema: userSchema,
      providesTags: ['user'],
    }),
    updateUser: build.mutation<User, UpdateUserRequest>({
      query: data => ({ url: '/me', method: 'PATCH', data }),
      responseSchema: userSchema,
    }),
    changePassword: build.mutation<unknown, ChangePasswordRequest>({
      query: data => ({ url: '/me/password', method: 'POST', data }),
      invalidatesTags: ['user', 'sessions'],
    }),
    resendConfirmation: build.mutation<unknown, void>({
      query: () => ({ url: '/me/email-confirmation', method: 'POST' }),
    }),
    confirmEmail: build.mutation<User, ConfirmEmailRequest>({
      query: data => ({
        url: '/me/email-confirmation/verify',
        method: 'POST',
        data,
      }),
      responseSchema: userSchema,
      invalidatesTags: ['access'],
    }),
    listSessions: build.query<Session[], void>({
      query: () => ({ url: '/me/sessions', loadsAllPages: true }),
      responseSchema: sessionSchema.array(),
      providesTags: ['sessions'],
    }),
    endSession: build.mutation<unknown, string>({
      query: sessionId => ({
        url: `/me/sessions/${sessionId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['sessions'],
    }),
  }),
});
