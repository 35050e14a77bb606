import { carSchema, userSchema } from '@fobless/shared';
import type {
  Car,
  LoginRequest,
  MagicLinkRequest,
  User,
  VerifyMagicLinkRequest,
} from '@fobless/shared';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getUser: build.query<User, void>({
      query: () => ({ url: '/me' }),
      responseSchema: userSchema,
    }),
    signInWithPassword: build.mutation<User, LoginRequest>({
      query: body => ({ url: '/auth/portal/login', method: 'POST', body }),
      responseSchema: userSchema,
    }),
    requestMagicLink: build.mutation<unknown, MagicLinkRequest>({
      query: body => ({ url: '/auth/magic-link', method: 'POST', body }),
    }),
    signInWithCode: build.mutation<User, VerifyMagicLinkRequest>({
      query: body => ({
        url: '/auth/portal/magic-link/verify',
        method: 'POST',
        body,
      }),
      responseSchema: userSchema,
    }),
    signOut: build.mutation<unknown, void>({
      query: () => ({ url: '/auth/portal/logout', method: 'POST' }),
    }),
    listCars: build.query<Car[], void>({
      query: () => ({ url: '/cars', loadsAllPages: true }),
      responseSchema: carSchema.array(),
    }),
  }),
});
