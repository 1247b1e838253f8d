import findLast from 'lodash/findLast';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {ScrollBody} from '../../../../components/ScrollBody';
import {RoundProgress} from '../../../../components/tournaments/RoundProgress';
import {MatchesInPlay} from '../components/MatchesInPlay';
import {SectionChips} from '../components/SectionChips';
import {Spotlight} from '../components/Spotlight';
import {useBoard} from '../useBoard';
import {LatestResults} from './LatestResults';
import {LeagueTable} from './LeagueTable';
import {Placings} from './Placings';

const layouts = {table: LeagueTable, ranking: Placings};

/** Opens on the final placings, or else on the table where the user's team is. */
export function StandingsTab(): ReactNode {
  const {tournament, view, isMine, refetch} = useBoard();
  const [chosenKey, setChosenKey] = useState<string>();
  const tables = view.tables();
  const table =
    tables.find(({key}) => key === (chosenKey ?? 'final')) ??
    findLast(tables, ({rows}) => rows.some(({teamId}) => isMine(teamId))) ??
    tables[0];
  const Layout = table && layouts[table.layout];

  return (
    <ScrollBody bare onRefresh={refetch}>
      <View className="px-5 pt-4">
        {tournament.championTeamId ? (
          <Spotlight />
        ) : (
          <RoundProgress {...view.progress()} />
        )}
      </View>
      <SectionChips
        sections={tables}
        activeKey={table?.key}
        onPick={setChosenKey}
      />
      {table && <MatchesInPlay matches={table.matches} />}
      <View className="gap-3 px-5 pt-3">
        {Layout && <Layout key={table.key} table={table} />}
        <LatestResults />
      </View>
    </ScrollBody>
  );
}
