import type {Badge, BadgeCode} from '@hitoase/contract/badges';
import {useMutation} from '@tanstack/react-query';
import difference from 'lodash/difference';
import {useEffect, useState} from 'react';
import {badgesApi} from '../../services/badgesApi';
import {queryClient} from '../../services/queryClient';
import {useServerEvent} from '../live/useServerEvent';
import {badgesKey, useBadges} from './useBadges';

const SHOWN_MS = 4000;

/** Kept with the saved lists, so that it outlasts a restart but not a sign-out. */
const celebratedKey = ['celebrated-badges'];

const celebrated = (): BadgeCode[] =>
  queryClient.getQueryData(celebratedKey) ?? [];

const refetchBadges = (): Promise<void> =>
  queryClient.invalidateQueries({queryKey: badgesKey});

/** Each new badge in turn and once, also those earned while the app was closed. */
export function useCelebratedBadge(paused: boolean): Badge | undefined {
  const [shown, setShown] = useState<Badge>();
  const {mutate: markSeen} = useMutation({mutationFn: badgesApi.markSeen});
  const {data, isSuccess, fetchStatus} = useBadges();
  // Waits for a fresh list, since another device may have shown a saved list's
  // new badges.
  const badges = isSuccess && fetchStatus === 'idle' ? data : undefined;

  useServerEvent('badge:earned', refetchBadges);
  useServerEvent('badge:revoked', refetchBadges);
  useEffect(() => {
    // One that was taken back is celebrated again when it is next earned.
    const missing = badges?.flatMap(({code, earnedAt}) =>
      earnedAt ? [] : code,
    );
    if (missing?.some(code => celebrated().includes(code))) {
      queryClient.setQueryData(
        celebratedKey,
        difference(celebrated(), missing),
      );
    }
  }, [badges]);
  useEffect(() => {
    // Tell the server again about badges that were shown but that it still calls new.
    badges
      ?.filter(({code, isNew}) => isNew && celebrated().includes(code))
      .forEach(({code}) => markSeen({code}));
  }, [badges, markSeen]);
  useEffect(() => {
    const next = badges?.find(
      ({code, isNew}) => isNew && !celebrated().includes(code),
    );
    if (next && !shown && !paused) {
      queryClient.setQueryData(celebratedKey, [...celebrated(), next.code]);
      markSeen({code: next.code});
      setShown(next);
    }
  }, [badges, shown, paused, markSeen]);
  useEffect(() => {
    if (shown) {
      const timer = setTimeout(() => setShown(undefined), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [shown]);

  return paused ? undefined : shown;
}
