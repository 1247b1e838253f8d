// A refresh token is "<family>.<secret>". The family stays the same for a whole
// sign-in, so a stolen older token is recognised. Each pair is derived from the
// token before it, so repeating a refresh gives the same answer.
import {randomBytes} from 'node:crypto';
import {familyOf, type Tokens} from '@hitoase/contract/accounts';
import type {Vault} from '../../platform/vault';
import type {TokenHashes} from './queries';

function pair(vault: Vault, family: string, secret: Buffer): Tokens {
  const refreshToken = `${family}.${secret.toString('base64url')}`;
  const accessToken = vault
    .digest('access', refreshToken)
    .toString('base64url');
  return {accessToken, refreshToken};
}

export const firstTokens = (vault: Vault): Tokens =>
  pair(vault, randomBytes(16).toString('base64url'), randomBytes(32));

export const nextTokens = (vault: Vault, refreshToken: string): Tokens =>
  pair(vault, familyOf(refreshToken), vault.digest('successor', refreshToken));

export const hashToken = (vault: Vault, token: string): Buffer =>
  vault.digest('stored-token', token);

export const hashTokens = (vault: Vault, tokens: Tokens): TokenHashes => ({
  familyHash: hashToken(vault, familyOf(tokens.refreshToken)),
  accessHash: hashToken(vault, tokens.accessToken),
  refreshHash: hashToken(vault, tokens.refreshToken),
});
