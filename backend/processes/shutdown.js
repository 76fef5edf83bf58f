import { exitWithError } from '../errors/exitWithError.js';

/** Runs `stop` once on SIGINT or SIGTERM, then exits. npm and a terminal both deliver Ctrl-C. */
export function stopOnSignal(stop) {
  let isStopping = false;
  function handleSignal() {
    if (isStopping) return;
    isStopping = true;
    stop().then(() => process.exit(), exitWithError);
  }
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
