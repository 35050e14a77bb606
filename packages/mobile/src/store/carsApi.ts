import {
  carSchema,
  carStatusSchema,
  commandSchema,
  unitActivationSchema,
  unitCapabilitiesSchema,
} from '@fobless/shared';
import type {
  Car,
  CarStatus,
  Command,
  CreateCarRequest,
  PairUnitRequest,
  UnitActivation,
  UnitCapabilities,
  UpdateCarRequest,
} from '@fobless/shared';
import { api } from './api';

type CommandRequest = Pick<Command, 'id' | 'carId' | 'type'>;

export const carsApi = api.injectEndpoints({
  endpoints: build => ({
    validatePairing: build.mutation<UnitCapabilities, PairUnitRequest>({
      query: data => ({ url: '/units/pair', method: 'POST', data }),
      responseSchema: unitCapabilitiesSchema,
    }),
    listCars: build.query<Car[], void>({
      query: () => ({ url: '/cars', loadsAllPages: true }),
      responseSchema: carSchema.array(),
      providesTags: ['cars'],
    }),
    createCar: build.mutation<Car, CreateCarRequest>({
      query: data => ({ url: '/cars', method: 'POST', data }),
      responseSchema: carSchema,
      invalidatesTags: ['cars'],
    }),
    updateCar: build.mutation<
      Car,
      { carId: string; changes: UpdateCarRequest }
    >({
      query: ({ carId, changes }) => ({
        url: `/cars/${carId}`,
        method: 'PATCH',
        data: changes,
      }),
      responseSchema: carSchema,
      invalidatesTags: ['cars'],
    }),
    deleteCar: build.mutation<UnitActivation, string>({
      query: carId => ({ url: `/cars/${carId}`, method: 'DELETE' }),
      responseSchema: unitActivationSchema,
      invalidatesTags: ['cars'],
    }),
    getCarStatus: build.query<CarStatus, string>({
      query: carId => ({ url: `/cars/${carId}/status`, carId }),
      responseSchema: carStatusSchema,
    }),
    cancelPendingImmobilize: build.mutation<unknown, string>({
      query: carId => ({
        url: `/cars/${carId}/pending-immobilize`,
        method: 'DELETE',
      }),
      invalidatesTags: ['cars'],
    }),
    createCommand: build.mutation<Command, CommandRequest>({
      query: ({ carId, id, type }) => ({
        url: `/cars/${carId}/commands`,
        method: 'POST',
        data: { id, type },
      }),
      responseSchema: commandSchema,
      // The app offered a command that the server refused, so its copy of the car is outdated.
      invalidatesTags: (_command, error) => (error ? ['cars'] : []),
    }),
    getCommand: build.query<Command, string>({
      query: commandId => ({ url: `/commands/${commandId}` }),
      responseSchema: commandSchema,
    }),
  }),
});
