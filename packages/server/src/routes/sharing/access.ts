import {
  accessDetailsSchema,
  accessQuerySchema,
  createAccessRequestSchema,
  createPageSchema,
  idParamsSchema,
  updateAccessRequestSchema,
} from '@fobless/shared';
import {
  acceptInvite,
  declineInvite,
} from '../../services/access/answerInvite';
import { removeAccess, updateAccess } from '../../services/access/changeAccess';
import {
  getAccess,
  listCarAccesses,
  listOwnInvites,
} from '../../services/access/readAccesses';
import { createInvite, resendInvite } from '../../services/access/sendInvite';
import { defineRoute } from '../defineRoute';

export const accessRoutes = [
  defineRoute({
    method: 'post',
    path: '/access',
    summary: 'Invite a driver, or a renter with their booking. Owner only',
    body: createAccessRequestSchema,
    result: accessDetailsSchema,
    status: 201,
    handle: ({ context, getScope, body }) =>
      createInvite(context, getScope(body.carId), body),
  }),
  defineRoute({
    method: 'get',
    path: '/access',
    summary:
      "List a car's accesses (owner only) or the user's own invites, newest first",
    query: accessQuerySchema,
    result: createPageSchema(accessDetailsSchema),
    handle: ({ context, userId, getScope, query }) =>
      query.carId
        ? listCarAccesses(context, getScope(query.carId), query)
        : listOwnInvites(context, userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/access/:id',
    summary: 'Read an access, as its holder or as the owner',
    params: idParamsSchema,
    result: accessDetailsSchema,
    handle: ({ context, userId, params }) =>
      getAccess(context, userId, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/access/:id',
    summary:
      "Change an access. A renter's booking moves with its window. Owner only",
    params: idParamsSchema,
    body: updateAccessRequestSchema,
    result: accessDetailsSchema,
    handle: ({ context, userId, params, body }) =>
      updateAccess(context, userId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/access/:id',
    summary: 'Revoke an access or leave a car, and cancel its bookings',
    params: idParamsSchema,
    handle: ({ context, userId, params }) =>
      removeAccess(context, userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/access/:id/resend',
    summary: 'Send an open invite again. Owner only',
    params: idParamsSchema,
    result: accessDetailsSchema,
    handle: ({ context, userId, params }) =>
      resendInvite(context, userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/access/:id/accept',
    summary: "Accept an invite to the user's confirmed address",
    params: idParamsSchema,
    result: accessDetailsSchema,
    handle: ({ context, userId, params }) =>
      acceptInvite(context, userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/access/:id/decline',
    summary: "Decline an invite to the user's confirmed address",
    params: idParamsSchema,
    handle: ({ context, userId, params }) =>
      declineInvite(context, userId, params.id),
  }),
];
