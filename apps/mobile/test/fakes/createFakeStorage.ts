export function createFakeStorage() {
  const storage = {
    values: new Map<string, string>(),
    failsToRead: false,
    failsToWrite: false,
    async getItem(key: string) {
      if (storage.failsToRead) throw new Error(`getItem failed for key ${key}`);
      return storage.values.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      if (storage.failsToWrite) throw new Error(`setItem failed for key ${key}`);
      storage.values.set(key, value);
    },
  };
  return storage;
}
