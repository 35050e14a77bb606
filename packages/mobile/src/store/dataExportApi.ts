import { dataExportLinkSchema } from '@fobless/shared';
import type { DataExportLink } from '@fobless/shared';
import { api } from './api';

export const dataExportApi = api.injectEndpoints({
  endpoints: build => ({
    createDataExportLink: build.mutation<DataExportLink, void>({
      query: () => ({ url: '/me/export-links', method: 'POST' }),
      responseSchema: dataExportLinkSchema,
    }),
  }),
});
