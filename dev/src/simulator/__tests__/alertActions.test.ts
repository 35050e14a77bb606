import { describe, expect, it, onTestFinished } from 'vitest';
import {
  pairTestCar,
  server,
  setUpTestServer,
} from '@fobless/server/__tests__/support/index';
import { listTestAlerts } from '@fobless/server/__tests__/support/alerts';
import { alertActions } from '../actions/alerts';
import { SimulatedFleet } from '../SimulatedFleet';

setUpTestServer();

describe('the alert actions', () => {
  it.each(alertActions)('raise $name without a wait', async action => {
    const fleet = new SimulatedFleet(server);
    await fleet.start();
    onTestFinished(() => fleet.stop());
    const unit = await fleet.createUnit({ tier: 'basic', addOns: [] });
    const { owner } = await pairTestCar({ unit });

    await action.run({ server, fleet, unit, parameters: {} });

    await expect
      .poll(() => listTestAlerts(owner))
      .toMatchObject([{ type: action.name }]);
  });
});
