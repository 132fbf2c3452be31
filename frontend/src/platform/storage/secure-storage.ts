import * as SecureStore from 'expo-secure-store';

// SecureStore accepts 2,048 bytes a value, and a code point takes up to 4.
const PART_PATTERN = /[^]{1,500}/gu;
// With the default accessibility, a background relaunch on a locked iPhone cannot read the sign-in.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** SecureStore keys must match [\w.-]+, and Firebase's contain ":" and "[]". */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z\d-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

async function readPartKeys(key: string): Promise<string[]> {
  const manifest = await SecureStore.getItemAsync(encodeKey(key), OPTIONS);
  const [generation, partCount] = manifest?.split(':') ?? [];
  return Array.from(
    { length: Number(partCount ?? 0) },
    (_, index) => `${encodeKey(key)}.${index}.${generation}`,
  );
}

async function deleteItems(keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));
}

/** Stores values of any length in parts. The manifest is written last, so an interrupted write keeps the old value. */
export const secureStorage = {
  async getItem(key: string): Promise<string | null> {
    const partKeys = await readPartKeys(key);
    const parts = await Promise.all(partKeys.map((partKey) => SecureStore.getItemAsync(partKey, OPTIONS)));
    return parts.length > 0 ? parts.join('') : null;
  },

  async setItem(key: string, value: string): Promise<void> {
    const previousPartKeys = await readPartKeys(key);
    const generation = previousPartKeys[0]?.endsWith('.a') ? 'b' : 'a';
    const parts = value.match(PART_PATTERN) ?? [''];
    await Promise.all(
      parts.map((part, index) =>
        SecureStore.setItemAsync(`${encodeKey(key)}.${index}.${generation}`, part, OPTIONS),
      ),
    );
    await SecureStore.setItemAsync(encodeKey(key), `${generation}:${parts.length}`, OPTIONS);
    await deleteItems(previousPartKeys);
  },

  async removeItem(key: string): Promise<void> {
    const partKeys = await readPartKeys(key);
    await deleteItems([encodeKey(key)]);
    await deleteItems(partKeys);
  },
};
