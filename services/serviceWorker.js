export function registerServiceWorker() {}
