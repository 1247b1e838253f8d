import {isGoingAhead, type EventSummary} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsPast} from '../../store/clock';
import {useMyId} from '../../store/session';
import {Tag} from '../Tag';
import {statusTagOf, statusTones} from './statusTag';

/** The one thing most worth knowing about an event, if there is one. */
export function EventStatusTag({event}: {event: EventSummary}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event.statusTags'});
  const hosting = useMyId() === event.hostId;
  const started = useIsPast(event.startsAt);
  const closed = useIsPast(event.entriesCloseAt);
  const tag = statusTagOf(event);
  if (hosting && isGoingAhead(event)) {
    return <Tag label={t('hosting')} tone="accent-text" />;
  }
  if (tag) {
    return <Tag label={t(tag)} tone={statusTones[tag]} />;
  }
  if (event.isDrawn && started) {
    return <Tag label={t('running')} tone="success" />;
  }
  if (event.isDrawn || closed) {
    return <Tag label={t('drawn')} tone="soft" />;
  }
  return (
    event.status === 'full' &&
    !started &&
    !event.isTournament && <Tag label={t('full')} tone="info" />
  );
}
