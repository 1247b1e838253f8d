import type {EventSummary} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Tag} from '../Tag';

const tones = {
  cancelled: 'error',
  hidden: 'error',
  removed: 'error',
  finished: 'soft',
  joined: 'accent-text',
  waitlisted: 'warning',
  full: 'info',
} as const;

function standing({
  status,
  myEntry,
  isTournament,
}: EventSummary): keyof typeof tones | undefined {
  if (status !== 'open' && status !== 'full') {
    return status;
  }
  return (
    myEntry?.status ?? (status === 'full' && !isTournament ? status : undefined)
  );
}

/** The one thing most worth knowing about an event, if there is one. */
export function EventStatusTag({event}: {event: EventSummary}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event.standing'});
  const key = standing(event);
  return key && <Tag label={t(key)} tone={tones[key]} />;
}
