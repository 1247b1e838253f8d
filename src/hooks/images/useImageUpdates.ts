import {useServerEvent} from '../live/useServerEvent';
import {refetchHolders} from './imageCache';

export function useImageUpdates(): void {
  useServerEvent('image:checked', ({id}) => refetchHolders(id));
  useServerEvent('image:flagged', ({id}) => refetchHolders(id));
  useServerEvent('photos:changed', ({subjectId}) => refetchHolders(subjectId));
}
