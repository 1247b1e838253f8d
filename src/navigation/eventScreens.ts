import {CreateEventScreen} from '../screens/events/CreateEventScreen';
import {EditEventScreen} from '../screens/events/EditEventScreen';
import {EntrantsScreen} from '../screens/events/EntrantsScreen';
import {EventDetailScreen} from '../screens/events/EventDetailScreen';
import {ScheduleScreen} from '../screens/events/ScheduleScreen';
import {VenuePinScreen} from '../screens/venues/VenuePinScreen';
import {VenueSearchScreen} from '../screens/venues/VenueSearchScreen';

/** A notice about another event opens a screen of its own, with its own state. */
const getId = ({params}: {params?: {id?: string}}): string | undefined =>
  params?.id;

export const eventScreens = {
  EventDetail: {screen: EventDetailScreen, linking: 'events/:id', getId},
  EditEvent: {screen: EditEventScreen, linking: 'events/:id/edit', getId},
  Entrants: {screen: EntrantsScreen, linking: 'events/:id/entrants', getId},
  CreateEvent: {screen: CreateEventScreen, linking: 'new-event'},
  Schedule: {screen: ScheduleScreen, linking: 'schedule'},
  VenueSearch: VenueSearchScreen,
  // From iOS 26, a drag anywhere goes back, also one that is meant for the map.
  VenuePin: {
    screen: VenuePinScreen,
    options: {fullScreenGestureEnabled: false},
  },
};
