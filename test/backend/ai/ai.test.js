// Loading the backend costs more than running a suite, so these share one process.
// Each has its own database, and also runs alone with `node --test <file>`.
import './arguments.suite.js';
import './autoMotion.suite.js';
import './modelProtocol.suite.js';
import './quota.suite.js';
