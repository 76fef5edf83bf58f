export function registerVideoCommands() {}
