import { carSchema } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import { api } from './api';

export const addOnsApi = api.injectEndpoints({
  endpoints: build => ({
    redeemReceipt: build.mutation<Car, { carId: string; receipt: string }>({
      query: ({ carId, receipt }) => ({
        url: `/cars/${carId}/add-ons`,
        method: 'POST',
        data: { receipt },
      }),
      responseSchema: carSchema,
      invalidatesTags: ['cars'],
    }),
  }),
});
