import {matchesInPlay} from '@hitoase/contract/liveScores';
import {teamsOf, type Match} from '@hitoase/contract/matches';
import {clsx} from 'clsx';
import sortBy from 'lodash/sortBy';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {dotted} from '../../../../../translations/formats';
import {Card} from '../../../../components/Card';
import {InPlayMark} from '../../../../components/tournaments/InPlayMark';
import {SideLines} from '../../../../components/tournaments/SideLines';
import {Typography} from '../../../../components/Typography';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useClock} from '../../../../store/clock';
import {useBoard} from '../useBoard';

const NAME_WIDTH = {narrow: 24, wide: 34};

/** A card for each of these matches that is in play, the user's own first. */
export function MatchesInPlay({matches}: {matches: Match[]}): ReactNode {
  const {view, isMine, openMatch} = useBoard();
  const count = useClock(now => matchesInPlay(matches, now).length);
  const nameWidth =
    NAME_WIDTH[useIsNarrow(390) || count > 1 ? 'narrow' : 'wide'];
  const cards = sortBy(
    matchesInPlay(matches, Date.now()),
    match => !teamsOf(match).some(isMine),
  ).map(match => (
    <Card
      key={match.id}
      rows
      className={clsx(count > 1 && 'w-64')}
      onPress={() => openMatch(match)}>
      <View className="flex-row items-center justify-between gap-2 py-1">
        <InPlayMark />
        <Typography variant="caption" tone="soft" className="shrink">
          {dotted(view.title(match), view.court(match))}
        </Typography>
      </View>
      <SideLines
        match={match}
        home={view.side(match, 'home', nameWidth)}
        away={view.side(match, 'away', nameWidth)}
      />
    </Card>
  ));

  if (count < 2) {
    return count === 1 && <View className="px-5 pt-3">{cards}</View>;
  }
  return (
    <View className="pt-3">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5">
        {cards}
      </ScrollView>
    </View>
  );
}
