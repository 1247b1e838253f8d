export const tournamentRefusals = {} as const;

export const tournamentNoticeKinds = [] as const;

export interface TournamentServerEvents {
  'tournament:updated': (change: {
    tournamentId: string;
    fromRevision: number;
    revision: number;
  }) => void;
}
