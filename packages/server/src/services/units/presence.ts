// Records which process holds each unit's connection.
import type { Context } from '../../context';
import { publishSignals } from '../../db/signals';
import type { Signal } from '../../db/signals';
import {
  clearUnitConnections,
  selectConnectedUnits,
  setUnitConnections,
  upsertProcessHeartbeat,
} from './presenceQueries';
import type {
  ConnectedUnit,
  ConnectionIds,
  UnitDescription,
} from './presenceQueries';

export function createPresenceSignals(
  units: { carId: string | null }[]
): Signal[] {
  return units.flatMap(({ carId }) =>
    carId ? [{ type: 'carResourceChanged', carId, resourceType: 'cars' }] : []
  );
}

/** A killed process cannot mark its units offline, so they depend on this heartbeat. */
export function recordProcessHeartbeat({
  pool,
  processId,
}: Context): Promise<void> {
  return upsertProcessHeartbeat(pool, processId);
}

/** Returns what a connection must know about its unit, by unit id. */
export async function loadConnectedUnits(
  { pool }: Context,
  unitIds: string[]
): Promise<Map<string, ConnectedUnit>> {
  const units = await selectConnectedUnits(pool, unitIds);
  return new Map(units.map(unit => [unit.unitId, unit]));
}

/** Marks units online, and tells other processes to close the connections that these replace. */
export async function markUnitsOnline(
  context: Context,
  connections: (ConnectionIds & UnitDescription)[]
): Promise<Map<string, ConnectedUnit>> {
  const { pool, processId } = context;
  const newestByUnitId = new Map(
    connections.map(connection => [connection.unitId, connection])
  );
  const replacedConnections = await setUnitConnections(
    pool,
    [...newestByUnitId.values()],
    processId
  );
  // Read after the commit: a later command then finds the connection itself.
  const unitsById = await loadConnectedUnits(context, [
    ...newestByUnitId.keys(),
  ]);
  await publishSignals(pool, [
    ...replacedConnections.map((ids): Signal => ({
      type: 'unitConnectionReplaced',
      ...ids,
    })),
    ...createPresenceSignals([...unitsById.values()]),
  ]);
  return unitsById;
}

export async function markUnitsOffline(
  { pool }: Context,
  connections: ConnectionIds[]
): Promise<void> {
  const cars = await clearUnitConnections(pool, connections);
  await publishSignals(pool, createPresenceSignals(cars));
}
