/** Calls `listener` when another tab changes `key` in localStorage, which backs AsyncStorage. */
export function subscribeToStorageKey(key, listener) {
  function handleStorageEvent(event) {
    if (event.key === key) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
