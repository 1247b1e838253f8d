import type {Badge, BadgeCode} from '@hitoase/contract/badges';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {badgesApi} from '../../services/badgesApi';
import {queryClient} from '../../services/queryClient';
import {useServerEvent} from '../live/useServerEvent';
import {badgesKey, useBadges} from './useBadges';

const SHOWN_MS = 4000;

const refetch = (): Promise<void> =>
  queryClient.invalidateQueries({queryKey: badgesKey});

/** Each new badge in turn, also those earned while the app was closed. */
export function useCelebratedBadge(): Badge | undefined {
  const [over, setOver] = useState<BadgeCode[]>([]);
  const {mutate: markSeen} = useMutation({
    mutationFn: badgesApi.markSeen,
    onSuccess: refetch,
  });
  const badge = useBadges().data?.find(
    ({code, isNew}) => isNew && !over.includes(code),
  );
  const code = badge?.code;

  useServerEvent('badge:earned', refetch);
  useEffect(() => {
    if (code) {
      const timer = setTimeout(() => {
        setOver(codes => [...codes, code]);
        markSeen({code});
      }, SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [code, markSeen]);

  return badge;
}
