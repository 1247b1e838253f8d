import type {LiveCard, LiveTournament} from '@hitoase/contract/tournamentState';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GUTTER} from '../../constants/layout';
import {
  useLiveTournaments,
  type LiveFilters,
} from '../../hooks/tournaments/useLiveTournaments';
import {useLiveCard} from '../../hooks/tournaments/useLiveCard';
import {usePointsInPlay} from '../../hooks/tournaments/usePointsInPlay';
import {SportTile} from '../art/SportTile';
import {Card} from '../Card';
import {RecycledList} from '../RecycledList';
import {SectionHeader} from '../SectionHeader';
import {Typography} from '../Typography';
import {Flash} from './Flash';
import {InPlayMark} from './InPlayMark';
import {RoundProgress} from './RoundProgress';
import {SideLines} from './SideLines';

type FeaturedProps = NonNullable<LiveCard['featured']> &
  Pick<LiveCard, 'inPlayCount'>;

function Featured({inPlayCount, ...featured}: FeaturedProps): ReactNode {
  const {t} = useTranslation();
  const inPlay = usePointsInPlay(featured.match);
  return (
    <View className="grow justify-center overflow-hidden rounded-2xl bg-page px-3 py-1.5">
      <Flash match={featured.match} />
      {inPlay && (
        <View className="flex-row justify-between gap-2">
          <InPlayMark />
          <Typography variant="caption" tone="soft">
            {inPlayCount > 1 &&
              t('fixtures.moreInPlay', {more: inPlayCount - 1})}
          </Typography>
        </View>
      )}
      <SideLines {...featured} />
    </View>
  );
}

function TournamentCard(card: LiveTournament): ReactNode {
  const {id, name, sport, venue, progress, inPlayCount} = card;
  const navigation = useNavigation();
  const featured = useLiveCard(card);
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
      {featured && <Featured {...featured} inPlayCount={inPlayCount} />}
      <RoundProgress {...progress} />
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
                  <TournamentCard {...item} />
                </View>
              )}
              showsHorizontalScrollIndicator={false}
              maintainVisibleContentPosition={{disabled: true}}
              contentContainerStyle={{paddingHorizontal: GUTTER}}
            />
          </View>
        ) : (
          <TournamentCard {...first} />
        )}
      </View>
    )
  );
});
