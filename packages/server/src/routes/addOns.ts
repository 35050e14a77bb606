import {
  carSchema,
  idParamsSchema,
  redeemReceiptRequestSchema,
} from '@fobless/shared';
import { redeemReceipt } from '../services/addOns/redeemReceipt';
import { defineRoute } from './defineRoute';

export const addOnRoutes = [
  defineRoute({
    method: 'post',
    path: '/cars/:id/add-ons',
    summary:
      "Activate an add-on with a store's receipt, which is valid for one unit. Owner only",
    params: idParamsSchema,
    body: redeemReceiptRequestSchema,
    result: carSchema,
    handle: ({ context, getScope, params, body }) =>
      redeemReceipt(context, getScope(params.id), body.receipt),
  }),
];
