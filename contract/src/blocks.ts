export const blockRefusals = {} as const;

export interface VisibilityServerEvents {
  /** What this user may see has changed: refetch. It never says why. */
  'visibility:changed': () => void;
}
