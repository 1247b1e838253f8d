import {monthOf} from '@hitoase/contract/months';
import {useState} from 'react';

/** The month that a calendar is turned to. It goes back when `day` changes. */
export function useShownMonth(day: string): [string, (month: string) => void] {
  const [shown, setShown] = useState({day, month: monthOf(day)});
  if (shown.day !== day) {
    setShown({day, month: monthOf(day)});
  }
  return [shown.month, month => setShown({day, month})];
}
