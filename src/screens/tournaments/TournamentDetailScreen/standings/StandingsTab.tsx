import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ScrollBody} from '../../../../components/ScrollBody';
import {RoundProgress} from '../../../../components/tournaments/RoundProgress';
import {Spotlight} from '../components/Spotlight';
import {useBoard} from '../useBoard';
import {LatestResults} from './LatestResults';
import {LeagueTable} from './LeagueTable';
import {Placings} from './Placings';

export function StandingsTab(): ReactNode {
  const {tournament, refetch} = useBoard();
  return (
    <ScrollBody onRefresh={refetch}>
      <View className="pb-1 pt-4">
        {tournament.championTeamId ? (
          <Spotlight />
        ) : (
          <RoundProgress of={tournament} />
        )}
      </View>
      {tournament.format === 'league' ? <LeagueTable /> : <Placings />}
      <LatestResults />
    </ScrollBody>
  );
}
