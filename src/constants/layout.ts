export const GUTTER = 20;

/** What a tab's content leaves free at the bottom, above the safe area. */
export const DOCK_CLEARANCE = 100;

/** How far text follows the phone's text size. */
export const TEXT_SCALE_MAX = 1.6;

export const MOTION_MS = 250;
