export async function insertForms(database, formIds) {
  await database.query('INSERT INTO evaluation_form SELECT unnest($1::text[]) ON CONFLICT DO NOTHING', [
    formIds,
  ]);
}

export function listFormQuestions(database, formIds) {
  return database.queryRows(
    `SELECT id, form_id AS "formId", external_id AS "externalId", sort_order AS "sortOrder"
     FROM question WHERE form_id = ANY($1) AND sort_order IS NOT NULL`,
    [formIds],
  );
}

/** Returns the ids of those of `questions` that have an answer, even if they have been deleted. */
export async function listAnsweredQuestionIds(database, questions) {
  const rows = await database.queryRows(
    `SELECT id FROM json_to_recordset($1) AS question(id uuid, "formId" text, "externalId" text)
     WHERE EXISTS (
       SELECT FROM evaluation JOIN evaluation_response ON evaluation_id = evaluation.id
       WHERE form_id = "formId" AND answers ? "externalId"
     )`,
    [JSON.stringify(questions)],
  );
  return rows.map((row) => row.id);
}
