import type {EventSummary, SchedulePeriod} from '@hitoase/contract/events';
import {eventsApi} from '../../services/eventsApi';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';
import {eventKeys} from './eventCache';

export const useSchedule = (period: SchedulePeriod): PagedQuery<EventSummary> =>
  usePagedQuery([...eventKeys.schedule, period], cursor =>
    eventsApi.schedule({period, cursor}),
  );
