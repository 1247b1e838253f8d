import {takesResult} from '@hitoase/contract/matches';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {EmptyState} from '../../../components/states/EmptyState';
import {LoadedScreen} from '../../../components/states/LoadedScreen';
import {SkeletonBlock} from '../../../components/states/Skeleton';
import {useTournament} from '../../../hooks/tournaments/useTournament';
import {MatchScoreboard} from './MatchScoreboard';

export function ScoreboardScreen({
  route,
}: StaticScreenProps<{id: string; matchId: string}>): ReactNode {
  const {id, matchId} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {query} = useTournament(id);
  const showTournament = (params?: {matchId: string}): void =>
    navigation.dispatch(
      StackActions.popTo('TournamentDetail', {id, ...params}),
    );

  return (
    <LoadedScreen query={query} skeleton={<SkeletonBlock className="h-96" />}>
      {tournament => {
        const {canScore, status, matches} = tournament;
        const match = matches.find(one => one.id === matchId);
        const isOpen =
          status === 'running' &&
          match?.status === 'scheduled' &&
          takesResult(match);
        return canScore && isOpen ? (
          <MatchScoreboard
            tournament={tournament}
            match={match}
            onFinish={() => showTournament({matchId})}
          />
        ) : (
          <Screen>
            <ScreenHeader title={tournament.name} />
            <EmptyState
              icon={Flag}
              title={t('scoreboard.closed')}
              message={t(
                canScore
                  ? 'errors.scoring-ended'
                  : 'errors.organiser-only_scoring',
              )}
              action={{
                label: t('scoreboard.leave'),
                onPress: () => showTournament(),
              }}
            />
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
