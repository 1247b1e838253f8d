import type {EventDetail} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {FieldCover} from '../../../../components/art/FieldCover';
import {Gallery} from '../../../../components/images/Gallery';
import {Typography} from '../../../../components/Typography';
import {EventFacts} from './EventFacts';
import {EventTags} from './EventTags';
import {HostCard} from './HostCard';
import {PlacesCard} from './PlacesCard';

export const EventBody = ({event}: {event: EventDetail}): ReactNode => (
  <>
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
  </>
);
