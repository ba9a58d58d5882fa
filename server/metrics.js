import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { FAILURE_OUTCOMES, findLastImportAttempt } from './queries/importHistory.js';
import { getOutboxStatus, listUndeliverableAddresses } from './queries/outboxStatus.js';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

const GAUGE_DEFINITIONS = {
  database_connections: { help: 'Connections of this process', labelNames: ['pool', 'state'] },
  database_connections_max: { help: 'Size limit of the pool', labelNames: ['pool'] },
  database_waiting_requests: { help: 'Operations that wait for a connection', labelNames: ['pool'] },
  sockets: { help: 'Open WebSockets of this process' },
  outbox_emails: { help: 'E-mails that are due, stuck or expired', labelNames: ['state'] },
  outbox_oldest_age_seconds: { help: 'Time since the oldest unsent e-mail became due' },
  undeliverable_addresses: { help: 'Addresses that the SMTP server has rejected for good' },
  last_import_age_seconds: { help: 'Time since the last applied import', labelNames: ['kind'] },
  last_import_failed: { help: '1 if the last import was not applied', labelNames: ['kind'] },
};

/** Creates the Prometheus metrics of a process that has the connection `pools`. `database` serves the shared figures. */
export function createMetrics({ database, pools, countSockets }) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'courseday_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  const gauges = Object.fromEntries(
    Object.entries(GAUGE_DEFINITIONS).map(([name, definition]) => [
      name,
      new Gauge({ name: `courseday_${name}`, ...definition, registers: [registry] }),
    ]),
  );

  function updateProcessGauges() {
    gauges.sockets.set(countSockets());
    for (const { options, totalCount, idleCount, waitingCount } of pools) {
      const pool = options.application_name.replace('courseday ', '');
      gauges.database_connections.set({ pool, state: 'used' }, totalCount - idleCount);
      gauges.database_connections.set({ pool, state: 'idle' }, idleCount);
      gauges.database_connections_max.set({ pool }, options.max);
      gauges.database_waiting_requests.set({ pool }, waitingCount);
    }
  }

  async function updateOutboxGauges() {
    const { backlogCount, stuckCount, expiredCount, oldestAgeSeconds } = await getOutboxStatus(database);
    gauges.outbox_emails.set({ state: 'due' }, backlogCount);
    gauges.outbox_emails.set({ state: 'stuck' }, stuckCount);
    gauges.outbox_emails.set({ state: 'expired' }, expiredCount);
    gauges.outbox_oldest_age_seconds.set(oldestAgeSeconds);
    gauges.undeliverable_addresses.set((await listUndeliverableAddresses(database)).length);
  }

  async function updateImportGauges(kind) {
    const isSnapshot = kind === 'snapshot';
    const lastAttempt = await findLastImportAttempt(database, { isSnapshot });
    const lastApplied = await findLastImportAttempt(database, { isSnapshot, isApplied: true });
    if (lastAttempt) {
      gauges.last_import_failed.set({ kind }, Number(FAILURE_OUTCOMES.includes(lastAttempt.outcome)));
    }
    if (lastApplied) {
      gauges.last_import_age_seconds.set({ kind }, (Date.now() - lastApplied.finishedAt) / 1000);
    }
  }

  return {
    contentType: registry.contentType,
    /** `route` is a route's pattern. Requests without one share a series, so that clients cannot add any. */
    observeRequest({ method, route, status }, durationMs) {
      const labels = route ? { method, route, status } : { method: 'other', route: 'other', status };
      requestDuration.observe(labels, durationMs / 1000);
    },
    async renderText() {
      updateProcessGauges();
      await updateOutboxGauges();
      for (const kind of ['any', 'snapshot']) await updateImportGauges(kind);
      return registry.metrics();
    },
  };
}
