import type {EventDetail} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useEvent} from '../../hooks/events/useEvent';
import {hasCode} from '../../services/apiError';
import {Screen} from '../Screen';
import {ScreenHeader} from '../ScreenHeader';
import {Loaded, type QueryState} from '../states/Loaded';
import {RowsSkeleton} from '../states/Skeleton';

interface Props {
  id: string;
  title?: string;
  skeleton?: ReactNode;
  children: (event: EventDetail, query: QueryState<EventDetail>) => ReactNode;
}

/** Stands in for a screen while the event that it needs can't be shown. */
export function WithEvent({
  id,
  title,
  skeleton = <RowsSkeleton />,
  children,
}: Props): ReactNode {
  const query = useEvent(id);
  return query.data && !hasCode(query.error, 'not-found') ? (
    children(query.data, query)
  ) : (
    <Screen>
      <ScreenHeader title={title} />
      <View className="px-5">
        <Loaded query={query} skeleton={skeleton}>
          {() => null}
        </Loaded>
      </View>
    </Screen>
  );
}
