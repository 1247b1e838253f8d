import type {EventDetail} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import type {QueryState} from '../../../components/states/Loaded';
import {LoadedScreen} from '../../../components/states/LoadedScreen';
import {useEvent} from '../../../hooks/events/useEvent';

interface Props {
  id: string;
  title?: string;
  skeleton?: ReactNode;
  children: (event: EventDetail, query: QueryState<EventDetail>) => ReactNode;
}

/** A screen made from one event, which is kept live. */
export function WithEvent({id, children, ...screen}: Props): ReactNode {
  const query = useEvent(id);
  return (
    <LoadedScreen query={query} {...screen}>
      {event => children(event, query)}
    </LoadedScreen>
  );
}
