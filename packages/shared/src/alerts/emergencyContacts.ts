import { z } from 'zod';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  localeSchema,
  reportAs,
  timestampSchema,
} from '../common';
import { deliveryFailureSchema } from './deliveries';

/** Bounds the messages that one crash sends. */
export const MAX_EMERGENCY_CONTACT_COUNT = 10;
const MAX_LABEL_LENGTH = 60;
const MAX_TYPED_PHONE_LENGTH = 40;

export const emergencyContactSchema = z.object({
  id: idSchema,
  carId: idSchema,
  label: z.string(),
  /** In E.164 form, such as `+420601123456`. */
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** The language of the messages to this contact. */
  locale: localeSchema,
  createdAt: timestampSchema,
});
export type EmergencyContact = z.infer<typeof emergencyContactSchema>;

/** Reads blank text as null, and checks any other text with `textSchema`. */
function createNullableTextSchema(
  textSchema: z.ZodType<string, string>
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .trim()
    .nullable()
    .transform(text => (text === '' ? null : text))
    .pipe(textSchema.nullable());
}

const contactFieldsSchema = z.object({
  label: createTextSchema(MAX_LABEL_LENGTH).min(1),
  /** As typed. The server converts it to E.164, or reports `invalidPhone`. */
  phone: createNullableTextSchema(
    createTextSchema(MAX_TYPED_PHONE_LENGTH)
  ).optional(),
  /** The ISO 3166 country of a `phone` that has no country code. */
  region: z.string().toUpperCase().length(2).optional(),
  email: createNullableTextSchema(emailSchema).optional(),
  /** The default is the owner's language. */
  locale: localeSchema.optional(),
});

export const createEmergencyContactRequestSchema = contactFieldsSchema.refine(
  ({ phone, email }) => Boolean(phone ?? email),
  { path: ['email'], ...reportAs('phoneOrEmailRequired') }
);
export type CreateEmergencyContactRequest = z.infer<
  typeof createEmergencyContactRequestSchema
>;

/** The stricter rule of a server that cannot send SMS. */
export const emailContactRequestSchema = contactFieldsSchema.refine(
  ({ email }) => Boolean(email),
  { path: ['email'], ...reportAs('smsUnavailable') }
);

export const updateEmergencyContactRequestSchema =
  contactFieldsSchema.partial();
export type UpdateEmergencyContactRequest = z.infer<
  typeof updateEmergencyContactRequestSchema
>;

/** The outcome of a test message, for each address of the contact. */
export const testMessageResultSchema = z.object({
  attempts: z.array(
    z.object({
      channel: z.enum(['mail', 'sms']),
      address: z.string(),
      /** Null if the message was sent. */
      failure: deliveryFailureSchema.nullable(),
    })
  ),
});
export type TestMessageResult = z.infer<typeof testMessageResultSchema>;
