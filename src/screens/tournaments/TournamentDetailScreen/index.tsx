import {hasTable} from '@hitoase/contract/competition/formats';
import type {Match} from '@hitoase/contract/matches';
import {entrantsOf, type Tournament} from '@hitoase/contract/tournamentState';
import type {StaticScreenProps} from '@react-navigation/native';
import Hierarchy from 'iconsax-react-nativejs/dist/esm/Hierarchy';
import Ranking from 'iconsax-react-nativejs/dist/esm/Ranking';
import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {ScrollBody} from '../../../components/ScrollBody';
import {EmptyState} from '../../../components/states/EmptyState';
import {LoadedScreen} from '../../../components/states/LoadedScreen';
import {StaleBanner} from '../../../components/states/StaleBanner';
import {useMyTeams} from '../../../hooks/teams/useMyTeams';
import {useTournament} from '../../../hooks/tournaments/useTournament';
import {useTournamentView} from '../../../hooks/tournaments/useTournamentView';
import {useSheet} from '../../../hooks/useSheet';
import {useFollowedTeams} from '../../../store/followedTeams';
import {useMyId} from '../../../store/session';
import {BoardBanners} from './components/BoardBanners';
import {BoardHeader} from './components/BoardHeader';
import {BoardSkeleton} from './components/BoardSkeleton';
import {EntrantSheet} from './components/EntrantSheet';
import {NextStep} from './components/NextStep';
import {TabStrip, type Tab} from './components/TabStrip';
import {DrawPreview} from './draw/DrawPreview';
import {EntriesTab} from './entries/EntriesTab';
import {FixturesTab} from './fixtures/FixturesTab';
import {UnsavedScores} from './fixtures/UnsavedScores';
import {MatchSheet} from './match/MatchSheet';
import {StandingsTab} from './standings/StandingsTab';
import {BoardContext} from './useBoard';

type Params = {id: string; tab?: 'fixtures'; matchId?: string};

interface Props extends ReturnType<typeof useTournament> {
  tournament: Tournament;
  params: Params;
}

const firstTabs = {
  entry: 'entries',
  running: 'fixtures',
  finished: 'standings',
  cancelled: 'entries',
} as const;

function TournamentBoard({
  tournament,
  query,
  inSync,
  params,
}: Props): ReactNode {
  const {t} = useTranslation();
  const view = useTournamentView(tournament);
  const {data: myTeams = []} = useMyTeams();
  const {id, name, organiser, status, matches} = tournament;
  const followedId = useFollowedTeams(followed => followed[id]);
  const organising = useMyId() === tournament.organiserId;
  const cancelled = status === 'cancelled';
  const inCharge = organising && !cancelled;
  const canScore = tournament.canScore && !cancelled;
  const [tab, setTab] = useState<Tab>(firstTabs[status]);
  useEffect(() => void (params.tab && setTab('fixtures')), [params]);

  const [matchId, setMatchId] = useState<string>();
  const [matchSheet, openMatchSheet] = useSheet();
  const openMatch = useCallback(
    (match: Pick<Match, 'id'>) => {
      setMatchId(match.id);
      openMatchSheet();
    },
    [openMatchSheet],
  );
  useEffect(
    () => void (params.matchId && openMatch({id: params.matchId})),
    [params, openMatch],
  );
  const [entrantId, setEntrantId] = useState<string>();
  const [entrantSheet, openEntrantSheet] = useSheet();
  const openEntrant = useCallback(
    (teamId: string) => {
      setEntrantId(teamId);
      openEntrantSheet();
    },
    [openEntrantSheet],
  );
  const opened = matches.find(match => match.id === matchId);
  const Drawn = tab === 'fixtures' ? FixturesTab : StandingsTab;

  return (
    <BoardContext
      value={{
        tournament,
        view,
        inCharge,
        canScore,
        refetch: query.refetch,
        isMine: teamId =>
          followedId
            ? teamId === followedId
            : myTeams.some(team => team.id === teamId),
        openMatch,
        openEntrant,
      }}>
      <Screen>
        <BoardHeader
          id={id}
          name={name}
          organiser={organiser}
          hidden={tournament.hidden}
          spectatorUrl={tournament.spectatorUrl}
          shareKey={tournament.shareKey}
          inSync={inSync}
          organising={organising}
          inCharge={inCharge}
        />
        <TabStrip
          isBracket={!hasTable(tournament, 0)}
          value={tab}
          onChange={setTab}
        />
        <StaleBanner query={query} />
        <BoardBanners />
        {tab === 'entries' ? (
          <EntriesTab showFixtures={() => setTab('fixtures')} />
        ) : matches.length > 0 ? (
          <Drawn key={tournament.drawRevision} />
        ) : tab === 'fixtures' && inCharge && entrantsOf(tournament)[1] ? (
          <DrawPreview />
        ) : (
          <ScrollBody onRefresh={query.refetch}>
            <EmptyState
              icon={tab === 'fixtures' ? Hierarchy : Ranking}
              title={t(cancelled ? 'fixtures.never' : `${tab}.none`)}
              message={t(`fixtures.${cancelled ? 'never' : 'none'}Message`)}
              action={{
                label: t('entries.see'),
                onPress: () => setTab('entries'),
              }}
            />
          </ScrollBody>
        )}
        {canScore && <UnsavedScores />}
        {inCharge && <NextStep onStarted={() => setTab('fixtures')} />}
        {entrantId && <EntrantSheet {...entrantSheet} teamId={entrantId} />}
        {opened && (
          <MatchSheet key={opened.id} {...matchSheet} match={opened} />
        )}
      </Screen>
    </BoardContext>
  );
}

export function TournamentDetailScreen({
  route: {params},
}: StaticScreenProps<Params>): ReactNode {
  const followed = useTournament(params.id);
  return (
    <LoadedScreen query={followed.query} skeleton={<BoardSkeleton />}>
      {tournament => (
        <TournamentBoard
          key={tournament.id}
          {...followed}
          tournament={tournament}
          params={params}
        />
      )}
    </LoadedScreen>
  );
}
