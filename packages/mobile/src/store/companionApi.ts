import { limitedTokenSchema } from '@fobless/shared';
import type { LimitedToken, LimitedTokenRequest } from '@fobless/shared';
import { api } from './api';

export const companionApi = api.injectEndpoints({
  endpoints: build => ({
    createLimitedToken: build.mutation<LimitedToken, LimitedTokenRequest>({
      query: data => ({ url: '/auth/limited-token', method: 'POST', data }),
      responseSchema: limitedTokenSchema,
    }),
  }),
});
