import {teamsOf} from '@hitoase/contract/matches';
import {entryOfTeam} from '@hitoase/contract/tournamentState';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import sortBy from 'lodash/sortBy';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {teamName} from '../../../../../translations/tournament/scores';
import {LinkRow} from '../../../../components/LinkRow';
import {ListRow} from '../../../../components/ListRow';
import {Sheet} from '../../../../components/sheets/Sheet';
import {Toggle} from '../../../../components/Toggle';
import {useOwnedTeams} from '../../../../hooks/teams/useMyTeams';
import type {SheetState} from '../../../../hooks/useSheet';
import {useFollowedTeams} from '../../../../store/followedTeams';
import {askToReport} from '../../../../store/safety';
import {FixtureRow} from '../fixtures/FixtureRow';
import {matchCard} from '../fixtures/matchCard';
import {useBoard} from '../useBoard';

/** One entrant's matches, and the switch that makes it "my team". */
export function EntrantSheet({
  teamId,
  ...sheet
}: SheetState & {teamId: string}): ReactNode {
  const {t} = useTranslation();
  const board = useBoard();
  const {id, matches} = board.tournament;
  const isFollowed = useFollowedTeams(followed => followed[id] === teamId);
  const own = matches.filter(
    match =>
      match.outcome !== 'bye' &&
      [...teamsOf(match), !match.outcome && match.refereeTeamId].includes(
        teamId,
      ),
  );
  const owns = useOwnedTeams().some(team => team.id === teamId);
  const reportable = !owns && !entryOfTeam(board.tournament, teamId)?.guest;
  function report(): void {
    sheet.onClose();
    askToReport({kind: 'team', id: teamId});
  }
  return (
    <Sheet {...sheet} title={teamName(board.tournament, teamId)}>
      <ListRow
        title={t('entries.follow')}
        caption={t('entries.followCaption')}
        control={
          <Toggle
            label={t('entries.follow')}
            on={isFollowed}
            onChange={on =>
              useFollowedTeams.setState({[id]: on ? teamId : undefined})
            }
          />
        }
      />
      <View className="-mx-5">
        {sortBy(own, 'stage', 'startsAt', 'number').map(match => (
          <FixtureRow key={match.id} {...matchCard(board, match)} inSheet />
        ))}
      </View>
      {reportable && (
        <LinkRow icon={Flag} title={t('reporting.team')} onPress={report} />
      )}
    </Sheet>
  );
}
