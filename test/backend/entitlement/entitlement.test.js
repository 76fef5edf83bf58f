// Loading the backend costs more than running a suite, so these share one process.
// Each has its own database, and also runs alone with `node --test <file>`.
import './storeAnswers.suite.js';
import './forgedReceipts.suite.js';
import './lifecycle.suite.js';
import './productionServer.suite.js';
