import type {Tournament} from '@hitoase/contract/tournamentState';
import type {ReactNode} from 'react';
import {LoadedScreen} from '../../../components/states/LoadedScreen';
import {FormSkeleton} from '../../../components/states/Skeleton';
import {useTournament} from '../../../hooks/tournaments/useTournament';
import {useMyId} from '../../../store/session';
import {TournamentDetailScreen} from '../TournamentDetailScreen';

interface Props {
  id: string;
  title: string;
  children: (tournament: Tournament) => ReactNode;
}

/** Loads one of the organiser's screens. Anyone else who follows a link gets the tournament. */
export function WithTournament({id, title, children}: Props): ReactNode {
  const {query} = useTournament(id);
  const myId = useMyId();
  return (
    <LoadedScreen query={query} title={title} skeleton={<FormSkeleton />}>
      {tournament =>
        tournament.organiserId === myId ? (
          children(tournament)
        ) : (
          <TournamentDetailScreen route={{params: {id}}} />
        )
      }
    </LoadedScreen>
  );
}
