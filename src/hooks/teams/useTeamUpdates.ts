export function useTeamUpdates(): void {}
