import { randomUUID } from 'node:crypto';
import { createRuntime } from '../../src/store/runtime';

/** A phone's storage and keychain in memory, which outlast each start of the app on it. */
export function memoryDevice(overrides = {}) {
  const disk = new Map();
  const device = {
    disk,
    token: null,
    /** Starts the app. Whatever ran before is dead, and can no longer write. */
    async start() {
      const isAlive = () => device.app === app;
      const app = createRuntime({
        storage: {
          getAllKeys: async () => [...disk.keys()],
          async multiGet(keys) {
            await device.beforeRead?.();
            return keys.map((key) => [key, disk.get(key) ?? null]);
          },
          async multiSet(entries) {
            await device.beforeWrite?.(entries);
            if (isAlive()) entries.forEach(([key, value]) => disk.set(key, value));
          },
          multiRemove: async (keys) => isAlive() && keys.forEach((key) => disk.delete(key)),
        },
        vault: {
          read: async () => device.token,
          write: async (value) => (device.token = value),
          clear: async () => (device.token = null),
        },
        files: { clearExports: async () => (device.exportedFile = null) },
        newId: randomUUID,
        now: Date.now,
        ...overrides,
      });
      device.app = app;
      await app.persistence.load();
      return app;
    },
    async restart() {
      await device.app.persistence.flush();
      return device.start();
    },
    get state() {
      return device.app.store.getState();
    },
    get status() {
      return device.app.persistence.status.getState();
    },
  };
  return device;
}
