import { startDatabaseProxy } from './databaseProxy.js';
import { startServerProcess } from './processes.js';

/** Replaces `server` by a process that reaches the same database through a proxy, until the test in `context` ends. */
export async function startProxiedProcess(context, server) {
  await server.stopServing();
  const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
  const serverProcess = await startServerProcess({ ...server.environment, DATABASE_URL: proxy.url });
  context.after(() => serverProcess.stopProcess('SIGKILL').then(proxy.stop));
  return { proxy, serverProcess };
}
