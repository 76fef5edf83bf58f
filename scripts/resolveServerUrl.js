const { parseArgs } = require('node:util');

// Xcode and Gradle run export:embed to bundle a release.
const PHONE_BUILD_COMMANDS = ['prebuild', 'run:ios', 'run:android', 'export:embed'];

// Expo does not tell a config which platform it is evaluated for, so the command line decides.
function isPhoneBuild([command, ...args]) {
  if (command !== 'export') return PHONE_BUILD_COMMANDS.includes(command);
  const options = { platform: { type: 'string', short: 'p', multiple: true, default: ['all'] } };
  const { values } = parseArgs({ args, options, strict: false });
  return values.platform.some((platform) => platform !== 'web');
}

/**
 * Returns `publicUrl` as a URL when it is HTTPS. Otherwise returns null, or throws when
 * `expoArguments` build a phone app, which has no other way to find its server.
 */
function resolveServerUrl(publicUrl, expoArguments) {
  const url = URL.canParse(publicUrl) ? new URL(publicUrl) : null;
  if (url?.protocol === 'https:') return url;
  if (!isPhoneBuild(expoArguments)) return null;
  throw new Error(
    `A phone build needs PUBLIC_URL to be the server's https:// address, but it is ` +
      `${publicUrl ? `"${publicUrl}"` : 'not set'}. See docs/store-builds.md.`,
  );
}

module.exports = { resolveServerUrl };
