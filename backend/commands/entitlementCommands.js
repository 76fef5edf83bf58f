export function registerEntitlementCommands() {}
