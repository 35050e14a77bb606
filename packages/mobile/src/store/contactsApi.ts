import {
  emergencyContactSchema,
  testMessageResultSchema,
} from '@fobless/shared';
import type {
  CreateEmergencyContactRequest,
  EmergencyContact,
  TestMessageResult,
} from '@fobless/shared';
import { api } from './api';

function getContactUrl({ carId, id }: EmergencyContact): string {
  return `/cars/${carId}/emergency-contacts/${id}`;
}

export const contactsApi = api.injectEndpoints({
  endpoints: build => ({
    listContacts: build.query<EmergencyContact[], string>({
      query: carId => ({
        url: `/cars/${carId}/emergency-contacts`,
        carId,
        loadsAllPages: true,
      }),
      responseSchema: emergencyContactSchema.array(),
      providesTags: ['emergencyContacts'],
    }),
    createContact: build.mutation<
      unknown,
      { carId: string; data: CreateEmergencyContactRequest }
    >({
      query: ({ carId, data }) => ({
        url: `/cars/${carId}/emergency-contacts`,
        method: 'POST',
        data,
      }),
      invalidatesTags: ['emergencyContacts'],
    }),
    updateContact: build.mutation<
      unknown,
      { contact: EmergencyContact; data: CreateEmergencyContactRequest }
    >({
      query: ({ contact, data }) => ({
        url: getContactUrl(contact),
        method: 'PATCH',
        data,
      }),
      invalidatesTags: ['emergencyContacts'],
    }),
    deleteContact: build.mutation<unknown, EmergencyContact>({
      query: contact => ({ url: getContactUrl(contact), method: 'DELETE' }),
      invalidatesTags: ['emergencyContacts'],
    }),
    sendTestMessage: build.mutation<TestMessageResult, EmergencyContact>({
      query: contact => ({
        url: `${getContactUrl(contact)}/test`,
        method: 'POST',
      }),
      responseSchema: testMessageResultSchema,
    }),
  }),
});
