import type {Badge} from '@hitoase/contract/badges';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {badgesApi} from '../../services/badgesApi';

export const badgesKey = ['badges'];

export function useBadges(): UseQueryResult<Badge[]> {
  const {language} = useTranslation().i18n;
  return useQuery({
    queryKey: [...badgesKey, language],
    queryFn: async () => (await badgesApi.list()).items,
  });
}
