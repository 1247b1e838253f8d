import {isGoingAhead, type EventDetail} from '@hitoase/contract/events';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FieldCover} from '../../../../components/art/FieldCover';
import {Gallery} from '../../../../components/images/Gallery';
import {LinkedText} from '../../../../components/LinkedText';
import {Screen} from '../../../../components/Screen';
import {ScrollBody} from '../../../../components/ScrollBody';
import {Banner} from '../../../../components/states/Banner';
import type {QueryState} from '../../../../components/states/Loaded';
import {StaleBanner} from '../../../../components/states/StaleBanner';
import {Typography} from '../../../../components/Typography';
import {useMyId} from '../../../../store/session';
import {EntryBar} from './EntryBar';
import {EventAnnouncements} from './EventAnnouncements';
import {EventFacts} from './EventFacts';
import {EventHeader} from './EventHeader';
import {EventTags} from './EventTags';
import {HostCard} from './HostCard';
import {MissingMembers} from './MissingMembers';
import {PlacesCard} from './PlacesCard';

interface Props {
  event: EventDetail;
  query: QueryState<EventDetail>;
}

const COVER_HEIGHT = 224;
/** How much of the cover shows between the header and the page. */
const COVER_IN_VIEW = 124;

export function EventPage({event, query}: Props): ReactNode {
  const myId = useMyId();
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const [overCover, setOverCover] = useState(true);
  return (
    <Screen>
      <EventHeader event={event} overCover={overCover} />
      <ScrollBody
        bare
        onRefresh={query.refetch}
        onScroll={({nativeEvent}) =>
          setOverCover(nativeEvent.contentOffset.y < COVER_IN_VIEW)
        }>
        <View style={{height: top + COVER_HEIGHT}}>
          <FieldCover sport={event.sport} />
          <Gallery images={event.photos} reportable={event.hostId !== myId} />
        </View>
        <View className="-mt-6 rounded-t-3xl bg-page pt-5">
          <StaleBanner query={query} />
          <View className="gap-3 px-5">
            <EventTags event={event} />
            <Typography role="heading" variant="title">
              {event.title}
            </Typography>
            {event.cancelReason ? (
              <Banner
                icon={InfoCircle}
                tone="ink"
                text={t('event.cancel.because', {reason: event.cancelReason})}
              />
            ) : null}
            <EventAnnouncements event={event} />
            <EventFacts event={event} />
            <PlacesCard event={event} />
            {event.description ? (
              <Typography selectable tone="soft">
                <LinkedText text={event.description} />
              </Typography>
            ) : null}
            <HostCard event={event} />
            {event.hostId === myId &&
              event.hostTeamId !== null &&
              isGoingAhead(event) && <MissingMembers eventId={event.id} />}
          </View>
        </View>
      </ScrollBody>
      <EntryBar event={event} />
    </Screen>
  );
}
