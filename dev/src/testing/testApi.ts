// Controls that only screen and end-to-end tests need. BackendClient calls them.
import {
  addOnSchema,
  tierSchema,
  unitEventTypeSchema,
  unitStatusSchema,
} from '@fobless/shared';
import express from 'express';
import type { Router } from 'express';
import { z } from 'zod';
import type { DevServer } from '../server/startDevServer';
import type { SimulatedFleet } from '../simulator/SimulatedFleet';

const unitRequestSchema = z.object({
  tier: tierSchema.default('exclusive'),
  addOns: z.array(addOnSchema).default(['climate', 'siren']),
  status: unitStatusSchema.default({}),
  timing: z
    .object({ ackDelayMs: z.number(), resultDelayMs: z.number() })
    .default({ ackDelayMs: 0, resultDelayMs: 0 }),
});
export type TestUnitRequest = z.input<typeof unitRequestSchema>;

const recordRequestSchema = z.object({
  status: unitStatusSchema,
  eventType: unitEventTypeSchema.optional(),
  recordedAt: z.coerce.date().optional(),
});
export type TestRecordRequest = z.input<typeof recordRequestSchema>;

const clockRequestSchema = z.object({ offsetMs: z.number() });

export function createTestApi(
  server: DevServer,
  fleet: SimulatedFleet
): Router {
  return express
    .Router()
    .use(express.json())
    .post('/units', async (request, response) => {
      const { status, timing, ...options } = unitRequestSchema.parse(
        request.body
      );
      const { serial, activationCode } = await fleet.createUnit(
        options,
        status,
        timing
      );
      response.json({ serial, activationCode });
    })
    .post('/units/:serial/records', (request, response) => {
      const { status, ...options } = recordRequestSchema.parse(request.body);
      fleet
        .getUnit(request.params.serial)
        .vehicle.reportStatus(status, options);
      response.sendStatus(204);
    })
    .post('/clock', (request, response) => {
      const { offsetMs } = clockRequestSchema.parse(request.body);
      server.clock.setTime(new Date(Date.now() + offsetMs));
      response.sendStatus(204);
    })
    .get('/messages', (_request, response) => {
      response.json(server.outbox.messages);
    })
    .get('/mailed-code/:email', (request, response) => {
      response.json(server.outbox.getMailedCode(request.params.email));
    });
}
