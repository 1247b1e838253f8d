import {japanDay} from '@hitoase/contract/japanTime';
import type {MoveFields} from '@hitoase/contract/timetable';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import {useTranslation} from 'react-i18next';
import {hasCode} from '../../services/apiError';
import {askToConfirm} from '../../store/confirmation';
import {useTournamentWrite} from './useTournamentWrite';

/** Whether the day is outside the tournament's dates and has no match on it yet. */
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
 * Moves a match, but asks first if the day or court is outside the tournament's,
 * or if the move makes a clash. Clashes are allowed, since swapping two matches
 * starts with one.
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
