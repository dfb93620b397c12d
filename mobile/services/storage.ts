import AsyncStorage from '@react-native-async-storage/async-storage';

/** Keys with this prefix are removed whenever a session ends. */
export const CACHE_PREFIX = 'cache.';

export function getCacheKey(userId: string, name: string): string {
  return `${CACHE_PREFIX}${userId}.${name}`;
}

/** These keys survive sign-out, and are removed when the account is deleted. */
export function getUserKey(userId: string, name: string): string {
  return `user.${userId}.${name}`;
}

/** These keys survive an expired session, and are removed when the user signs out. */
export function getDraftKey(userId: string, name: string): string {
  return getUserKey(userId, `draft.${name}`);
}

export async function readJson<Value>(key: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

export async function readAllJson<Value>(keyPrefix: string): Promise<Value[]> {
  const entries = await AsyncStorage.multiGet(await listKeys(keyPrefix));
  return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]));
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeKey(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function removeKeys(keyPrefix: string): Promise<void> {
  for (const key of await listKeys(keyPrefix)) await removeKey(key);
}

async function listKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}
