import {useNavigationState, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

/**
 * For a tab, which stays mounted while another one shows newer data. Back from
 * an event is no such return, or browsing would load a long list again and again.
 */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const {key} = useRoute();
  const selected = useNavigationState(
    ({routes, index}) => routes[index]?.key === key,
  );
  const wasSelected = useRef(selected);
  const onReturn = useEffectEvent(refetch);
  useEffect(() => {
    if (selected && !wasSelected.current) {
      onReturn();
    }
    wasSelected.current = selected;
  }, [selected]);
}
