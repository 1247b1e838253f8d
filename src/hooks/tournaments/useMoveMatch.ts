import {japanDay} from '@hitoase/contract/japanTime';
import type {MoveFields} from '@hitoase/contract/timetable';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import {useTranslation} from 'react-i18next';
import {hasCode} from '../../services/apiError';
import {askToConfirm} from '../../store/confirmation';
import {useTournamentWrite} from './useTournamentWrite';

/** Its own days count, and so does any day on which a match is already set. */
function isOutsideDays(
  {startsAt, endsAt, matches}: TournamentState,
  moment: string,
): boolean {
  const day = japanDay(moment);
  return (
    (day < japanDay(startsAt) || day > japanDay(Date.parse(endsAt) - 1)) &&
    !matches.some(match => match.startsAt && japanDay(match.startsAt) === day)
  );
}

/**
 * Asks before a move that looks like a slip: to another day or court than the
 * tournament has, or into a clash, with which swapping two matches begins.
 */
export function useMoveMatch(
  tournament: TournamentState,
): (move: MoveFields) => Promise<unknown> {
  const {t} = useTranslation('translation', {keyPrefix: 'timetable.doubt'});
  const {attempt} = useTournamentWrite('moveMatch');
  const courts = tournament.timetable?.courts ?? Infinity;

  async function insist(title: string, message: string): Promise<void> {
    const answers = {action: t('action'), dismissal: t('dismissal')};
    if (
      !(await askToConfirm({title, message, ...answers, needsNetwork: true}))
    ) {
      throw new Error(message);
    }
  }

  return async move => {
    if (isOutsideDays(tournament, move.startsAt)) {
      await insist(t('outside'), t('otherDay', move));
    } else if (Number(move.court) > courts) {
      await insist(t('outside'), t('otherCourt', move));
    }
    return attempt(move).catch(async (error: Error) => {
      if (!hasCode(error, 'court-clash', 'team-clash', 'order-clash')) {
        throw error;
      }
      await insist(t('clash'), error.message);
      return attempt({...move, despiteClash: true});
    });
  };
}
