import type {EventSummary} from '@hitoase/contract/events';

export const standingTones = {
  cancelled: 'error',
  hidden: 'error',
  removed: 'error',
  finished: 'soft',
  joined: 'accent-text',
  waitlisted: 'warning',
} as const;

/** What became of an event, or else of the viewer's entry in it. */
export const standingOf = ({
  status,
  myEntry,
}: EventSummary): keyof typeof standingTones | undefined =>
  status === 'open' || status === 'full' ? myEntry?.status : status;
