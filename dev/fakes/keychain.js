export function createFakeKeychain({ storage, state }) {
  function getStorageKey(name) {
    if (state.get().isKeychainLocked) {
      throw new Error(`The keychain is locked: name=${name}`);
    }
    return `secret:${name}`;
  }

  return {
    async getSecret(name) {
      return (await storage.get(getStorageKey(name))) ?? null;
    },
    async setSecret(name, value) {
      await storage.set(getStorageKey(name), value);
    },
    async removeSecret(name) {
      await storage.delete(getStorageKey(name));
    },
  };
}
