// Arranges alerts and emergency contacts for screen and end-to-end tests.
import type {
  Alert,
  AlertPage,
  AlertType,
  Car,
  CreateEmergencyContactRequest,
  EmergencyContact,
} from '@fobless/shared';
import type { BackendClient, TestUser } from './BackendClient';

/** The result of `BackendClient.pairCar`. */
interface PairedCar {
  owner: TestUser;
  car: Car;
}

/** Stages an alert of `type` at the car's unit, and waits until the server has it. */
export async function raiseTestAlert(
  backend: BackendClient,
  { owner, car }: PairedCar,
  type: AlertType
): Promise<Alert> {
  await backend.runSimulatorAction(car, type);
  let alert: Alert | undefined;
  while (!alert) {
    const page = await backend.callApi<AlertPage>(
      owner,
      'GET',
      `/alerts?carId=${car.id}&type=${type}`
    );
    alert = page.items[0];
  }
  return alert;
}

/** The default is a contact named Mum with an email address that no other car uses. */
export function addContact(
  backend: BackendClient,
  { owner, car }: PairedCar,
  fields: Partial<CreateEmergencyContactRequest> = {}
): Promise<EmergencyContact> {
  return backend.callApi(owner, 'POST', `/cars/${car.id}/emergency-contacts`, {
    label: 'Mum',
    email: `${car.id}@example.com`,
    ...fields,
  });
}
