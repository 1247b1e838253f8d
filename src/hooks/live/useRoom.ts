import type {Room} from '@hitoase/contract/socket';
import {useEffect, useRef, useState} from 'react';
import {watchRoom, type RoomWatcher} from '../../services/rooms';

/** Stays in a room while mounted, and says whether its events are arriving. */
export function useRoom(
  {type, id}: Room,
  watcher: Omit<RoomWatcher, 'onInterrupted'>,
): boolean {
  const [liveId, setLiveId] = useState<string>();
  const latest = useRef(watcher);
  useEffect(() => {
    latest.current = watcher;
  });

  useEffect(
    () =>
      watchRoom(
        {type, id},
        {
          onJoined(greeting) {
            setLiveId(id);
            latest.current.onJoined?.(greeting);
          },
          onClosed() {
            setLiveId(undefined);
            latest.current.onClosed?.();
          },
          onInterrupted: () => setLiveId(undefined),
        },
      ),
    [type, id],
  );

  return liveId === id;
}
