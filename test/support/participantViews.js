/** Resolves with the `[title, body]` of each message in the participant's inbox, latest first. */
export async function listMessageTexts({ api }) {
  return (await api.get('/messages').expect(200)).body.items.map(({ title, body }) => [title, body]);
}

/** Resolves with the content of each document that the participant can download. */
export async function listDocumentTexts({ api }) {
  const { items } = (await api.get('/documents').expect(200)).body;
  return Promise.all(
    items.map(async ({ id }) => String((await api.get(`/documents/${id}/file`).responseType('blob')).body)),
  );
}
