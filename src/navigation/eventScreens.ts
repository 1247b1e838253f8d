import {EventDetailScreen} from '../screens/events/EventDetailScreen';

export const eventScreens = {
  EventDetail: {screen: EventDetailScreen, linking: 'events/:id'},
};
