import { startPrimaryProcess } from './processes/primaryProcess.js';
import { runProcess } from './processes/runProcess.js';

await runProcess(startPrimaryProcess);
