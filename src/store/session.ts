import type {Tokens} from '@hitoase/contract/accounts';
import {create} from 'zustand';

export interface Session extends Tokens {
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** The server's words, if it ended the last session. */
  endedBecause?: string;
}

export const useSession = create<SessionState>(() => ({session: null}));

export const useMyId = (): string | undefined =>
  useSession(({session}) => session?.userId);
