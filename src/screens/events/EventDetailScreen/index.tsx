import {
  StackActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {SkeletonBlock, Skeleton} from '../../../components/states/Skeleton';
import {WithEvent} from '../components/WithEvent';
import {EventPage} from './components/EventPage';

const skeleton = (
  <Skeleton>
    <SkeletonBlock className="h-32" />
    <SkeletonBlock className="h-6 w-40" />
    <SkeletonBlock className="h-8 w-3/4" />
    <SkeletonBlock className="h-60" />
    <SkeletonBlock className="h-20" />
  </Skeleton>
);

function OpenTournament({id}: {id: string}): null {
  const navigation = useNavigation();
  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront) {
      navigation.dispatch(StackActions.replace('TournamentDetail', {id}));
    }
  }, [navigation, inFront, id]);
  return null;
}

export const EventDetailScreen = ({
  route,
}: StaticScreenProps<{id: string}>): ReactNode => (
  <WithEvent id={route.params.id} skeleton={skeleton}>
    {(event, query) =>
      event.tournamentId ? (
        <OpenTournament id={event.tournamentId} />
      ) : (
        <EventPage event={event} query={query} />
      )
    }
  </WithEvent>
);
