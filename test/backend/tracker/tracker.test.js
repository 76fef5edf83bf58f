// The suites share one process and server, because starting those takes longer than most suites.
import './search.suite.js';
import './statistics.suite.js';
import './identity.suite.js';
import './privacy.suite.js';
