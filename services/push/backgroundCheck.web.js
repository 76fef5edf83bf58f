// A browser runs nothing for a closed page, so the web checks only on opening and on return.
export function defineBackgroundCheck() {}

export async function startBackgroundChecks() {}

export async function stopBackgroundChecks() {}
