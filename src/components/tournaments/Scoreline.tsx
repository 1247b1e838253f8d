import type {Match, Side} from '@hitoase/contract/matches';
import {clsx} from 'clsx';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dashed, scoreText} from '../../../translations/tournament/scores';
import {usePointsInPlay} from '../../hooks/tournaments/usePointsInPlay';
import {Typography} from '../Typography';
import {Flash} from './Flash';
import {sideLook} from './sideLook';

/** Each side's name comes with the match. */
interface Props extends Record<Side, string> {
  match: Match;
}

/** The two teams with the score between them. */
export const Scoreline = memo(({match, ...names}: Props): ReactNode => {
  const {t} = useTranslation('translation', {keyPrefix: 'fixtures'});
  const points = usePointsInPlay(match);
  const noResult = points
    ? dashed(points)
    : t(match.winnerTeamId ? 'walkoverShort' : 'versus');
  const team = (side: Side): ReactNode => (
    <Typography
      {...sideLook(match, side)}
      className={clsx('my-1 flex-1', side === 'home' && 'text-right')}>
      {names[side]}
    </Typography>
  );
  return (
    <View className="flex-row items-center gap-2">
      {team('home')}
      <View className="my-0.5 min-w-14 items-center overflow-hidden rounded-xl bg-raised px-2.5 py-0.5">
        <Flash match={match} />
        <Typography
          variant="label"
          tone={match.outcome ? 'ink' : points ? 'error' : 'soft'}
          className="text-center">
          {/* A shoot-out goes under the score, to leave the names their room. */}
          {match.homeScore === null
            ? noResult
            : scoreText(match).replace(' ', '\n')}
        </Typography>
      </View>
      {team('away')}
    </View>
  );
});
