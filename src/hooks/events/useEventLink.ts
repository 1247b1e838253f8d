import type {EventDetail} from '@hitoase/contract/events';
import {sharePath} from '@hitoase/contract/links';
import {useTranslation} from 'react-i18next';

/** What sharing an event sends. */
export function useEventLink(event: EventDetail): {
  path: string;
  message: string;
} {
  const {t} = useTranslation();
  const {title, startsAt, venueName} = event;
  return {
    path: sharePath('events', event),
    message: t('event.shared', {title, startsAt, venueName}),
  };
}
