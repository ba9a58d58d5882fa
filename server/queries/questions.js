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

export async function listAnsweredQuestionIds(database, questionIds) {
  const rows = await database.queryRows(
    `SELECT id FROM question
     WHERE id = ANY($1) AND EXISTS (
       SELECT FROM evaluation JOIN evaluation_response ON evaluation_id = evaluation.id
       WHERE evaluation.form_id = question.form_id AND answers ? question.external_id
     )`,
    [questionIds],
  );
  return rows.map((row) => row.id);
}
