import type {EventSummary} from '@hitoase/contract/events';
import {useTranslation} from 'react-i18next';

/** What sharing an event sends. */
export function useEventLink({id, title, startsAt, venueName}: EventSummary): {
  path: string;
  message: string;
} {
  const {t} = useTranslation();
  return {
    path: `events/${id}`,
    message: t('event.shared', {title, startsAt, venueName}),
  };
}
