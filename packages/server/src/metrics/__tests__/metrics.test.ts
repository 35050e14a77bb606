import { startDevServer } from '@fobless/dev/src/server/startDevServer';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  connectTestUnit,
  createTestCommand,
  pairTestCar,
  server,
  setUpTestServer,
} from '../../__tests__/support';
import { readMetric, scrapeMetrics } from '../../__tests__/support/metrics';

setUpTestServer(() => ({ environment: { METRICS_PORT: '0' } }));

describe('metrics', () => {
  it('are off without METRICS_PORT', async () => {
    const { metricsPort, stop } = await startDevServer({
      databaseUrl: server.context.config.DATABASE_URL,
    });
    onTestFinished(stop);

    expect(metricsPort).toBeNull();
  });

  it('are not served on the public port', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  it('count committed records', async () => {
    const connection = await connectTestUnit((await pairTestCar()).unit);
    const recordCount = await readMetric(
      server,
      'fobless_records_committed_total'
    );

    await connection.storeRecord({});

    expect(await readMetric(server, 'fobless_records_committed_total')).toBe(
      recordCount + 1
    );
  });

  it('count finished commands by state', async () => {
    const { owner, unit, car } = await pairTestCar();
    const connection = await connectTestUnit(unit);

    await createTestCommand(owner, car, 'lock');
    await connection.completeNextCommand();

    await expect
      .poll(() =>
        readMetric(
          server,
          'fobless_command_duration_seconds_count{state="done"}'
        )
      )
      .toBe(1);
  });

  it('show the length of the delivery queue', async () => {
    await expect
      .poll(() => scrapeMetrics(server))
      .toContain('fobless_queue_length{queue="deliveries"} 0');
  });

  it("name a request's route and nothing from its path", async () => {
    const { owner, car } = await pairTestCar();

    await owner.api.get(`/cars/${car.id}`);
    await owner.api.get(`/unknown/${car.id}`);

    const text = await scrapeMetrics(server);
    expect(text).toContain('{method="GET",route="/cars/:id",status="200"} 1');
    expect(text).not.toContain(car.id);
  });
});
