import { TAB_ROUTES } from '../components/navigation/routes';

const UPDATE_CHECK_INTERVAL_MS = 60 * 60 * 1000;
const INTERACTION_EVENTS = ['pointerdown', 'keydown', 'wheel'];

let blockCount = 0;

/** Keeps a new release from reloading the page until the returned function is called. */
export function blockUpdateReload() {
  blockCount += 1;
  return () => {
    blockCount -= 1;
  };
}

// A pushed screen, a dialog or typed text is state that a reload would lose.
function hasWorkInProgress() {
  const isOnTab = TAB_ROUTES.some(({ path }) => location.pathname === `/${path}`);
  const hasDialog = document.querySelector('[aria-modal="true"]') !== null;
  const textFields = document.querySelectorAll('textarea, input:not([type="checkbox"])');
  return blockCount > 0 || !isOnTab || hasDialog || [...textFields].some(({ value }) => value);
}

/** Reloads into a new release before the user's first interaction, or while the page is hidden. */
function reloadOnUpdate() {
  let hasController = Boolean(navigator.serviceWorker.controller);
  let isUpdateReady = false;
  let hasInteracted = false;

  function reloadIfIdle() {
    const isInUse = hasInteracted && document.visibilityState === 'visible';
    if (isUpdateReady && !isInUse && !hasWorkInProgress()) location.reload();
  }

  for (const eventName of INTERACTION_EVENTS) {
    window.addEventListener(eventName, () => (hasInteracted = true), { capture: true, once: true });
  }
  document.addEventListener('visibilitychange', reloadIfIdle);
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    // The first controller holds the release that is already running.
    isUpdateReady = hasController;
    hasController = true;
    reloadIfIdle();
  });
}

async function checkForUpdate() {
  try {
    const registration = await navigator.serviceWorker.register('/service-worker.js');
    await registration.update();
  } catch (error) {
    // Expected while offline. The next check tries again.
    console.debug('Service worker update check failed', error);
  }
}

export function registerServiceWorker() {
  // The dev server builds no worker, and browsers offer the API only on HTTPS and localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  reloadOnUpdate();
  window.addEventListener('load', checkForUpdate);
  window.addEventListener('online', checkForUpdate);
  document.addEventListener('visibilitychange', checkForUpdate);
  setInterval(checkForUpdate, UPDATE_CHECK_INTERVAL_MS);
}
