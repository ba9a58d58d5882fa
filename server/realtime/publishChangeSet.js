import { listIdsWithChangedField } from '../import/changeSet.js';
import { publishSyncRequired } from '../queries/events.js';
import { listLinkingMessages, listRunIdsOfForms } from '../queries/syncScopes.js';

/** Yields the stored fields before and after each of `changes`. */
function* iterateStates(changes) {
  for (const { before, after } of changes) {
    if (before) yield before;
    if (after) yield after;
  }
}

const omitCreations = (changes) => changes.filter(({ action }) => action !== 'create');
const listExistingIds = (changes) => omitCreations(changes).map(({ id }) => id);

/** Sends `sync.required`, when `transaction` commits, to the apps whose data an import's `changeSet` changes. */
export async function publishChangeSet(transaction, changeSet) {
  const { venues, courses, runs, sessions, enrolments, documents, messages, questions, evaluations } =
    changeSet;
  const scope = {
    includesEveryone: false,
    participantIds: new Set(),
    runIds: new Set(listExistingIds(runs)),
    courseIds: new Set(listExistingIds(courses)),
    venueIds: listExistingIds(venues),
  };

  function addViewers({ participantId, runId, courseId }) {
    if (participantId) scope.participantIds.add(participantId);
    else if (runId) scope.runIds.add(runId);
    else if (courseId) scope.courseIds.add(courseId);
    else scope.includesEveryone = true;
  }

  for (const changes of [sessions, enrolments, documents, evaluations]) {
    for (const state of iterateStates(changes)) addViewers(state);
  }
  // A new message has an event of its own.
  for (const { audience, participantId, runId } of iterateStates(omitCreations(messages))) {
    addViewers(audience === 'run' ? { runId } : { participantId });
  }

  const formIds = [...iterateStates(questions)].map(({ formId }) => formId);
  if (formIds.length > 0) {
    (await listRunIdsOfForms(transaction, formIds)).forEach((runId) => addViewers({ runId }));
  }

  const runIds = listIdsWithChangedField(runs, 'courseId');
  const courseIds = listIdsWithChangedField(courses, 'bookable');
  if (runIds.length + courseIds.length > 0) {
    (await listLinkingMessages(transaction, { runIds, courseIds })).forEach(addViewers);
  }

  await publishSyncRequired(transaction, scope);
}
