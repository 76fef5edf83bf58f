import { readDueTab } from '../services/tabs/readDueTab.js';
import { READ_JOB_NAME } from '../services/tabs/readQueue.js';

// The schedule starts retries and periodic reads, and resumes a read whose process was killed.
export const TAB_JOBS = [{ name: READ_JOB_NAME, run: readDueTab, schedule: '* * * * *' }];
