import { z } from 'zod';
import { IDENTIFIER } from '../../import/cells/columnTypes.js';
import { withdrawRecord } from '../../services/withdrawals.js';

/**
 * Defines the route that withdraws a record of `typeName`. `findRecord(externalId)` returns it with its `runId` and
 * `participantId`.
 */
export function defineWithdrawalRoute({ path, typeName, findRecord, formatSummary }) {
  return {
    method: 'post',
    path,
    body: z.object({ id: IDENTIFIER.schema, returnPath: z.string().startsWith('/staff/').catch('/staff') }),
    async handle({ body: { id, returnPath }, submitAction }) {
      const record = await findRecord(id);
      const { runId, participantId } = record ?? {};
      const action = { returnPath, runId, participantId, formatSummary: () => formatSummary(record) };
      // A record that is already gone needs no change and no error.
      await submitAction(
        action,
        (recordingDependencies) => record && withdrawRecord(recordingDependencies, typeName, id),
      );
    },
  };
}
