import {teamsOf} from '@hitoase/contract/matches';
import sortBy from 'lodash/sortBy';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {teamName} from '../../../../../translations/tournament/scores';
import {ListRow} from '../../../../components/ListRow';
import {Sheet} from '../../../../components/sheets/Sheet';
import {Toggle} from '../../../../components/Toggle';
import type {SheetState} from '../../../../hooks/useSheet';
import {useFollowedTeams} from '../../../../store/followedTeams';
import {FixtureRow} from '../fixtures/FixtureRow';
import {matchCard} from '../fixtures/matchCard';
import {useBoard} from '../useBoard';

/** One entrant's matches, and the switch that makes it "my team". */
export function EntrantSheet({
  teamId,
  ...sheet
}: SheetState & {teamId: string}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'entries'});
  const board = useBoard();
  const {id, matches} = board.tournament;
  const isFollowed = useFollowedTeams(followed => followed[id] === teamId);
  const own = matches.filter(
    match => match.outcome !== 'bye' && teamsOf(match).includes(teamId),
  );
  return (
    <Sheet {...sheet} title={teamName(board.tournament, teamId)}>
      <ListRow
        title={t('follow')}
        caption={t('followCaption')}
        control={
          <Toggle
            label={t('follow')}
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
    </Sheet>
  );
}
