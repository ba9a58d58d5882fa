import { DAY_MS } from '../../../utils/domain/durations.js';
import { listStaffActions } from '../../queries/staffActions.js';
import { listRecordDescriptions, listRunSummaries } from '../../queries/staffRuns.js';
import { listPendingUploads } from '../../queries/stagedUploads.js';
import { getProviderStatus } from '../../services/providerStatus.js';
import { renderActivityPage } from '../../templates/staff/listPages.js';
import { renderOverviewPage } from '../../templates/staff/overviewPage.js';
import { listQuerySchema, loadListPage } from './schemas.js';

const MIN_RUN_COUNT = 5;
const MAX_RUN_COUNT = 50;
const NEARBY_PERIOD_MS = 7 * DAY_MS;

export function createOverviewRoutes({ database }) {
  /** Lists the runs of `period` within NEARBY_PERIOD_MS of now, and at least MIN_RUN_COUNT. */
  async function listNearbyRuns(period) {
    const runs = await listRunSummaries(database, { period, limit: MAX_RUN_COUNT });
    return runs.filter(
      ({ nextStartsAt, endsAt }, index) =>
        index < MIN_RUN_COUNT ||
        (nextStartsAt ? nextStartsAt - Date.now() : Date.now() - endsAt) < NEARBY_PERIOD_MS,
    );
  }

  return [
    {
      method: 'get',
      path: '/staff',
      async handle({ viewer }, response) {
        const status = await getProviderStatus(database);
        const unreachedIds = status.unreachedRecords.flatMap(({ records }) => records.map(({ id }) => id));
        const overview = {
          status: { ...status, recordDescriptions: await listRecordDescriptions(database, unreachedIds) },
          upcomingRuns: await listNearbyRuns('upcoming'),
          endedRuns: await listNearbyRuns('ended'),
          uploads: await listPendingUploads(database, viewer.email),
        };
        response.send(renderOverviewPage(viewer, overview));
      },
    },
    {
      method: 'get',
      path: '/staff/activity',
      query: listQuerySchema,
      async handle({ viewer, query }, response) {
        const list = await loadListPage(query.page, (range) => listStaffActions(database, range));
        response.send(renderActivityPage(viewer, list));
      },
    },
  ];
}
