import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {FieldCover} from '../../../components/art/FieldCover';
import {BackButton} from '../../../components/BackButton';
import {Gallery} from '../../../components/images/Gallery';
import {Screen} from '../../../components/Screen';
import {ScrollBody} from '../../../components/ScrollBody';
import {Loaded} from '../../../components/states/Loaded';
import {Bone, Skeleton} from '../../../components/states/Skeleton';
import {TopBar} from '../../../components/TopBar';
import {Typography} from '../../../components/Typography';
import {useEvent} from '../../../hooks/events/useEvent';
import {EntryBar} from './components/EntryBar';
import {EventFacts} from './components/EventFacts';
import {EventTags} from './components/EventTags';
import {HeaderActions} from './components/HeaderActions';
import {HostCard} from './components/HostCard';
import {PlacesCard} from './components/PlacesCard';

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
                <View className="h-60">
                  <FieldCover sport={event.sport} />
                  <Gallery images={event.photos} />
                </View>
                <View className="-mt-6 gap-3 rounded-t-3xl bg-page px-5 pt-5">
                  <EventTags event={event} />
                  <Typography role="heading" variant="title">
                    {event.title}
                  </Typography>
                  <EventFacts event={event} />
                  <PlacesCard event={event} />
                  <HostCard event={event} />
                  <Typography selectable tone="soft">
                    {event.description}
                  </Typography>
                </View>
              </ScrollBody>
              <EntryBar event={event} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
