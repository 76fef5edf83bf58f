// expo-notifications cannot schedule or present a notification on the web.
export async function readNotificationPermission() {
  return 'unsupported';
}

export const requestNotificationPermission = readNotificationPermission;
