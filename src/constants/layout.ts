export const GUTTER = 20;

/** What a tab's content leaves free at the bottom, above the safe area. */
export const DOCK_CLEARANCE = 100;

export const MOTION_MS = 250;
