import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

const buildPreviewKey = (motionId) => ['motionPreview', motionId];

/** Returns `openMotion(motion)`. Motion detail shows that copy at once, and while offline. */
export function useOpenMotion() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    (motion) => {
      queryClient.setQueryData(buildPreviewKey(motion.id), motion);
      navigation.dispatch(StackActions.push('MotionDetail', { motionId: motion.id }));
    },
    [navigation, queryClient],
  );
}

/** Returns the copy that `openMotion` was given, or undefined when a link opened the screen. */
export function useMotionPreview(motionId) {
  return useQuery({ queryKey: buildPreviewKey(motionId), queryFn: skipToken }).data;
}
