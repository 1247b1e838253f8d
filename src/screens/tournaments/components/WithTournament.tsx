import type {Tournament} from '@hitoase/contract/tournaments';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {Loaded, type QueryState} from '../../../components/states/Loaded';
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
  <View className="gap-3 px-5">
    <Skeleton>
      <Bone className="h-10" />
      <Bone className="h-16" />
    </Skeleton>
    <RowsSkeleton rows={6} />
  </View>
);

/** A screen made from a tournament, or else one that says why there is none. */
export const WithTournament = ({query, children}: Props): ReactNode => (
  <Loaded
    query={query}
    skeleton={skeleton}
    frame={state => (
      <Screen>
        <ScreenHeader />
        {state}
      </Screen>
    )}>
    {children}
  </Loaded>
);
