import {useNavigationState, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

/**
 * Refetches when the user switches back to this tab. Going back from an event
 * doesn't count, or browsing would reload a long list again and again.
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
