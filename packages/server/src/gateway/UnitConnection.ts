import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { runInTransaction } from '../db/query';
import {
  acknowledgeCommand,
  claimNextCommand,
  completeCommand,
} from '../services/commands/lifecycle';
import { retryPendingImmobilize } from '../services/commands/pendingImmobilize';
import type {
  CompletedRecord,
  IncomingRecord,
} from '../services/records/storeRecords';
import type {
  ConnectedUnit,
  ConnectionIds,
  UnitDescription,
} from '../services/units/presenceQueries';
import type { RecordWriter } from './RecordWriter';
import type { UnitTransport } from './UnitTransport';

/** Operations that the gateway batches across all of its connections. */
export interface BatchedOperations {
  recordWriter: RecordWriter;
  loadUnit(unitId: string): Promise<Map<string, ConnectedUnit>>;
  markOnline(
    connection: ConnectionIds & UnitDescription
  ): Promise<Map<string, ConnectedUnit>>;
  markOffline(connection: ConnectionIds): Promise<void>;
}

/**
 * The protocol-independent side of a unit's connection. A transport calls it
 * for each message, and messages take effect in the order of those calls.
 * No method rejects: failures are logged.
 */
export class UnitConnection {
  readonly ids: ConnectionIds;
  private lastTask: Promise<void> = Promise.resolve();
  private lastRecordStored: Promise<boolean> = Promise.resolve(true);
  private lastDispatch: Promise<void> = Promise.resolve();
  /** The value last sent to the unit. Null until the unit has announced itself. */
  private isStartPermitRequired: boolean | null = null;
  /** True from a command's ack until the next record, which its result will wait for. */
  private isCommandRecordDue = false;
  private isClosed = false;

  constructor(
    private readonly context: Context,
    private readonly operations: BatchedOperations,
    readonly transport: UnitTransport,
    unitId: string
  ) {
    this.ids = { unitId, connectionId: randomUUID() };
  }

  /** Marks the unit online, and sends it its configuration and waiting commands. */
  announceUnit({
    firmware,
    supportedCommands,
  }: UnitDescription): Promise<void> {
    return this.enqueueTask(async () => {
      // A late hello would take the unit back from the connection that replaced this one.
      if (this.isClosed) {
        return;
      }
      this.isStartPermitRequired = null;
      await this.applyUnitState(
        await this.operations.markOnline({
          ...this.ids,
          firmware,
          supportedCommands,
        })
      );
    });
  }

  /**
   * Resolves with true after the commit, or with false if the record was not
   * stored. Consecutive records do not wait for each other, so they share a commit.
   */
  storeRecord({
    sequenceNumber,
    recordedAt,
    status,
    eventType,
    isEngineStateAssumed,
  }: CompletedRecord): Promise<boolean> {
    if (this.isClosed) {
      return Promise.resolve(false);
    }
    const { unitId } = this.ids;
    const record = {
      unitId,
      sequenceNumber,
      recordedAt,
      status,
      eventType,
      isEngineStateAssumed,
    };
    const stored = this.isCommandRecordDue
      ? this.storeCommandRecord(record)
      : this.lastTask.then(() =>
          this.operations.recordWriter.storeRecord(record)
        );
    this.lastRecordStored = stored.then(
      () => true,
      () => false
    );
    return this.lastRecordStored;
  }

  acknowledgeCommand(commandId: string): Promise<void> {
    const { unitId } = this.ids;
    this.isCommandRecordDue = true;
    return this.enqueueTask(() =>
      acknowledgeCommand(this.context, { unitId, commandId })
    );
  }

  completeCommand(commandId: string, errorCode: string | null): Promise<void> {
    const { unitId } = this.ids;
    const statusStored = this.lastRecordStored;
    return this.enqueueTask(async () => {
      // `done` must never show beside the status from before the command.
      const isConfirmed = errorCode !== null || (await statusStored);
      await completeCommand(
        this.context,
        { unitId, commandId },
        isConfirmed ? errorCode : 'noResult'
      );
    });
  }

  handleClose(): Promise<void> {
    if (this.isClosed) {
      return this.lastTask;
    }
    this.isClosed = true;
    return this.enqueueTask(() => this.operations.markOffline(this.ids));
  }

  /** Reads the unit's state again, after a change or after signals were missed. */
  synchronizeUnit(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.isStartPermitRequired !== null) {
        await this.applyUnitState(
          await this.operations.loadUnit(this.ids.unitId)
        );
      }
    });
  }

  /** Sends the unit's waiting commands, oldest first. */
  dispatchCommands(): void {
    this.lastDispatch = this.lastDispatch
      .then(async () => {
        while (!this.isClosed) {
          const command = await claimNextCommand(
            this.context,
            this.ids,
            this.transport.isResendSafe
          );
          if (!command) {
            return;
          }
          await this.transport.sendCommand(command);
        }
      })
      .catch((error: unknown) => this.closeAfterError(error));
  }

  /** Skips the queue of other units' records. As a task, it keeps its order among this unit's. */
  private storeCommandRecord(record: IncomingRecord): Promise<void> {
    this.isCommandRecordDue = false;
    const { recordWriter } = this.operations;
    return new Promise((resolve, reject) => {
      void this.enqueueTask(() =>
        recordWriter.storePriorityRecord(record).then(resolve, reject)
      );
    });
  }

  private async applyUnitState(
    unitsById: Map<string, ConnectedUnit>
  ): Promise<void> {
    const unit = unitsById.get(this.ids.unitId);
    if (unit?.connectionId !== this.ids.connectionId) {
      this.transport.close();
      return;
    }
    const { carId, isStartPermitRequired } = unit;
    if (isStartPermitRequired !== this.isStartPermitRequired) {
      this.isStartPermitRequired = isStartPermitRequired;
      this.transport.sendConfig({ isStartPermitRequired });
    }
    if (unit.hasUnfinishedCommands) {
      this.dispatchCommands();
    }
    if (carId && unit.isImmobilizePending) {
      const { pool, clock } = this.context;
      await runInTransaction(pool, db =>
        retryPendingImmobilize(db, [carId], clock.now())
      );
    }
  }

  /** Runs `task` after every earlier task and record. */
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.lastTask = Promise.all([this.lastTask, this.lastRecordStored])
      .then(task)
      .catch((error: unknown) => this.closeAfterError(error));
    return this.lastTask;
  }

  /** The unit reconnects, and the new connection starts from the stored state. */
  private closeAfterError(error: unknown): void {
    this.context.logger.error(
      { err: error, ...this.ids },
      'Closing unit connection'
    );
    this.transport.close();
  }
}
