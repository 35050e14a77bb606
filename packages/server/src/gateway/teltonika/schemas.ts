import { normalizeCode } from '@fobless/shared';
import { z } from 'zod';
import { IMEI_PATTERN } from './codec/framing';

/** An IMEI as labels and invoices print it, such as `IMEI: 35-209308-145225-1`. */
export const imeiSchema = z
  .string()
  .overwrite(text => normalizeCode(text).replace(/^IMEI:?|[./]/g, ''))
  .regex(IMEI_PATTERN, 'expected 15 digits');

/** One of the tracker's digital outputs, DOUT1 to DOUT3. */
export const outputNumberSchema = z.coerce.number().pipe(z.literal([1, 2, 3]));
export type OutputNumber = z.infer<typeof outputNumberSchema>;

/** The output that drives each relay, or null if none is wired. */
export interface RelayOutputs {
  sirenOutput: OutputNumber | null;
  heaterOutput: OutputNumber | null;
}

export interface TrackerOptions extends RelayOutputs {
  imei: string;
}
