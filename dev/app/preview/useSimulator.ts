import { SECOND_MS } from '@fobless/shared';
import { useCallback, useEffect, useState } from 'react';
import type { SimulatorState } from '../../src/simulator/controlTypes';

export interface Simulator {
  state: SimulatorState | null;
  isReachable: boolean;
  errorMessage: string | null;
  /** Posts to the control API. Resolves with the response's text, or with null if it failed. */
  sendControl: (path: string, parameters?: object) => Promise<string | null>;
}

async function fetchState(): Promise<SimulatorState> {
  const response = await fetch('/simulator/state');
  if (!response.ok) {
    throw new Error(`GET /simulator/state returned ${response.status}`);
  }
  // The control API is part of this workspace and sends this type.
  return (await response.json()) as SimulatorState;
}

export function useSimulator(): Simulator {
  const [state, setState] = useState<SimulatorState | null>(null);
  const [isReachable, setIsReachable] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const loadState = useCallback(async () => {
    try {
      setState(await fetchState());
      setIsReachable(true);
    } catch {
      setIsReachable(false);
    }
  }, []);

  useEffect(() => {
    void loadState();
    const timer = setInterval(() => void loadState(), SECOND_MS);
    return () => clearInterval(timer);
  }, [loadState]);

  async function sendControl(
    path: string,
    parameters = {}
  ): Promise<string | null> {
    const response = await fetch(`/simulator${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(parameters),
    }).catch(() => null);
    if (!response) {
      setIsReachable(false);
      return null;
    }
    const text = await response.text();
    setErrorMessage(response.ok ? null : text);
    await loadState();
    return response.ok ? text : null;
  }

  return { state, isReachable, errorMessage, sendControl };
}
