export async function startLibraryWatcher() {
  return { getCatalogue: () => null, refresh: async () => {}, stop: async () => {} };
}
