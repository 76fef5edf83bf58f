import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import useListsSignOut from '../saved/useListsSignOut';

/** Returns a function that deletes the account on the server, then its data on this device. */
export default function useDeleteAccount() {
  const { api } = useServices();
  const { endSession } = useSession();
  const { removeAccountLists } = useListsSignOut();

  return async function deleteAccount(password) {
    await api.request('DELETE', '/me', { body: { password } });
    await removeAccountLists();
    await endSession();
  };
}
