import type {NewNotification} from './queries';

/** Whether someone who misses this would turn up in vain, or stay home by mistake. */
export function changesPlans({kind, words}: NewNotification): boolean {
  switch (kind) {
    case 'waitlist-promoted':
    case 'entrant-removed':
    case 'event-cancelled':
    case 'event-hidden':
    case 'event-restored':
    case 'announcement':
    case 'entry-accepted':
    case 'entry-rejected':
    case 'team-withdrawn':
    case 'team-reinstated':
    case 'tournament-cancelled':
      return true;
    case 'event-changed':
      return /time|venue/.test(String(words?.context));
    case 'tournament-changed':
      return words?.moved === true;
    default:
      return false;
  }
}
