import {
  carSchema,
  idParamsSchema,
  offerTransferRequestSchema,
} from '@fobless/shared';
import {
  acceptTransfer,
  cancelTransfer,
  declineTransfer,
  offerTransfer,
} from '../../services/cars/transfer';
import { defineRoute } from '../defineRoute';

export const transferRoutes = [
  defineRoute({
    method: 'post',
    path: '/cars/:id/transfer',
    summary: 'Offer the car to one of its drivers. Owner only',
    params: idParamsSchema,
    body: offerTransferRequestSchema,
    handle: ({ context, getScope, params, body }) =>
      offerTransfer(context, getScope(params.id), body.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/cars/:id/transfer',
    summary: 'Withdraw the offer of the car. Owner only',
    params: idParamsSchema,
    handle: ({ context, getScope, params }) =>
      cancelTransfer(context, getScope(params.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/cars/:id/transfer/accept',
    summary: 'Accept the offer, and get a new car without the history',
    params: idParamsSchema,
    result: carSchema,
    handle: ({ context, getScope, params }) =>
      acceptTransfer(context, getScope(params.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/cars/:id/transfer/decline',
    summary: 'Decline the offer of the car',
    params: idParamsSchema,
    handle: ({ context, getScope, params }) =>
      declineTransfer(context, getScope(params.id)),
  }),
];
