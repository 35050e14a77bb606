import { driverDeviceSchema } from '@fobless/shared';
import type { DriverDevice, EnrolDriverDeviceRequest } from '@fobless/shared';
import { api } from './api';

export interface DriverConnection {
  enrolmentId: string;
  connectedAt: string;
}

export const driverDevicesApi = api.injectEndpoints({
  endpoints: build => ({
    /** The server lists the enrolments of all the user's phones, of which `deviceId` selects one. */
    listEnrolments: build.query<
      DriverDevice[],
      { deviceId: string },
      DriverDevice[]
    >({
      query: () => ({ url: '/driver-devices', loadsAllPages: true }),
      rawResponseSchema: driverDeviceSchema.array(),
      transformResponse: (enrolments, _meta, { deviceId }) =>
        enrolments.filter(enrolment => enrolment.deviceId === deviceId),
      providesTags: ['driverDevices', 'cars'],
    }),
    createEnrolment: build.mutation<DriverDevice, EnrolDriverDeviceRequest>({
      query: data => ({ url: '/driver-devices', method: 'POST', data }),
      responseSchema: driverDeviceSchema,
      invalidatesTags: ['driverDevices'],
    }),
    deleteEnrolment: build.mutation<unknown, string>({
      query: enrolmentId => ({
        url: `/driver-devices/${enrolmentId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['driverDevices'],
    }),
    reportConnection: build.mutation<unknown, DriverConnection>({
      query: ({ enrolmentId, connectedAt }) => ({
        url: `/driver-devices/${enrolmentId}/connections`,
        method: 'POST',
        data: { connectedAt },
      }),
      invalidatesTags: ['driverDevices'],
    }),
  }),
});
