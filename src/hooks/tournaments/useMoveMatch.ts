import type {MoveFields} from '@hitoase/contract/matches';
import {useTranslation} from 'react-i18next';
import {hasCode} from '../../services/apiError';
import {askToConfirm} from '../../store/confirmation';
import {useTournamentWrite} from './useTournamentWrite';

/** Names a clash and lets it stand, since swapping two matches begins with one. */
export function useMoveMatch(): (move: MoveFields) => Promise<unknown> {
  const {t} = useTranslation('translation', {keyPrefix: 'match.clash'});
  const {attempt} = useTournamentWrite('moveMatch');
  return move =>
    attempt(move).catch(async (error: Error) => {
      const despiteClash =
        hasCode(error, 'court-clash', 'team-clash', 'order-clash') &&
        (await askToConfirm({
          title: t('title'),
          message: error.message,
          action: t('action'),
          dismissal: t('dismissal'),
          needsNetwork: true,
        }));
      if (!despiteClash) {
        throw error;
      }
      return attempt({...move, despiteClash});
    });
}
