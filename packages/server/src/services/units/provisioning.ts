import { randomInt } from 'node:crypto';
import type { AddOn, CommandType, Tier } from '@fobless/shared';
import type { Database } from '../../db/query';
import { generateToken, hashSecret } from '../../helpers/secrets';
import { generateActivationCode } from './activation';
import { insertUnit } from './queries';

export interface UnitOptions {
  tier: Tier;
  addOns: AddOn[];
}

interface GatewayOptions {
  /** The only protocol by which the unit may connect. */
  protocol: string;
  /** Null leaves the list to the unit's first connection. */
  supportedCommands: CommandType[] | null;
}

const DEFAULT_GATEWAY_OPTIONS: GatewayOptions = {
  protocol: 'websocket',
  supportedCommands: null,
};

/** The only copy of a unit's secrets: the database holds their hashes. */
export interface UnitCredentials {
  serial: string;
  activationCode: string;
  unitKey: string;
}

function generateSerial(): string {
  return `FB-${randomInt(1000, 10_000)}-${randomInt(1000, 10_000)}`;
}

export async function provisionUnit(
  db: Database,
  options: UnitOptions & Partial<GatewayOptions>,
  now: Date
): Promise<UnitCredentials> {
  const serial = generateSerial();
  const unitKey = generateToken();
  const { activationCode, activationCodeHash } = generateActivationCode();
  const isSerialUnique = await insertUnit(
    db,
    {
      ...DEFAULT_GATEWAY_OPTIONS,
      ...options,
      serial,
      activationCodeHash,
      keyHash: hashSecret(unitKey),
    },
    now
  );
  return isSerialUnique
    ? { serial, activationCode, unitKey }
    : provisionUnit(db, options, now);
}
