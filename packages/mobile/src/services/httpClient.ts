// Every HTTP request of the app goes through here.
import { errorResponseSchema, REQUEST_TIMEOUT_MS } from '@fobless/shared';
import type { RequestError } from '@fobless/shared';
import axios, { AxiosError } from 'axios';
import type { AxiosRequestConfig } from 'axios';

const client = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

function convertAxiosError({ response, code }: AxiosError): RequestError {
  if (!response) {
    return { code: code === AxiosError.ETIMEDOUT ? 'timeout' : 'network' };
  }
  return (
    errorResponseSchema.safeParse(response.data).data?.error ?? {
      code: 'unexpectedResponse',
    }
  );
}

export async function sendRequest(
  config: AxiosRequestConfig,
  token: string | null
): Promise<{ data: unknown } | { error: RequestError }> {
  try {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await client.request<unknown>({ ...config, headers });
    return { data: response.data };
  } catch (error) {
    if (!axios.isAxiosError(error)) {
      throw error;
    }
    return { error: convertAxiosError(error) };
  }
}
