import type {EventSummary} from '@hitoase/contract/events';

export const statusTones = {
  cancelled: 'error',
  hidden: 'error',
  removed: 'error',
  finished: 'soft',
  missed: 'soft',
  joined: 'accent-text',
  waitlisted: 'warning',
} as const;

/** What became of an event, or else of the viewer's entry in it. */
export function statusTagOf({
  status,
  myEntry,
}: EventSummary): keyof typeof statusTones | undefined {
  if (status === 'finished' && myEntry?.status === 'waitlisted') {
    return 'missed';
  }
  return status === 'open' || status === 'full' ? myEntry?.status : status;
}
