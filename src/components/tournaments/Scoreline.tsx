import {
  hasLost,
  hasWon,
  type Match,
  type Side,
} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournaments';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {scoreText} from '../../../translations/tournamentWords';
import {useTournamentWords} from '../../hooks/tournaments/useTournamentWords';
import {Typography} from '../Typography';
import {Flash} from './Flash';

interface Props {
  tournament: TournamentState;
  match: Match;
}

/** The two teams with the score between them. */
export function Scoreline({tournament, match}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'fixtures'});
  const words = useTournamentWords(tournament);
  const noScore = t(match.winnerTeamId ? 'walkoverShort' : 'versus');
  const team = (side: Side): ReactNode => (
    <Typography
      variant={hasWon(match, side) ? 'label' : 'body'}
      tone={hasLost(match, side) ? 'soft' : 'ink'}
      numberOfLines={2}
      className={clsx('flex-1', side === 'home' && 'text-right')}>
      {words.side(match, side)}
    </Typography>
  );
  return (
    <View className="flex-row items-center gap-2">
      {team('home')}
      <View className="min-w-14 items-center overflow-hidden rounded-full bg-raised px-2.5 py-0.5">
        <Flash match={match} />
        <Typography variant="label" tone={match.outcome ? 'ink' : 'soft'}>
          {match.homeScore === null ? noScore : scoreText(match)}
        </Typography>
      </View>
      {team('away')}
    </View>
  );
}
