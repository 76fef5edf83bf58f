/** Calls `listener` when another tab writes `key`. Returns a function that unsubscribes. */
export function subscribeToExternalWrites(key, listener) {
  function handleStorageEvent(event) {
    if (event.key === key) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
