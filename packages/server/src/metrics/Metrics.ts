// One process's Prometheus metrics. Every label has a fixed set of values, so
// none holds an id, an address or other personal data.
import { Counter, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 5, 15, 60];

export class Metrics {
  readonly registry = new Registry();

  readonly httpRequestDuration = this.createHistogram(
    'fobless_http_request_duration_seconds',
    'HTTP requests, by route pattern',
    ['method', 'route', 'status']
  );

  readonly unitConnections = this.createGauge(
    'fobless_unit_connections',
    'Units connected to this process'
  );

  readonly committedRecords = new Counter({
    name: 'fobless_records_committed_total',
    help: 'Records committed, repeats included',
    registers: [this.registry],
  });

  readonly recordBatchDuration = this.createHistogram(
    'fobless_record_batch_duration_seconds',
    'Group commits of records',
    ['result']
  );

  readonly commandDuration = this.createHistogram(
    'fobless_command_duration_seconds',
    'Commands of all processes, from request to final state',
    ['state']
  );

  readonly jobDuration = this.createHistogram(
    'fobless_job_duration_seconds',
    'Runs of background jobs',
    ['name', 'result']
  );

  readonly queueLength = this.createGauge(
    'fobless_queue_length',
    'Rows of all processes that wait for a job or a unit',
    ['queue']
  );

  readonly poolClients = this.createGauge(
    'fobless_database_pool_clients',
    'Busy and idle database connections, and callers waiting for one',
    ['state']
  );

  private createGauge<Label extends string>(
    name: string,
    help: string,
    labelNames: Label[] = []
  ): Gauge<Label> {
    return new Gauge({ name, help, labelNames, registers: [this.registry] });
  }

  private createHistogram<Label extends string>(
    name: string,
    help: string,
    labelNames: Label[]
  ): Histogram<Label> {
    return new Histogram({
      name,
      help,
      labelNames,
      buckets: DURATION_BUCKETS_SECONDS,
      registers: [this.registry],
    });
  }
}
