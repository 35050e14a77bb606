import { isFinalCommandState, SECOND_MS } from '@fobless/shared';
import type { Context } from '../context';
import type { SignalListener } from '../db/SignalListener';
import type { Signal } from '../db/signals';
import { createBatcher } from '../helpers/batcher';
import type { Metrics } from '../metrics/Metrics';
import {
  loadConnectedUnits,
  markUnitsOffline,
  markUnitsOnline,
} from '../services/units/presence';
import type { ConnectionIds } from '../services/units/presenceQueries';
import { RecordWriter } from './RecordWriter';
import { UnitConnection } from './UnitConnection';
import type { BatchedOperations } from './UnitConnection';
import type { UnitTransport } from './UnitTransport';

const DISCONNECT_RETRY_INTERVAL_MS = SECOND_MS;

/** Holds this process's unit connections, of every protocol, and routes signals to them. */
export class UnitGateway {
  private readonly connectionsByUnitId = new Map<string, UnitConnection>();
  private readonly operations: BatchedOperations;
  /** Closed connections that the database still shows as open. */
  private readonly unsavedDisconnects: ConnectionIds[] = [];
  private readonly disconnectRetryTimer: NodeJS.Timeout;

  constructor(
    private readonly context: Context,
    signals: SignalListener,
    private readonly metrics: Metrics
  ) {
    const markOffline = createBatcher((connections: ConnectionIds[]) =>
      markUnitsOffline(context, connections)
    );
    this.operations = {
      recordWriter: new RecordWriter(context, metrics),
      loadUnit: createBatcher(unitIds => loadConnectedUnits(context, unitIds)),
      markOnline: createBatcher(connections =>
        markUnitsOnline(context, connections)
      ),
      markOffline: async ids => {
        await markOffline(ids).catch(() => this.unsavedDisconnects.push(ids));
        this.removeConnection(ids);
      },
    };
    this.disconnectRetryTimer = setInterval(() => {
      for (const ids of this.unsavedDisconnects.splice(0)) {
        void this.operations.markOffline(ids);
      }
    }, DISCONNECT_RETRY_INTERVAL_MS);
    signals.on('signal', signal => this.handleSignal(signal));
    signals.on('reconnect', () => {
      this.connectionsByUnitId.forEach(
        connection => void connection.synchronizeUnit()
      );
    });
  }

  /** Registers an authenticated unit's transport, and closes its older one. */
  openConnection(unitId: string, transport: UnitTransport): UnitConnection {
    this.connectionsByUnitId.get(unitId)?.transport.close();
    const connection = new UnitConnection(
      this.context,
      this.operations,
      transport,
      unitId
    );
    this.connectionsByUnitId.set(unitId, connection);
    this.metrics.unitConnections.set(this.connectionsByUnitId.size);
    return connection;
  }

  /** Resolves when received messages have taken effect and every unit is marked offline. */
  async stop(): Promise<void> {
    clearInterval(this.disconnectRetryTimer);
    await Promise.all(
      [...this.connectionsByUnitId.values()].map(connection =>
        connection.handleClose()
      )
    );
  }

  private findConnection({
    unitId,
    connectionId,
  }: ConnectionIds): UnitConnection | null {
    const connection = this.connectionsByUnitId.get(unitId);
    return connection?.ids.connectionId === connectionId ? connection : null;
  }

  private removeConnection(ids: ConnectionIds): void {
    if (this.findConnection(ids)) {
      this.connectionsByUnitId.delete(ids.unitId);
      this.metrics.unitConnections.set(this.connectionsByUnitId.size);
    }
  }

  private handleSignal(signal: Signal): void {
    if (signal.type === 'unitConnectionReplaced') {
      this.findConnection(signal)?.transport.close();
    } else if (signal.type === 'unitKeyReplaced') {
      this.connectionsByUnitId.get(signal.unitId)?.transport.close();
    } else if (signal.type === 'unitConfigChanged') {
      void this.connectionsByUnitId.get(signal.unitId)?.synchronizeUnit();
    } else if (signal.type === 'commandChanged') {
      const connection = this.connectionsByUnitId.get(signal.unitId);
      if (signal.command.state === 'queued') {
        connection?.dispatchCommands();
      } else if (isFinalCommandState(signal.command.state)) {
        connection?.transport.handleFinishedCommand?.(signal.command);
      }
    }
  }
}
