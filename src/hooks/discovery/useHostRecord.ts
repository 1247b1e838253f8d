import type {HostRecord} from '@hitoase/contract/discovery';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {discoveryApi} from '../../services/discoveryApi';
import {eventKeys} from '../events/eventCache';

export const useHostRecord = (id: string): UseQueryResult<HostRecord> =>
  useQuery({
    queryKey: [...eventKeys.all, 'host', id],
    queryFn: () => discoveryApi.host({id}),
  });
