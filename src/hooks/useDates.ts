import {japanDay, shiftDay, type Moment} from '@hitoase/contract/japanTime';
import type {Language} from '@hitoase/contract/languages';
import {useTranslation} from 'react-i18next';
import {formatDate, type DateStyle} from '../../translations/formats';

interface Dates {
  format: (moment: Moment, style: DateStyle) => string;
  /** "Today", "Tomorrow" or "Yesterday", if it is one of those. */
  nearDay: (moment: Moment) => string | undefined;
}

/** Words dates in Japan time and in the user's language. */
export function useDates(): Dates {
  const {t, i18n} = useTranslation('translation', {keyPrefix: 'days'});
  return {
    format: (moment, style) =>
      formatDate(moment, style, i18n.language as Language),
    nearDay(moment) {
      const today = japanDay(Date.now());
      return {
        [today]: t('today'),
        [shiftDay(today, 1)]: t('tomorrow'),
        [shiftDay(today, -1)]: t('yesterday'),
      }[japanDay(moment)];
    },
  };
}
