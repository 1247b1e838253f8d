import {groupsAreDone} from '@hitoase/contract/competition/recompute';
import {playoffTies, titleTies} from '@hitoase/contract/competition/ties';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {teamName} from '../../../../../translations/tournament/scores';
import {ActionButton} from '../../../../components/ActionButton';
import {BottomBar} from '../../../../components/BottomBar';
import {Typography} from '../../../../components/Typography';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {useSheet} from '../../../../hooks/useSheet';
import {useBoard} from '../useBoard';
import {TieSheet} from './TieSheet';

/** What waits for the organiser once a league is over: a tie, or the play-offs. */
export function NextStep({onStarted}: {onStarted: () => void}): ReactNode {
  const {t} = useTranslation();
  const {tournament} = useBoard();
  const {id, status, rules, playoffsStarted} = tournament;
  const start = useTournamentWrite('startPlayoffs');
  const [sheet, openSheet] = useSheet();
  const playoffsAreDue =
    status === 'running' &&
    rules.playoffs.length > 0 &&
    !playoffsStarted &&
    groupsAreDone(tournament);
  const [tie] = (playoffsAreDue ? playoffTies : titleTies)(tournament);
  const teams = tie?.map(({teamId}) => teamName(tournament, teamId));

  return (
    <>
      {teams ? (
        <BottomBar>
          <Typography tone="soft" numberOfLines={3} className="text-center">
            {t('tournament.tie.prompt', {
              teams: teams.join(t('standings.pairGap')),
            })}
          </Typography>
          <ActionButton label={t('tournament.tie.title')} onPress={openSheet} />
        </BottomBar>
      ) : (
        playoffsAreDue && (
          <BottomBar>
            <ActionButton
              needsNetwork
              label={t('tournament.startPlayoffs')}
              pending={start.pending}
              onPress={() => start.run({id}, onStarted)}
            />
          </BottomBar>
        )
      )}
      <TieSheet {...sheet} tie={tie ?? []} />
    </>
  );
}
