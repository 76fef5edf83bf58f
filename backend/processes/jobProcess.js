// Jobs have their own process because graphile-worker leaves a rejection unhandled, which ends the
// process, when the database is lost during a job. Parsing a tab also blocks the event loop.
import { createDependencies, logUnconfiguredClients } from '../dependencies.js';
import { startJobRunner } from '../jobs/jobRunner.js';
import { runProcess } from './runProcess.js';

async function startJobProcess(settings, logger) {
  const dependencies = createDependencies(settings, logger);
  const jobRunner = await startJobRunner(dependencies);
  logUnconfiguredClients(dependencies);
  process.send({});

  return async function stopJobProcess() {
    await jobRunner.stop();
    await dependencies.pool.end();
  };
}

await runProcess(startJobProcess);
