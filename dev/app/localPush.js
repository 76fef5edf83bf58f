import { createPush } from '../../services/push';
import { presentDigest } from '../../services/push/digestDelivery';
import { readRegistration } from '../../services/push/registration';

/**
 * The real push, plus `raiseTestNotification`, which announces the library's recent motions as if
 * they had just arrived. `onRegistrationChange(isRegistered)` lets the dev entry point offer it.
 */
export function createLocalPush(api, onRegistrationChange) {
  const push = createPush(api);

  async function register(formats) {
    await push.register(formats);
    onRegistrationChange(true);
  }

  async function unregister() {
    await push.unregister();
    onRegistrationChange(false);
  }

  async function raiseTestNotification() {
    const { formats } = await readRegistration();
    const query = { after: 0, format: formats };
    await presentDigest(await api.request('GET', '/new-motions/digest', { query }));
  }

  return { ...push, register, unregister, raiseTestNotification };
}
