// A native app ships its files and is updated by its store.
export function registerServiceWorker() {}

export function blockUpdateReload() {
  return () => {};
}
