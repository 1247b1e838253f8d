import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** For a tab, which stays mounted while it is out of sight. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const navigation = useNavigation();
  const onReturn = useEffectEvent(refetch);
  useEffect(() => {
    let hasLeft = false;
    const stops = [
      navigation.addListener('blur', () => (hasLeft = true)),
      navigation.addListener('focus', () => hasLeft && onReturn()),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation]);
}
