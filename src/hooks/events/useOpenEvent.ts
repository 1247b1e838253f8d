import type {EventSummary} from '@hitoase/contract/events';
import {useNavigation} from '@react-navigation/native';

/** Opens an event's screen, or its tournament's. */
export function useOpenEvent(): (event: EventSummary) => void {
  const navigation = useNavigation();
  return ({id, tournamentId}) =>
    tournamentId
      ? navigation.navigate('TournamentDetail', {id: tournamentId})
      : navigation.navigate('EventDetail', {id});
}
