import { z } from 'zod';
import { commandTypeSchema } from '../commands/schemas';
import { idSchema, typedCodeSchema } from '../common';

/** In ascending order: a tier has every command of the tiers before it. */
export const TIERS = ['basic', 'standard', 'exclusive'] as const;
export const tierSchema = z.enum(TIERS);
export type Tier = z.infer<typeof tierSchema>;

export const ADD_ONS = ['climate', 'siren'] as const;
export const addOnSchema = z.enum(ADD_ONS);
export type AddOn = z.infer<typeof addOnSchema>;

/** What a unit can do. It is the result of `POST /units/pair`. */
export const unitCapabilitiesSchema = z.object({
  tier: tierSchema,
  addOns: z.array(addOnSchema),
  /** Null when the unit gives no list, so that tier and add-ons decide. */
  supportedCommands: z.array(commandTypeSchema).nullable(),
});
export type UnitCapabilities = z.infer<typeof unitCapabilitiesSchema>;

export const unitSchema = unitCapabilitiesSchema.extend({
  id: idSchema,
  serial: z.string(),
  /** Empty until the unit first connects. */
  firmware: z.string(),
  online: z.boolean(),
  /** True if the protocol ensures that a command never runs after its timeout. */
  hasCommandExpiry: z.boolean(),
});
export type Unit = z.infer<typeof unitSchema>;

export const pairUnitRequestSchema = z.object({
  serial: typedCodeSchema,
  code: typedCodeSchema,
});
export type PairUnitRequest = z.infer<typeof pairUnitRequestSchema>;

/** The result of deleting a car: what is needed to pair its unit again. */
export const unitActivationSchema = z.object({
  serial: z.string(),
  activationCode: z.string(),
});
export type UnitActivation = z.infer<typeof unitActivationSchema>;
