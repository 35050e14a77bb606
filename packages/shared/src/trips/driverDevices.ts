// Driver recognition: a phone, and the Bluetooth device in a car that it connects to.
import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../common';

// The Bluetooth specification limits a device name to 248 bytes.
const MAX_IDENTIFIER_LENGTH = 248;
const identifierSchema = createTextSchema(MAX_IDENTIFIER_LENGTH);

export const driverDeviceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  carId: idSchema,
  /** Identifies the phone. */
  deviceId: z.string(),
  /** Identifies the device in the car, as this phone sees it. */
  bluetoothId: z.string(),
  bluetoothName: z.string(),
  lastConnectedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type DriverDevice = z.infer<typeof driverDeviceSchema>;

export const enrolDriverDeviceRequestSchema = z.object({
  carId: idSchema,
  deviceId: identifierSchema.min(1),
  bluetoothId: identifierSchema.min(1),
  bluetoothName: identifierSchema.default(''),
});
export type EnrolDriverDeviceRequest = z.infer<
  typeof enrolDriverDeviceRequestSchema
>;

export const driverConnectionRequestSchema = z.object({
  connectedAt: timestampInputSchema,
});
