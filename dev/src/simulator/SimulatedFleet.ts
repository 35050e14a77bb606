import { provisionTracker } from '@fobless/server/gateway/teltonika/provisioning';
import { provisionUnit } from '@fobless/server/services/units/provisioning';
import type { UnitOptions } from '@fobless/server/services/units/provisioning';
import { SECOND_MS } from '@fobless/shared';
import type { UnitStatus } from '@fobless/shared';
import type { DevServer } from '../server/startDevServer';
import {
  createFleetTable,
  insertSimulatedUnit,
  selectSimulatedUnits,
} from './fleetQueries';
import type { SimulatedUnitIdentity } from './fleetQueries';
import { SimulatedVehicle } from './SimulatedVehicle';
import { generateTrackerOptions } from './teltonika/installation';
import { TeltonikaUnitSimulator } from './teltonika/TeltonikaUnitSimulator';
import { DEFAULT_COMMAND_TIMING } from './UnitSimulator';
import type { CommandTiming, UnitSimulator } from './UnitSimulator';
import { WebSocketUnitSimulator } from './WebSocketUnitSimulator';

export interface SimulatedUnit extends SimulatedUnitIdentity {
  vehicle: SimulatedVehicle;
  simulator: UnitSimulator;
}

/** Every simulated unit of one development server. */
export class SimulatedFleet {
  private readonly unitsBySerial = new Map<string, SimulatedUnit>();
  private tickTimer?: NodeJS.Timeout;

  constructor(private readonly server: DevServer) {}

  /** Reconnects the units of earlier runs, each with its last status. */
  async start(): Promise<void> {
    const { pool } = this.server.context;
    await createFleetTable(pool);
    for (const { identity, status } of await selectSimulatedUnits(pool)) {
      this.connectUnit(
        identity,
        { ...status, hazardsOn: false },
        DEFAULT_COMMAND_TIMING
      );
    }
    this.tickTimer = setInterval(() => {
      this.unitsBySerial.forEach(unit => unit.vehicle.applyElapsedTime());
    }, SECOND_MS);
  }

  stop(): void {
    clearInterval(this.tickTimer);
    this.unitsBySerial.forEach(unit => unit.simulator.disconnect());
  }

  /** Provisions a unit and connects it. */
  async createUnit(
    options: UnitOptions,
    initialStatus: UnitStatus = {},
    timing = DEFAULT_COMMAND_TIMING
  ): Promise<SimulatedUnit> {
    const { pool, clock } = this.server.context;
    const credentials = await provisionUnit(pool, options, clock.now());
    return this.addUnit({ ...options, ...credentials }, initialStatus, timing);
  }

  /** Provisions a unit that is a Teltonika tracker, and connects it. */
  async createTracker(
    options: UnitOptions,
    initialStatus: UnitStatus = {},
    timing = DEFAULT_COMMAND_TIMING
  ): Promise<SimulatedUnit> {
    const { pool, clock } = this.server.context;
    const tracker = generateTrackerOptions();
    const credentials = await provisionTracker(
      pool,
      { ...options, ...tracker },
      clock.now()
    );
    return this.addUnit(
      { ...options, ...credentials, tracker },
      initialStatus,
      timing
    );
  }

  getUnit(serial: string): SimulatedUnit {
    const unit = this.unitsBySerial.get(serial);
    if (!unit) {
      throw new Error(`No simulated unit has the serial ${serial}`);
    }
    return unit;
  }

  async getCarId(serial: string): Promise<string> {
    const units = await selectSimulatedUnits(this.server.context.pool);
    const carId = units.find(unit => unit.identity.serial === serial)?.carId;
    if (!carId) {
      throw new Error(`Unit ${serial} is not paired`);
    }
    return carId;
  }

  private async addUnit(
    identity: SimulatedUnitIdentity,
    initialStatus: UnitStatus,
    timing: CommandTiming
  ): Promise<SimulatedUnit> {
    const unit = this.connectUnit(identity, initialStatus, timing);
    await insertSimulatedUnit(this.server.context.pool, identity);
    return unit;
  }

  private createSimulator(
    vehicle: SimulatedVehicle,
    { serial, unitKey, tracker }: SimulatedUnitIdentity,
    timing: CommandTiming
  ): UnitSimulator {
    const { url, teltonikaPort } = this.server;
    if (!tracker) {
      return new WebSocketUnitSimulator(vehicle, {
        ...timing,
        serial,
        unitKey,
        serverUrl: url,
      });
    }
    if (teltonikaPort === null) {
      throw new Error(`Unit ${serial} needs a server with TELTONIKA_PORT`);
    }
    return new TeltonikaUnitSimulator(vehicle, {
      ...timing,
      imei: tracker.imei,
      host: new URL(url).hostname,
      port: teltonikaPort,
    });
  }

  private connectUnit(
    identity: SimulatedUnitIdentity,
    initialStatus: UnitStatus,
    timing: CommandTiming
  ): SimulatedUnit {
    const vehicle = new SimulatedVehicle(this.server.clock, initialStatus);
    const simulator = this.createSimulator(vehicle, identity, timing);
    vehicle.reportStatus();
    simulator.connect();
    const unit = { ...identity, vehicle, simulator };
    this.unitsBySerial.set(unit.serial, unit);
    return unit;
  }
}
