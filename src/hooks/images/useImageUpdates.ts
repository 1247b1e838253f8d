import {useState} from 'react';
import {useServerEvent} from '../live/useServerEvent';
import {refetchHolders} from './imageCache';

export function useImageUpdates(): void {
  useServerEvent('image:checked', ({id}) => refetchHolders(id));
  useServerEvent('photos:changed', ({subjectId}) => refetchHolders(subjectId));
}

/** The ids of the user's images that were rejected while the screen was open. */
export function useRejectedIds(): string[] {
  const [ids, setIds] = useState<string[]>([]);
  useServerEvent('image:checked', ({id, status}) => {
    if (status === 'rejected') {
      setIds(others => [...others, id]);
    }
  });
  return ids;
}
