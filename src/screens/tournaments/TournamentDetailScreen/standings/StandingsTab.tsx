import {latestResults} from '@hitoase/contract/matches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../../components/Card';
import {ScrollBody} from '../../../../components/ScrollBody';
import {SectionHeader} from '../../../../components/SectionHeader';
import {Touchable} from '../../../../components/Touchable';
import {RoundProgress} from '../../../../components/tournaments/RoundProgress';
import {Scoreline} from '../../../../components/tournaments/Scoreline';
import {Spotlight} from '../components/Spotlight';
import {useBoard} from '../useBoard';
import {LeagueTable} from './LeagueTable';
import {Placings} from './Placings';

const LATEST_SHOWN = 5;

export function StandingsTab(): ReactNode {
  const {t} = useTranslation();
  const {tournament, words, openMatch, refetch} = useBoard();
  const latest = latestResults(tournament.matches).slice(0, LATEST_SHOWN);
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
      {latest.length > 0 && (
        <View>
          <SectionHeader title={t('fixtures.latest')} />
          <Card rows>
            {latest.map(match => (
              <Touchable
                key={match.id}
                className="min-h-11 justify-center"
                onPress={() => openMatch(match)}>
                <Scoreline
                  match={match}
                  home={words.side(match, 'home')}
                  away={words.side(match, 'away')}
                />
              </Touchable>
            ))}
          </Card>
        </View>
      )}
    </ScrollBody>
  );
}
