import {grounds} from '@hitoase/contract/colours';
import type {Language} from '@hitoase/contract/languages';
import {playingFields} from '@hitoase/contract/playingFields';
import type {TFunction} from 'i18next';
import {
  dotted,
  formatDate,
  formatHours,
  formatYen,
} from '../../../../translations/formats';
import {translator} from '../../../../translations/translator';
import type {SharedEvent} from './queries';

/** An event in the words that its page and its preview in a chat show. */
interface EventCard {
  title: string;
  tags: string[];
  time: string;
  venue: string;
  fee: string | null;
  places: string;
  summary: string;
  cover: {colours: readonly string[]; lines: string};
}

function describePlaces(event: SharedEvent, now: Date, t: TFunction): string {
  const {status, isTournament, entriesCloseAt} = event;
  if (status === 'cancelled' || status === 'finished') {
    return t(`event.statusTags.${status}`);
  }
  if (event.isDrawn || (entriesCloseAt && new Date(entriesCloseAt) <= now)) {
    return t('event.statusTags.drawn');
  }
  if (!isTournament && new Date(event.startsAt) <= now) {
    return t('event.started');
  }
  if (status === 'full') {
    return t(isTournament ? 'event.full' : 'event.statusTags.full');
  }
  return t(isTournament ? 'sharedEvent.teamsLeft' : 'event.placesLeft', {
    count: event.capacity - event.joinedCount,
  });
}

export function toEventCard(
  event: SharedEvent,
  now: Date,
  language: Language,
): EventCard {
  const t = translator.getFixedT(language);
  const {title, startsAt, feeYen, genderCondition} = event;
  const format = event.hasPlayoffs ? 'playoffs' : event.tournamentFormat;
  const {ground, lines} = playingFields[event.sport];
  const sport = t(`sports.${event.sport}`);
  const time = event.isTournament
    ? formatDate(startsAt, 'dayTime', language)
    : `${formatDate(startsAt, 'day', language)} ${formatHours(event, language)}`;
  const venue = dotted(event.venueName, t(`regions.${event.region}`));
  const fee =
    feeYen === null ? null : feeYen > 0 ? formatYen(feeYen) : t('event.free');
  const places = describePlaces(event, now, t);
  const tags = [
    sport,
    format ? t(`tournamentFormats.${format}`) : '',
    event.beginnersWelcome ? t('beginners.welcome') : '',
    genderCondition === 'any' ? '' : t(`genderConditions.${genderCondition}`),
  ].filter(Boolean);
  return {
    title,
    tags,
    time,
    venue,
    fee,
    places,
    summary: dotted(sport, time, event.venueName, fee, places),
    cover: {colours: grounds[ground], lines},
  };
}
