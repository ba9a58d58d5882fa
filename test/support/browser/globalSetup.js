import { startWebApp } from './webApp.js';

export default async function serveWebApp() {
  const { url, stop } = await startWebApp();
  process.env.WEB_APP_URL = url;
  return stop;
}
