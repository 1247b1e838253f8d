import {
  hasWon,
  latestResults,
  sides,
  upcomingMatches,
} from '@hitoase/contract/matches';
import type {
  Tournament,
  TournamentSummary,
} from '@hitoase/contract/tournamentState';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sideScore} from '../../../translations/tournament/scores';
import {GUTTER} from '../../constants/layout';
import {
  useLiveTournaments,
  type LiveFilters,
} from '../../hooks/tournaments/useLiveTournaments';
import {useTournament} from '../../hooks/tournaments/useTournament';
import {useTournamentView} from '../../hooks/tournaments/useTournamentView';
import {SportTile} from '../art/SportTile';
import {Card} from '../Card';
import {RecycledList} from '../RecycledList';
import {SectionHeader} from '../SectionHeader';
import {Bone} from '../states/Skeleton';
import {Typography} from '../Typography';
import {Flash} from './Flash';
import {RoundProgress} from './RoundProgress';
import {sideLook} from './sideLook';

/** The latest result, or else the first match. Each name has a line to itself. */
function Happening({tournament}: {tournament: Tournament}): ReactNode {
  const {t} = useTranslation();
  const view = useTournamentView(tournament);
  const {matches} = tournament;
  const match = latestResults(matches)[0] ?? upcomingMatches(matches)[0];
  return (
    <>
      {match && (
        <View className="gap-0.5 overflow-hidden rounded-2xl bg-page px-3 py-2">
          <Flash match={match} />
          {sides.map(side => (
            <View key={side} className="flex-row gap-2">
              <Typography
                {...sideLook(match, side)}
                numberOfLines={1}
                className="flex-1">
                {view.side(match, side, 24)}
              </Typography>
              <Typography {...sideLook(match, side)}>
                {sideScore(match, side) ||
                  (hasWon(match, side) && t('fixtures.walkoverShort'))}
              </Typography>
            </View>
          ))}
        </View>
      )}
      <RoundProgress of={tournament} />
    </>
  );
}

function LiveCard({id, name, sport, venue}: TournamentSummary): ReactNode {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {data: tournament, fetchStatus} = useTournament(id).query;
  return (
    <Card
      className="grow gap-2"
      onPress={() => navigation.navigate('TournamentDetail', {id})}>
      <View className="flex-row items-center gap-3">
        <SportTile sport={sport} size={40} />
        <View className="flex-1">
          <Typography variant="label" numberOfLines={1}>
            {name}
          </Typography>
          <Typography variant="caption" tone="soft" numberOfLines={1}>
            {venue}
          </Typography>
        </View>
      </View>
      {tournament ? (
        <Happening tournament={tournament} />
      ) : fetchStatus === 'fetching' ? (
        <Bone className="h-[100px]" />
      ) : (
        <View className="min-h-[100px] justify-center rounded-2xl bg-page p-3">
          <Typography tone="soft" className="text-center">
            {t('tournament.scoresFailed')}
          </Typography>
        </View>
      )}
    </Card>
  );
}

/** The running tournaments, if any. It reaches past its list's gutter. */
export const LiveNowStrip = memo((filters: LiveFilters): ReactNode => {
  const {t} = useTranslation();
  const {data: running = []} = useLiveTournaments(filters);
  const [first, second] = running;
  return (
    first && (
      <View className="pt-1">
        <SectionHeader title={t('tournament.liveNow')} />
        {second ? (
          <View className="-mx-5">
            <RecycledList
              horizontal
              data={running}
              keyExtractor={({id}) => id}
              renderItem={({item}) => (
                <View className="mr-3 w-[280px] grow">
                  <LiveCard {...item} />
                </View>
              )}
              showsHorizontalScrollIndicator={false}
              maintainVisibleContentPosition={{disabled: true}}
              contentContainerStyle={{paddingHorizontal: GUTTER}}
            />
          </View>
        ) : (
          <LiveCard {...first} />
        )}
      </View>
    )
  );
});
