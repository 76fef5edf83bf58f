import { seedAccounts } from './accounts.js';
import { seedLibrary } from './library.js';
import { seedTabs } from './tabs.js';
import { seedVideos, updateSampleVideoOrigin } from './videos.js';

/** Creates the test logins, and loads the sample into a library that was never written to. */
export async function seedDatabase(dependencies, options) {
  await seedAccounts(dependencies, options);
  await updateSampleVideoOrigin(dependencies, options);

  const { rows } = await dependencies.pool.query('SELECT version FROM library_version');
  if (rows[0].version > 0) return;
  await seedLibrary(dependencies);
  await seedTabs(dependencies, options);
  await seedVideos(dependencies, options);
}
