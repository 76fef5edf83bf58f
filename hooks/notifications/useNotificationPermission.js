import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  readNotificationPermission,
  requestNotificationPermission,
} from '../../services/notifications/permission';

const QUERY_KEY = ['notificationPermission'];

/** `permission` is undefined until it is read, and is read again on each return to the app. */
export default function useNotificationPermission() {
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readNotificationPermission,
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(channels) {
    const nextPermission = await requestNotificationPermission(channels);
    queryClient.setQueryData(QUERY_KEY, nextPermission);
    return nextPermission;
  }
  return { permission, requestPermission };
}
