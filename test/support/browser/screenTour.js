import { loadSampleData } from '../../../dev/sampleData/loadSampleData.js';

const TITLE_COLUMNS = {
  course: 'title',
  course_session: 'title',
  document: 'name',
  message: 'title',
  participant: 'full_name',
  venue: 'name',
};

async function pressTourControl(app, control) {
  const cancelButton = await app
    .getControl('Cancel')
    .elementHandles()
    .then(([handle]) => handle);
  await app.pressControl(...[control].flat());
  // A dialog that has faded out restores the focus, which can scroll the next control away mid-click.
  if (cancelButton) await app.page.waitForFunction((element) => !element.isConnected, cancelButton);
}

/**
 * Loads the sample data and calls `inspectScreen(name)` on each screen of `steps`, an element of TOURS.
 * `titleSuffix` lengthens each title.
 */
export async function runScreenTour({ app, server, steps, titleSuffix = '' }, inspectScreen) {
  await loadSampleData(server.dependencies);
  for (const [table, column] of Object.entries(TITLE_COLUMNS)) {
    await server.database.query(`UPDATE ${table} SET ${column} = ${column} || $1`, [titleSuffix]);
  }
  await server.runPeriodicTask('refreshDerivedTables');
  await app.setPhoneState({ notificationPermission: 'denied' });

  for (const [screenName, ...actions] of steps) {
    for (const action of actions) {
      await (typeof action === 'function' ? action({ app, server }) : pressTourControl(app, action));
    }
    if (!screenName.endsWith('loading')) {
      await app.getControl('Loading', 'progressbar').waitFor({ state: 'hidden' });
    }
    await inspectScreen(screenName);
  }
}
