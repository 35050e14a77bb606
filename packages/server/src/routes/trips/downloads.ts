import {
  dataExportLinkSchema,
  idParamsSchema,
  logbookQuerySchema,
} from '@fobless/shared';
import { z } from 'zod';
import { sendDownload } from '../../helpers/downloads';
import {
  createExportLink,
  DATA_EXPORT_LINK_PATH,
  exportLinkedUserData,
  exportUserData,
} from '../../services/dataExport/exportUserData';
import { exportLogbook } from '../../services/logbook/exportLogbook';
import { definePublicRoute, defineRoute } from '../defineRoute';

export const downloadRoutes = [
  defineRoute({
    method: 'get',
    path: '/cars/:id/logbook',
    summary:
      "Download the matching trips as CSV or XLSX, in the user's language",
    params: idParamsSchema,
    query: logbookQuerySchema,
    status: 200,
    handle: async ({ context, getScope, params, query, response }) =>
      sendDownload(
        response,
        await exportLogbook(context, getScope(params.id), query)
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/me/export',
    summary: "Download the user's own data as JSON",
    status: 200,
    handle: async ({ context, userId, response }) =>
      sendDownload(response, await exportUserData(context, userId)),
  }),
  defineRoute({
    method: 'post',
    path: '/me/export-links',
    summary: "Create a link that downloads the user's own data for two minutes",
    result: dataExportLinkSchema,
    status: 201,
    handle: ({ context, session }) => createExportLink(context, session.id),
  }),
  definePublicRoute({
    method: 'get',
    path: DATA_EXPORT_LINK_PATH,
    summary: "Download a user's own data through an export link",
    query: z.object({ token: z.string() }),
    status: 200,
    handle: async ({ context, query, response }) =>
      sendDownload(response, await exportLinkedUserData(context, query.token)),
  }),
];
