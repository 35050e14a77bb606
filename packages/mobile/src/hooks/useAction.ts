import { getRequestError } from '@fobless/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from './useToast';

interface Action<Parameters extends unknown[]> {
  run: (...parameters: Parameters) => Promise<void>;
  isRunning: boolean;
}

/** Runs a request from a button outside a form. A toast shows a failure, or `successText`. */
export function useAction<Parameters extends unknown[]>(
  sendRequest: (...parameters: Parameters) => Promise<unknown>,
  successText?: string
): Action<Parameters> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...parameters: Parameters): Promise<void> {
    setIsRunning(true);
    try {
      await sendRequest(...parameters);
      if (successText) {
        showToast({ text: successText, outcome: 'success' });
      }
    } catch (error) {
      showToast({
        text: t(`errors.${getRequestError(error).code}`),
        outcome: 'error',
      });
    } finally {
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning };
}
