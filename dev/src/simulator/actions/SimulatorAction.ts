import type { DevServer } from '../../server/startDevServer';
import type { SimulatedFleet, SimulatedUnit } from '../SimulatedFleet';
import type { ActionParameter } from '../controlTypes';

interface ActionContext {
  server: DevServer;
  fleet: SimulatedFleet;
  unit: SimulatedUnit;
  parameters: Record<string, string>;
}

/** One control of the simulator panel. The panel shows the message of an error that `run` throws. */
export interface SimulatorAction {
  name: string;
  group: string;
  label: string;
  parameters?: ActionParameter[];
  /** Makes the control a switch. */
  isActive?: (unit: SimulatedUnit) => boolean;
  run: (context: ActionContext) => void | Promise<void>;
}
