import {isInPlay} from '@hitoase/contract/liveScores';
import {teamsOf, upcomingMatches, type Match} from '@hitoase/contract/matches';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../../../translations/formats';
import {widthOf} from '../../../../../translations/tournament/shortNames';
import {teamName} from '../../../../../translations/tournament/scores';
import {Icon} from '../../../../components/Icon';
import {Touchable} from '../../../../components/Touchable';
import {Typography} from '../../../../components/Typography';
import {useDates} from '../../../../hooks/useDates';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useBoard} from '../useBoard';

const LIME_CARD =
  'flex-row items-center gap-3 rounded-3xl bg-accent px-4 py-2.5';

function NextMatchCard({match}: {match: Match}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'fixtures'});
  const {format, nearDay} = useDates();
  const {view, isMine, openMatch} = useBoard();
  const {startsAt, homeTeamId} = match;
  const crowded = useIsNarrow(375) && startsAt;
  const opponent = view.side(match, isMine(homeTeamId) ? 'away' : 'home');
  return (
    <Touchable className={LIME_CARD} onPress={() => openMatch(match)}>
      <View className="flex-1">
        <Typography variant="caption" tone="on-tile">
          {dotted(t('yourNext'), !crowded && view.round(match))}
        </Typography>
        <Typography variant="subheading" tone="on-tile" numberOfLines={2}>
          {t('against', {opponent})}
        </Typography>
      </View>
      {startsAt && (
        <View className="items-end">
          <Typography variant="heading" tone="on-tile">
            {format(startsAt, 'time')}
          </Typography>
          <Typography variant="caption" tone="on-tile">
            {dotted(
              nearDay(startsAt) ?? format(startsAt, 'monthDay'),
              view.court(match),
            )}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

function ChampionCard({teamId}: {teamId: string}): ReactNode {
  const {t} = useTranslation();
  const {tournament} = useBoard();
  const name = teamName(tournament, teamId);
  const crowded = useIsNarrow() || widthOf(name) > 24;
  return (
    <View aria-live="polite" className={LIME_CARD}>
      <Icon glyph={Cup} tone="on-tile" size={40} bold />
      <View className="flex-1">
        <Typography variant="tag" tone="on-tile">
          {t('tournament.tags.champion')}
        </Typography>
        <Typography variant={crowded ? 'subheading' : 'heading'} tone="on-tile">
          {name}
        </Typography>
      </View>
    </View>
  );
}

/** The champion once there is one, and until then the user's next match. */
export function Spotlight({className}: {className?: string}): ReactNode {
  const {tournament, isMine} = useBoard();
  const {championTeamId, matches, status} = tournament;
  const [next] = upcomingMatches(
    matches.filter(
      match => teamsOf(match).some(isMine) && !isInPlay(match, Date.now()),
    ),
  );
  const card = championTeamId ? (
    <ChampionCard teamId={championTeamId} />
  ) : (
    status === 'running' && next && <NextMatchCard match={next} />
  );
  return card && <View className={className}>{card}</View>;
}
