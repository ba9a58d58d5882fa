import { createPageContext } from '../i18n.js';
import { renderHomePage } from '../templates/homePage.js';

// The error handler then answers with a page too.
function markPageRequest(request, response, next) {
  response.locals.isPage = true;
  next();
}

/** Completes the definition of a public route that answers with a page. */
export function definePageRoute(route) {
  return {
    method: 'get',
    access: 'public',
    middleware: [markPageRequest],
    responses: { 200: 'text/html' },
    ...route,
  };
}

export function createHomeRoutes({ config }) {
  return [
    definePageRoute({
      path: '/',
      summary: 'Show the page that leads to the app',
      handle: ({ request }, response) => response.send(renderHomePage(createPageContext(config, request))),
    }),
  ];
}
