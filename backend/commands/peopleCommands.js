export function registerPeopleCommands() {}
