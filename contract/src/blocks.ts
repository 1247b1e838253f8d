export const blockRefusals = {} as const;

export interface VisibilityChange {
  /** The person, event or image that it concerns. Without one, it may be any. */
  subjectId?: string;
}

export interface VisibilityServerEvents {
  /** What this user may see has changed: refetch. It never says why. */
  'visibility:changed': (change: VisibilityChange) => void;
}
