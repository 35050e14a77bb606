// The HTTP API behind the simulator panel. The preview's server mounts it.
import { queryRows } from '@fobless/server/db/query';
import { describeError } from '@fobless/server/helpers/runMain';
import { tierSchema } from '@fobless/shared';
import type { AddOn, Tier } from '@fobless/shared';
import express from 'express';
import type { ErrorRequestHandler, Express } from 'express';
import { z } from 'zod';
import type { DevServer } from '../server/startDevServer';
import { simulatorActions } from './actions';
import type { SentMessage, SimulatorState } from './controlTypes';
import { selectSimulatedUnits } from './fleetQueries';
import type { SimulatedFleet } from './SimulatedFleet';

const MAX_LISTED_MESSAGE_COUNT = 20;

const protocolSchema = z.enum(['websocket', 'teltonika']).default('websocket');

const ADD_ONS_BY_TIER: Record<Tier, AddOn[]> = {
  basic: [],
  standard: [],
  exclusive: ['climate', 'siren'],
};

/** Returns the latest messages, newest first. A push names its user in place of its token. */
async function listRecentMessages({
  context,
  outbox,
}: DevServer): Promise<SentMessage[]> {
  const phones = await queryRows<{ address: string; email: string }>(
    context.pool,
    `SELECT address, email FROM push_registrations
     JOIN sessions ON sessions.id = session_id JOIN users ON users.id = user_id`
  );
  return outbox.messages
    .slice(-MAX_LISTED_MESSAGE_COUNT)
    .reverse()
    .map(message => ({
      ...message,
      to:
        phones.find(({ address }) => address === message.to)?.email ??
        message.to,
    }));
}

async function getSimulatorState(
  server: DevServer,
  fleet: SimulatedFleet
): Promise<SimulatorState> {
  const storedUnits = await selectSimulatedUnits(server.context.pool);
  return {
    units: storedUnits.map(
      ({ identity: { serial, activationCode, tier }, carName }) => {
        const unit = fleet.getUnit(serial);
        const activeActions = simulatorActions.filter(action =>
          action.isActive?.(unit)
        );
        return {
          serial,
          activationCode,
          tier,
          isTracker: unit.tracker !== undefined,
          carName,
          status: unit.vehicle.status,
          activeActionNames: activeActions.map(action => action.name),
        };
      }
    ),
    actions: simulatorActions.map(
      ({ name, group, label, parameters = [], isActive }) => ({
        name,
        group,
        label,
        parameters,
        isSwitch: isActive !== undefined,
      })
    ),
    messages: await listRecentMessages(server),
  };
}

const sendErrorMessage: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next
) => {
  response.status(400).type('text').send(describeError(error));
};

export function createControlApi(
  server: DevServer,
  fleet: SimulatedFleet
): Express {
  const app = express();
  app.use(express.json());

  app.get('/state', async (_request, response) => {
    response.json(await getSimulatorState(server, fleet));
  });

  app.post('/units/:tier', async (request, response) => {
    const tier = tierSchema.parse(request.params.tier);
    const protocol = protocolSchema.parse(request.query.protocol);
    const options = { tier, addOns: ADD_ONS_BY_TIER[tier] };
    const { serial } = await (protocol === 'teltonika'
      ? fleet.createTracker(options)
      : fleet.createUnit(options));
    response.type('text').send(serial);
  });

  for (const action of simulatorActions) {
    app.post(`/actions/${action.name}/:serial`, async (request, response) => {
      const unit = fleet.getUnit(request.params.serial);
      const parameters = z.record(z.string(), z.string()).parse(request.body);
      await action.run({ server, fleet, unit, parameters });
      response.sendStatus(204);
    });
  }

  app.use(sendErrorMessage);
  return app;
}
