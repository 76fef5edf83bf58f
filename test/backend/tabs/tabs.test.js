// One process runs every suite, because loading and warming up the backend takes longer than most.
import './guardedHttp.suite.js';
import './reader.suite.js';
import './importTab.suite.js';
import './submissions.suite.js';
import './siteFaults.suite.js';
import './moderation.suite.js';
import './periodicReads.suite.js';
import './recordedSites.suite.js';
