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
      const scoreboard = useScoreboards.getState()[match.id];
      if (
        scoreboard &&
        scoreboard.version < match.version &&
        !isEqual(scoreboard.teamIds, teamsOf(match))
      ) {
        closeScoreboard(scoreboard);
        popToast(t('scoreboard.otherTeams'), 'error');
      }
    }
  }, [matches, t]);
}
