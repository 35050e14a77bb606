import { getRequestError } from '@fobless/shared';
import type { RequestError } from '@fobless/shared';
import { useState } from 'react';

interface ActionState<RequestParameters> {
  status: 'idle' | 'running' | 'succeeded' | 'failed';
  /** Set only while the request runs. */
  parameters?: RequestParameters;
  error?: RequestError;
}

export interface Action<
  RequestParameters extends unknown[],
> extends ActionState<RequestParameters> {
  run: (...parameters: RequestParameters) => Promise<void>;
}

/** Runs a request from a button, one at a time, and keeps its outcome. */
export function useAction<RequestParameters extends unknown[]>(
  sendRequest: (...parameters: RequestParameters) => unknown
): Action<RequestParameters> {
  const [state, setState] = useState<ActionState<RequestParameters>>({
    status: 'idle',
  });

  async function runAction(...parameters: RequestParameters): Promise<void> {
    if (state.status === 'running') {
      return;
    }
    setState({ status: 'running', parameters });
    try {
      await sendRequest(...parameters);
      setState({ status: 'succeeded' });
    } catch (error) {
      setState({ status: 'failed', error: getRequestError(error) });
    }
  }

  return { ...state, run: runAction };
}
