import { useState } from 'react';
import { formatCount } from '../../../domain/display.js';
import useOtherAccountLists from '../../../hooks/saved/useOtherAccountLists';
import { Banner, Button, Dialog, Typography } from '../../ui';

export default function OtherAccountLists() {
  const { lists, adoptLists, removeLists } = useOtherAccountLists();
  const [isReviewing, setIsReviewing] = useState(false);
  if (lists.length === 0) return null;

  function closeAndRun(action) {
    setIsReviewing(false);
    action();
  }
  return (
    <>
      <Banner
        icon="people-outline"
        message={`Another account left ${formatCount(lists.length, 'list')} on this device.`}
        action={{ label: 'Review', onPress: () => setIsReviewing(true) }}
      />
      {isReviewing && (
        <Dialog title="Another account's lists" onClose={() => setIsReviewing(false)}>
          <Typography color="secondary">
            They will sync when that account signs in here again. If you move or remove them, it
            loses any changes that it had not sent.
          </Typography>
          <Button variant="outline" label="Leave them" onPress={() => setIsReviewing(false)} />
          <Button
            variant="secondary"
            label="Move to my account"
            onPress={() => closeAndRun(adoptLists)}
          />
          <Button
            variant="danger"
            label="Remove from this device"
            onPress={() => closeAndRun(removeLists)}
          />
        </Dialog>
      )}
    </>
  );
}
