import {focusManager, useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {accountsApi} from '../../services/accountsApi';
import {queryClient} from '../../services/queryClient';
import {useOnline} from '../../store/connection';
import {meKey} from './useMe';

/** Keeps the streak: tells the server each time the app comes to the front. */
export function useRecordVisits(): void {
  const online = useOnline();
  const {mutate} = useMutation({
    mutationFn: () => accountsApi.visit(),
    onSuccess: () => queryClient.invalidateQueries({queryKey: meKey}),
    retry: 3,
  });

  useEffect(() => {
    const visit = (inFront: boolean): void => {
      if (inFront && online) {
        mutate();
      }
    };
    visit(focusManager.isFocused());
    return focusManager.subscribe(visit);
  }, [online, mutate]);
}
