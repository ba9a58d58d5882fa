export const buildRunPath = (externalId) => `/staff/runs/${encodeURIComponent(externalId)}`;
export const buildParticipantPath = (externalId) => `/staff/participants/${encodeURIComponent(externalId)}`;
export const buildDocumentPath = (externalId) => `/staff/documents/${encodeURIComponent(externalId)}/file`;
export const buildUploadPath = (id) => `/staff/uploads/${id}`;

/** Returns the query string of those `parameters` that have a value. */
export function buildQueryString(parameters) {
  return `?${new URLSearchParams(Object.entries(parameters).filter(([, value]) => value))}`;
}

/** Returns the page that shows a record: that of its participant, else that of its run, if it has one. */
export function buildOwnerPath({ participantId, runId }) {
  return participantId ? buildParticipantPath(participantId) : runId && buildRunPath(runId);
}
