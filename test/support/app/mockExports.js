/**
 * Returns the exports of `actualModule` with each of `functionNames` replaced by a jest.fn. A name that the
 * installed library does not export is an error, so a mock cannot outlive the API that it stands for.
 */
export function mockExports(actualModule, functionNames) {
  const missingNames = functionNames.filter((name) => !(name in actualModule));
  if (missingNames.length > 0) throw new Error(`the library does not export ${missingNames.join(', ')}`);
  return { ...actualModule, ...Object.fromEntries(functionNames.map((name) => [name, jest.fn()])) };
}
