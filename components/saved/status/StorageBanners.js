import { useState } from 'react';
import { useSavedListsContext } from '../../../context/SavedListsContext';
import useListState from '../../../hooks/saved/useListState';
import { Banner } from '../../ui';
import UnreadableDataDialog from './UnreadableDataDialog';

export default function StorageBanners() {
  const { scheduler } = useSavedListsContext();
  const { hasFailedWrite, unreadableKeys } = useListState();
  const [isReviewing, setIsReviewing] = useState(false);
  return (
    <>
      {hasFailedWrite && (
        <Banner
          tone="danger"
          message="Your latest changes aren't stored. Free some space before you close the app."
          action={{ label: 'Retry', onPress: scheduler.syncLists }}
        />
      )}
      {unreadableKeys.length > 0 && (
        <Banner
          tone="danger"
          message="Some list data on this device can't be read."
          action={{ label: 'Review', onPress: () => setIsReviewing(true) }}
        />
      )}
      {isReviewing && <UnreadableDataDialog onClose={() => setIsReviewing(false)} />}
    </>
  );
}
