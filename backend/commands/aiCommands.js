export function registerAiCommands() {}
