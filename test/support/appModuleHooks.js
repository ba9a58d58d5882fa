// Module resolution hooks with which Node loads the app's services as Metro does: `@/` and no extension.
const ROOT_URL = new URL('../../', import.meta.url).href;

export function resolve(specifier, context, nextResolve) {
  const path = specifier.replace(/^@\//, ROOT_URL);
  const isAppModule =
    (path !== specifier || path.startsWith('.')) && !context.parentURL.includes('/node_modules/');
  return nextResolve(isAppModule && !/\.\w+$/.test(path) ? `${path}.js` : path, context);
}
