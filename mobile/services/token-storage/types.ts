import type { Tokens } from '@keenwell/domain/api/accounts';

export interface TokenStorage {
  /** Rejects while the keychain is locked. That is not the same as having no tokens. */
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
  deleteTokens(): Promise<void>;
}
