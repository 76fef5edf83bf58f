export function registerLibraryCommands() {}
