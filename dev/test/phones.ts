import { createApi } from '@bidtayaar/app/src/api/client';
import { livePlans } from '@bidtayaar/app/src/store/state';
import { memoryDevice } from '@bidtayaar/app/test/support/device';

/** The app's real store, sync and HTTP client on a phone in memory. `onCall` stands between it and the server. */
export async function newPhone(server, services = {}) {
  const api = createApi(server.backend.url, { isConnected: async () => !phone.isOffline });
  const relayed = Object.entries(api).map(([name, call]) => [
    name,
    (...args) => phone.onCall?.(() => call(...args), name, args) ?? call(...args),
  ]);
  const phone = memoryDevice({ connect: () => Object.fromEntries(relayed), ...services });

  await phone.start();
  return Object.assign(phone, {
    sync: () => phone.app.cloud().sync.run(),
    syncStatus: () => phone.app.cloud().sync.status.getState(),
    names: () =>
      livePlans(phone.state.plans)
        .map((plan) => plan.plan.data.name)
        .sort(),
    begin: async (email) => phone.app.cloud().signIn(await server.signIn(email)),
    async signIn(email, choice = 'merge') {
      await phone.begin(email);
      const { merge, sync } = phone.app.cloud();
      merge(choice, await sync.pullFrom(0));
      await phone.sync();
    },
  });
}
