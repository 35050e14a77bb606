import {
  createEmergencyContactRequestSchema,
  createPageSchema,
  emergencyContactSchema,
  idParamsSchema,
  idSchema,
  testMessageResultSchema,
  updateEmergencyContactRequestSchema,
} from '@fobless/shared';
import {
  createContact,
  deleteContact,
  listContacts,
  updateContact,
} from '../../services/emergencyContacts/contacts';
import { sendTestMessage } from '../../services/emergencyContacts/testMessage';
import { defineRoute } from '../defineRoute';

const contactParamsSchema = idParamsSchema.extend({ contactId: idSchema });

export const emergencyContactRoutes = [
  defineRoute({
    method: 'get',
    path: '/cars/:id/emergency-contacts',
    summary: "List a car's emergency contacts, oldest first. Owner only",
    params: idParamsSchema,
    result: createPageSchema(emergencyContactSchema),
    handle: ({ context, getScope, params }) =>
      listContacts(context, getScope(params.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/cars/:id/emergency-contacts',
    summary: 'Add an emergency contact. Owner only',
    params: idParamsSchema,
    body: createEmergencyContactRequestSchema,
    result: emergencyContactSchema,
    status: 201,
    handle: ({ context, getScope, params, body }) =>
      createContact(context, getScope(params.id), body),
  }),
  defineRoute({
    method: 'patch',
    path: '/cars/:id/emergency-contacts/:contactId',
    summary: 'Change an emergency contact. Owner only',
    params: contactParamsSchema,
    body: updateEmergencyContactRequestSchema,
    result: emergencyContactSchema,
    handle: ({ context, getScope, params, body }) =>
      updateContact(context, getScope(params.id), params.contactId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/cars/:id/emergency-contacts/:contactId',
    summary: 'Delete an emergency contact. Owner only',
    params: contactParamsSchema,
    handle: ({ context, getScope, params }) =>
      deleteContact(context, getScope(params.id), params.contactId),
  }),
  defineRoute({
    method: 'post',
    path: '/cars/:id/emergency-contacts/:contactId/test',
    summary: 'Send a contact a test message and report the outcome. Owner only',
    params: contactParamsSchema,
    result: testMessageResultSchema,
    handle: ({ context, getScope, params }) =>
      sendTestMessage(context, getScope(params.id), params.contactId),
  }),
];
