import {addDays} from 'date-fns/addDays';
import {translator} from '../../../../translations/translator';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {sendEventCard} from '../chat/sending';
import {selectCards, takePendingCards} from './chatCards.queries';

/** Six days, so that a week's card is posted the day after the previous week's game. */
const DAYS_AHEAD = 6;

/** Shows a team's events in its chat. */
export async function postCards(
  context: Context,
  tx: Transaction,
  eventIds: string[],
): Promise<void> {
  const cards = await selectCards(tx, eventIds);
  for (const {language, title, startsAt, venueName, ...card} of cards) {
    const t = translator.getFixedT(language);
    const text = t('event.shared', {title, startsAt, venueName});
    await sendEventCard(context, tx, {...card, text});
  }
}

/** A series fills the chat one week at a time. */
export const postWeeklyCards = (context: Context): Promise<void> =>
  context.db.transaction(async tx => {
    const ids = await takePendingCards(tx, addDays(tx.now, DAYS_AHEAD));
    await postCards(context, tx, ids);
  });
