export const AFTER_FIRST_UNLOCK = 'afterFirstUnlock';

export const keychain = (globalThis.fakeKeychain ??= { items: new Map(), isLocked: false });

function checkKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
}

export async function setItemAsync(key, value, options) {
  checkKey(key);
  if (Buffer.byteLength(value) > 2048) throw new Error(`SecureStore value for ${key} exceeds 2048 bytes.`);
  keychain.items.set(key, {
    value: Buffer.from(value).toString(),
    accessibility: options?.keychainAccessible,
  });
}

export async function getItemAsync(key) {
  checkKey(key);
  const item = keychain.items.get(key);
  if (item && keychain.isLocked && item.accessibility !== AFTER_FIRST_UNLOCK)
    throw new Error('User interaction is not allowed.');
  return item?.value ?? null;
}

export async function deleteItemAsync(key) {
  checkKey(key);
  keychain.items.delete(key);
}
