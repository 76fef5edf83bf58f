import { useSession } from '../../context/SessionContext';

/** The prefix of every query that a settled record request can make stale. */
export default function useTrackerKey() {
  return ['account', useSession().user?.id, 'tracker'];
}
