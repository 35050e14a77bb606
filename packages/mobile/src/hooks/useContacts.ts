import { getRemoteData, getRequestError } from '@fobless/shared';
import type {
  CreateEmergencyContactRequest,
  EmergencyContact,
  RemoteData,
  RequestError,
  TestMessageResult,
} from '@fobless/shared';
import { contactsApi } from '../store/contactsApi';
import { useAppDispatch } from './useAppStore';

const { endpoints } = contactsApi;

export function useContacts(carId: string): RemoteData<EmergencyContact[]> {
  return getRemoteData(contactsApi.useListContactsQuery(carId));
}

interface ContactActions {
  createContact: (
    carId: string,
    data: CreateEmergencyContactRequest
  ) => Promise<unknown>;
  updateContact: (
    contact: EmergencyContact,
    data: CreateEmergencyContactRequest
  ) => Promise<unknown>;
  deleteContact: (contact: EmergencyContact) => Promise<unknown>;
}

export function useContactActions(): ContactActions {
  const dispatch = useAppDispatch();
  return {
    createContact: (carId, data) =>
      dispatch(endpoints.createContact.initiate({ carId, data })).unwrap(),
    updateContact: (contact, data) =>
      dispatch(endpoints.updateContact.initiate({ contact, data })).unwrap(),
    deleteContact: contact =>
      dispatch(endpoints.deleteContact.initiate(contact)).unwrap(),
  };
}

interface TestMessageRequest {
  sendMessage: () => void;
  isSending: boolean;
  result: TestMessageResult | undefined;
  error: RequestError | null;
}

export function useTestMessage(contact: EmergencyContact): TestMessageRequest {
  const [sendTestMessage, { data, error, isLoading }] =
    contactsApi.useSendTestMessageMutation();
  return {
    sendMessage: () => void sendTestMessage(contact),
    isSending: isLoading,
    result: data,
    error: error ? getRequestError(error) : null,
  };
}
