import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { blockUpdateReload } from '../services/serviceWorker';
import createRequiredContext from './createRequiredContext';
import { useServices } from './ServicesContext';

const [NewMotionsContext, useNewMotionsBanner] = createRequiredContext('NewMotions');
export { useNewMotionsBanner };

/** Opens the motions of a tapped notification, and queues other digests for the banner. */
export function NewMotionsProvider({ children }) {
  const { push } = useServices();
  const navigation = useNavigation();
  const [digests, setDigests] = useState([]);

  const openDigest = useCallback(
    ({ after, until, formats }) =>
      navigation.dispatch(
        StackActions.push('NewMotions', { after, until, formats: formats.join() }),
      ),
    [navigation],
  );

  useEffect(
    () =>
      push.onReceive(({ digest, isOpened }) =>
        isOpened ? openDigest(digest) : setDigests((queue) => [...queue, digest]),
      ),
    [push, openDigest],
  );

  const [digest] = digests;
  // A digest is announced only once, so a reload into a new release would lose it.
  useEffect(() => digest && blockUpdateReload(), [digest]);

  const value = useMemo(
    () => ({ digest, openDigest, dismissDigest: () => setDigests((queue) => queue.slice(1)) }),
    [digest, openDigest],
  );
  return <NewMotionsContext value={value}>{children}</NewMotionsContext>;
}
