import type {Match} from '@hitoase/contract/matches';
import type {Tournament} from '@hitoase/contract/tournaments';
import type {StaticScreenProps} from '@react-navigation/native';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Hierarchy from 'iconsax-react-nativejs/dist/esm/Hierarchy';
import Ranking from 'iconsax-react-nativejs/dist/esm/Ranking';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {ScrollBody} from '../../../components/ScrollBody';
import {Banner} from '../../../components/states/Banner';
import {EmptyState} from '../../../components/states/EmptyState';
import {LoadedScreen} from '../../../components/states/LoadedScreen';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {StaleBanner} from '../../../components/states/StaleBanner';
import {useMyTeams} from '../../../hooks/teams/useMyTeams';
import {useTournament} from '../../../hooks/tournaments/useTournament';
import {useTournamentWords} from '../../../hooks/tournaments/useTournamentWords';
import {useSheet} from '../../../hooks/useSheet';
import {useMyId} from '../../../store/session';
import {BoardHeader} from './components/BoardHeader';
import {BoardSkeleton} from './components/BoardSkeleton';
import {TabStrip, type Tab} from './components/TabStrip';
import {EntriesTab} from './entries/EntriesTab';
import {Bracket} from './fixtures/Bracket';
import {LeagueFixtures} from './fixtures/LeagueFixtures';
import {MatchSheet} from './match/MatchSheet';
import {StandingsTab} from './standings/StandingsTab';
import {BoardContext} from './useBoard';

interface Props extends ReturnType<typeof useTournament> {
  tournament: Tournament;
}

const firstTabs = {
  entry: 'entries',
  running: 'fixtures',
  finished: 'standings',
  cancelled: 'entries',
} as const;

function TournamentBoard({tournament, query, live}: Props): ReactNode {
  const {t} = useTranslation();
  const words = useTournamentWords(tournament);
  const {data: myTeams = []} = useMyTeams();
  const {id, name, organiser, status, format, matches} = tournament;
  const organising = useMyId() === tournament.organiserId;
  const cancelled = status === 'cancelled';
  const inCharge = organising && !cancelled;
  const [tab, setTab] = useState<Tab>(firstTabs[status]);
  const [matchId, setMatchId] = useState<string>();
  const [matchSheet, openMatchSheet] = useSheet();
  const openMatch = useCallback(
    (match: Match) => {
      setMatchId(match.id);
      openMatchSheet();
    },
    [openMatchSheet],
  );
  const opened = matches.find(match => match.id === matchId);
  const Fixtures = format === 'league' ? LeagueFixtures : Bracket;
  const Drawn = tab === 'fixtures' ? Fixtures : StandingsTab;

  return (
    <BoardContext
      value={{
        tournament,
        words,
        inCharge,
        refetch: query.refetch,
        isMine: teamId => myTeams.some(team => team.id === teamId),
        openMatch,
      }}>
      <Screen>
        <BoardHeader
          id={id}
          name={name}
          organiser={organiser}
          status={status}
          hidden={tournament.hidden}
          live={live}
          organising={organising}
          inCharge={inCharge}
        />
        <TabStrip format={format} value={tab} onChange={setTab} />
        <StaleBanner query={query} />
        {tournament.hidden && (
          <Banner
            icon={EyeSlash}
            tone="error"
            text={t('event.banner.hidden')}
            className="mx-5 mt-3"
          />
        )}
        {cancelled && (
          <Banner
            icon={CloseCircle}
            tone="error"
            text={t('errors.tournament-cancelled')}
            className="mx-5 mt-3"
          />
        )}
        {(status !== 'entry' || tab !== 'entries') && (
          <OfflineBanner className="mx-5 mt-3" />
        )}
        {tab === 'entries' ? (
          <EntriesTab onDrawn={() => setTab('fixtures')} />
        ) : matches.length > 0 ? (
          <Drawn key={tournament.drawRevision} />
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
        {opened && (
          <MatchSheet key={opened.id} {...matchSheet} match={opened} />
        )}
      </Screen>
    </BoardContext>
  );
}

export function TournamentDetailScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const followed = useTournament(route.params.id);
  return (
    <LoadedScreen query={followed.query} skeleton={<BoardSkeleton />}>
      {tournament => (
        <TournamentBoard
          key={tournament.id}
          {...followed}
          tournament={tournament}
        />
      )}
    </LoadedScreen>
  );
}
