import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BackButton} from '../../../components/BackButton';
import {Screen} from '../../../components/Screen';
import {ScrollBody} from '../../../components/ScrollBody';
import {Loaded} from '../../../components/states/Loaded';
import {Bone, Skeleton} from '../../../components/states/Skeleton';
import {TopBar} from '../../../components/TopBar';
import {useEvent} from '../../../hooks/events/useEvent';
import {EntryBar} from './components/EntryBar';
import {EventBody} from './components/EventBody';
import {HeaderActions} from './components/HeaderActions';

const skeleton = (
  <Skeleton>
    <View className="h-52 bg-raised" />
    <View className="gap-3 px-5 pt-2">
      <Bone className="h-6 w-40" />
      <Bone className="h-8 w-3/4" />
      <Bone className="h-32" />
      <Bone className="h-20" />
      <Bone className="h-20" />
    </View>
  </Skeleton>
);

export function EventDetailScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const query = useEvent(route.params.id);
  const {top} = useSafeAreaInsets();
  const navigation = useNavigation();
  const tournamentId = query.data?.tournamentId;

  useEffect(() => {
    if (tournamentId) {
      navigation.dispatch(
        StackActions.replace('TournamentDetail', {id: tournamentId}),
      );
    }
  }, [navigation, tournamentId]);

  return (
    <Screen>
      {/* Keeps the status bar readable over any photo. */}
      <View
        className="absolute inset-x-0 top-0 z-10 bg-page opacity-70"
        style={{height: top}}
      />
      <View className="absolute left-0 top-0 z-10">
        <TopBar>
          <BackButton />
        </TopBar>
      </View>
      <Loaded query={query} skeleton={skeleton}>
        {event =>
          tournamentId ? (
            skeleton
          ) : (
            <>
              <HeaderActions event={event} />
              <ScrollBody bare onRefresh={query.refetch}>
                <EventBody event={event} />
              </ScrollBody>
              <EntryBar event={event} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
