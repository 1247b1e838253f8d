import type {Tournament} from '@hitoase/contract/tournaments';
import type {ReactNode} from 'react';
import type {QueryState} from '../../../components/states/Loaded';
import {LoadedScreen} from '../../../components/states/LoadedScreen';
import {
  Bone,
  RowsSkeleton,
  Skeleton,
} from '../../../components/states/Skeleton';

interface Props {
  query: QueryState<Tournament>;
  children: (tournament: Tournament) => ReactNode;
}

const skeleton = (
  <>
    <Skeleton>
      <Bone className="h-10" />
      <Bone className="h-16" />
    </Skeleton>
    <RowsSkeleton rows={6} />
  </>
);

/** A screen made from a tournament, or else one that says why there is none. */
export const WithTournament = ({query, children}: Props): ReactNode => (
  <LoadedScreen query={query} skeleton={skeleton}>
    {children}
  </LoadedScreen>
);
