import {teamsOf, type Match} from '@hitoase/contract/matches';
import isEqual from 'lodash/isEqual';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useScoreboards} from '../../store/scoreboards';
import {closeScoreboard} from '../../store/scoreDrafts';
import {popToast} from '../../utils/toast';

/** The server drops the score of a match that gets other teams, so this phone has its only copy. */
export function useCloseStrandedScoreboards(matches?: Match[]): void {
  const {t} = useTranslation();
  useEffect(() => {
    for (const match of matches ?? []) {
      const board = useScoreboards.getState()[match.id];
      if (
        board &&
        board.version < match.version &&
        !isEqual(board.teamIds, teamsOf(match))
      ) {
        closeScoreboard(board);
        popToast(t('scoreboard.otherTeams'), 'error');
      }
    }
  }, [matches, t]);
}
