import type {ReactNode} from 'react';
import {Screen} from '../Screen';
import {ScreenHeader} from '../ScreenHeader';
import {ScrollBody} from '../ScrollBody';
import {Loaded, type QueryState} from './Loaded';
import {RowsSkeleton} from './Skeleton';

interface Props<Data> {
  query: QueryState<Data>;
  title?: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A whole screen made from a query's data, or else one that says why there is none. */
export const LoadedScreen = <Data,>({
  title,
  skeleton = <RowsSkeleton />,
  ...loaded
}: Props<Data>): ReactNode => (
  <Loaded
    {...loaded}
    skeleton={skeleton}
    frame={state => (
      <Screen>
        <ScreenHeader title={title} />
        <ScrollBody>{state}</ScrollBody>
      </Screen>
    )}
  />
);
