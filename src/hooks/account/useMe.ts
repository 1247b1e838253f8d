import type {User} from '@hitoase/contract/accounts';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {accountsApi} from '../../services/accountsApi';

export const meKey = ['me'];

export const useMe = (): UseQueryResult<User> =>
  useQuery({queryKey: meKey, queryFn: () => accountsApi.me()});
