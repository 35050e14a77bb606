import type { StartRefusal } from '../SimulatedVehicle';

const MESSAGES_BY_REFUSAL: Record<StartRefusal, string> = {
  immobilized: 'The car is immobilized. Release it in the app first.',
  permitMissing: 'The car needs a start permit. Send one from the app first.',
};

export function assertStartAllowed(refusal: StartRefusal | null): void {
  if (refusal) {
    throw new Error(MESSAGES_BY_REFUSAL[refusal]);
  }
}
