import type { Tokens } from '@keenwell/domain/api/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './types';

const TOKENS_KEY = 'keenwell.tokens';
/** The iOS keychain survives a reinstall, and a failed delete is silent. Tokens count only while this marker exists. */
const MARKER_KEY = 'hasTokens';

export const tokenStorage: TokenStorage = {
  async readTokens() {
    if ((await AsyncStorage.getItem(MARKER_KEY)) === null) return null;
    const json = await SecureStore.getItemAsync(TOKENS_KEY);
    return json === null ? null : (JSON.parse(json) as Tokens);
  },
  async writeTokens(tokens) {
    // The default accessibility would make the tokens unreadable to a background sync on a locked phone.
    await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(MARKER_KEY, 'true');
  },
  async deleteTokens() {
    await AsyncStorage.removeItem(MARKER_KEY);
    await SecureStore.deleteItemAsync(TOKENS_KEY);
  },
};
