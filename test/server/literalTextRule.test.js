import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId === 'no-restricted-syntax' });

async function listRuleIds(expression, filePath = 'components/Example.jsx') {
  const [{ messages }] = await eslint.lintText(`export const example = ${expression};`, { filePath });
  return [...new Set(messages.map(({ ruleId }) => ruleId))];
}

for (const expression of [
  '<AppText>hello</AppText>',
  "<AppText>{isDone ? 'done' : name}</AppText>",
  '<Button label="Save" />',
  '<Button label="OK" />',
  '<Card aria-label={`${count} unread`} />',
  "<ListRow details={[isNew && 'new']} />",
  "{ label: 'retry' }",
  "describe('This could not be loaded.')",
  '`Contact ${name}`',
]) {
  test(`lint rejects ${expression} in a screen and in a component`, async () => {
    assert.deepEqual(await listRuleIds(expression), ['no-restricted-syntax']);
    assert.deepEqual(await listRuleIds(expression, 'app/example.jsx'), ['no-restricted-syntax']);
  });
}

for (const expression of [
  `<Button icon="mail-outline" label={t('common.retry')} onPress={() => navigate('Course')} />`,
  '<AppText>{size} · {day}</AppText>',
]) {
  test(`lint accepts ${expression}`, async () => assert.deepEqual(await listRuleIds(expression), []));
}
