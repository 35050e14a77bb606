import { alertActions } from './alerts';
import { sharingActions } from './sharing';
import type { SimulatorAction } from './SimulatorAction';
import { tripActions } from './trips';
import { vehicleActions } from './vehicle';

export const simulatorActions: SimulatorAction[] = [
  ...vehicleActions,
  ...alertActions,
  ...tripActions,
  ...sharingActions,
];
