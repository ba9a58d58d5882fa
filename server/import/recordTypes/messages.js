import { enqueueJobs } from '../../queries/jobs.js';
import {
  createEnumerationType,
  IDENTIFIER,
  MESSAGE_BODY,
  NAME,
  START_INSTANT,
} from '../cells/columnTypes.js';
import { defineRecordType, DELETED_COLUMN, reparseStoredText } from './defineRecordType.js';
import { participants } from './participants.js';
import { runs } from './runs.js';
import { createWithdrawalGuard } from './withdrawals.js';

function validateRecipient({ record, stored }) {
  const { audience, participantId, runId } = record;
  if ((audience === 'participant') !== Boolean(participantId)) {
    const rule = participantId ? 'is not allowed' : 'is required';
    return { column: 'participantId', message: `${rule} when audience is ${audience}` };
  }
  if (audience === 'run' && !runId) return { column: 'runId', message: 'is required when audience is run' };

  const recipientColumns = ['audience', audience === 'run' ? 'runId' : 'participantId'];
  const column = stored?.deliveredAt && recipientColumns.find((name) => record[name] !== stored[name]);
  return (
    column && {
      column,
      message: 'cannot replace the stored value, because the message has been sent. Give it a new id',
    }
  );
}

function validateSentAt({ record, stored }, { now }) {
  const isPostponed = stored?.deliveredAt && record.sentAt > stored.sentAt && record.sentAt > now;
  return isPostponed && { column: 'sentAt', message: 'is in the future, but the message has been sent' };
}

function hasNewText({ record, stored }, field, type) {
  return record[field] !== stored[field] && record[field] !== reparseStoredText(type, stored[field]);
}

export const messages = defineRecordType({
  name: 'messages',
  table: 'message',
  columns: {
    id: { type: IDENTIFIER },
    audience: { type: createEnumerationType(['participant', 'run', 'all', 'marketing']) },
    participantId: { type: IDENTIFIER, references: participants, isOptional: true },
    runId: { type: IDENTIFIER, references: runs, isOptional: true },
    title: { type: NAME },
    body: { type: MESSAGE_BODY },
    sentAt: { type: START_INSTANT, isOptional: true, defaultValue: ({ now }) => now },
    deleted: DELETED_COLUMN,
  },
  derivedFields: ['deliveredAt', 'editedAt'],
  requiresEveryRow: true,
  completeRecord(group, { now }) {
    const isEdited =
      group.stored?.deliveredAt &&
      (hasNewText(group, 'title', NAME) || hasNewText(group, 'body', MESSAGE_BODY));
    if (isEdited) group.record.editedAt = now;
  },
  validateRecord: (group, context) => validateRecipient(group) ?? validateSentAt(group, context),
  reviewChanges: createWithdrawalGuard(['audience', 'runId', 'participantId', 'title', 'body']),
  async afterWrite(changes, { transaction, now }) {
    const scheduledRecords = changes.map(({ record }) => record).filter(({ sentAt }) => sentAt > now);
    for (const runAt of new Set(scheduledRecords.map(({ sentAt }) => sentAt.toISOString()))) {
      await enqueueJobs(transaction, 'deliverScheduledMessages', [{}], { runAt });
    }
  },
});
