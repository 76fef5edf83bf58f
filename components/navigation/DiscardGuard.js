import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from '../ui';

/** While `isActive`, asks before the screen is left with what the user typed. */
export default function DiscardGuard({ isActive, message }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function leaveScreen() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }
  return (
    <DiscardDialog
      message={message}
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
