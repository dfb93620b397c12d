// A fake of expo-secure-store.

export const keychain = { values: new Map(), isLocked: false };

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export async function getItemAsync(key) {
  if (keychain.isLocked) throw new Error('User interaction is not allowed');
  return keychain.values.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}"`);
  keychain.values.set(key, value);
}

export async function deleteItemAsync(key) {
  keychain.values.delete(key);
}
