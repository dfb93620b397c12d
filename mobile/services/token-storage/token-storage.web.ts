import type { Tokens } from '@keenwell/domain/api/accounts';
import { readJson, removeKey, writeJson } from '../storage';
import type { TokenStorage } from './types';

const TOKENS_KEY = 'keenwell.tokens';

/** Browsers have no keychain. The content security policy keeps other scripts away from local storage. */
export const tokenStorage: TokenStorage = {
  readTokens: () => readJson<Tokens>(TOKENS_KEY),
  writeTokens: (tokens) => writeJson(TOKENS_KEY, tokens),
  deleteTokens: () => removeKey(TOKENS_KEY),
};
