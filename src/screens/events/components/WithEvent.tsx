import type {EventDetail} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {Loaded} from '../../../components/states/Loaded';
import {RowsSkeleton} from '../../../components/states/Skeleton';
import {useEvent} from '../../../hooks/events/useEvent';

interface Props {
  id: string;
  title: string;
  children: (event: EventDetail) => ReactNode;
}

/** Stands in for a screen until the event that it needs has loaded. */
export function WithEvent({id, title, children}: Props): ReactNode {
  const query = useEvent(id);
  return query.data ? (
    children(query.data)
  ) : (
    <Screen>
      <ScreenHeader title={title} />
      <View className="px-5">
        <Loaded query={query} skeleton={<RowsSkeleton />}>
          {children}
        </Loaded>
      </View>
    </Screen>
  );
}
