import type {Attendance, Tick} from '@hitoase/contract/attendance';
import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {attendanceApi} from '../../services/attendanceApi';
import {queryClient} from '../../services/queryClient';
import {useAction, type Action, type ActionOf} from '../useAction';
import {eventKeys, refetchEvents} from './eventCache';

/** Under the event's key, so that the totals follow joins and cancellations. */
const keyOf = (id: string): QueryKey => [...eventKeys.detail(id), 'attendance'];

export const useAttendance = (
  id: string,
  enabled: boolean,
): UseQueryResult<Attendance> =>
  useQuery({
    queryKey: keyOf(id),
    queryFn: () => attendanceApi.read({id}),
    enabled,
  });

export const useSetTick = (
  id: string,
  userId: string,
  tick: Tick,
): Action<boolean> =>
  useAction(
    on => attendanceApi.tick({id, userId, [tick]: on}),
    (_, on) => {
      queryClient.setQueryData<Attendance>(
        keyOf(id),
        attendance =>
          attendance && {
            ...attendance,
            [tick]: attendance[tick]
              .filter(other => other !== userId)
              .concat(on ? userId : []),
          },
      );
      refetchEvents(keyOf(id));
    },
  );

export const useFreePlace = (): ActionOf<typeof attendanceApi.freePlace> =>
  useAction(attendanceApi.freePlace, () => refetchEvents());
