export function registerAccountCommands() {}
