// What the simulator's control API and the panel in the preview exchange.
import type {
  DeliveryChannel,
  PushPayload,
  Tier,
  UnitStatus,
} from '@fobless/shared';

export interface SentMessage {
  channel: DeliveryChannel;
  /** An email address, a phone number, or a push token or endpoint. */
  to: string;
  title: string;
  text: string;
  /** Set for a push. */
  payload?: PushPayload;
}

export interface SimulatedUnitState {
  serial: string;
  activationCode: string;
  tier: Tier;
  isTracker: boolean;
  /** Null while the unit is not paired. */
  carName: string | null;
  status: UnitStatus;
  /** The names of the actions whose switch is on. */
  activeActionNames: string[];
}

/** A text field beside an action's button. */
export interface ActionParameter {
  name: string;
  label: string;
  defaultValue: string;
}

export interface ActionDescription {
  name: string;
  group: string;
  label: string;
  isSwitch: boolean;
  parameters: ActionParameter[];
}

export interface SimulatorState {
  units: SimulatedUnitState[];
  actions: ActionDescription[];
  /** Newest first. */
  messages: SentMessage[];
}
