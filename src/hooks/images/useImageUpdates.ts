import {queryClient} from '../../services/queryClient';
import {useServerEvent} from '../live/useServerEvent';
import {refetchHolders} from './imageCache';

export function useImageUpdates(): void {
  useServerEvent('image:checked', ({id}) => refetchHolders(id));
  // Nothing cached names a photo that has only now become visible.
  useServerEvent('photos:changed', () => queryClient.invalidateQueries());
}
