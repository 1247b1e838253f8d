import {japanDay, shiftDay, type Moment} from '@hitoase/contract/japanTime';
import {toLanguage} from '@hitoase/contract/languages';
import {useTranslation} from 'react-i18next';
import {formatDate, type DateStyle} from '../../translations/formats';
import {useToday} from '../store/clock';

interface Dates {
  format: (moment: Moment, style: DateStyle) => string;
  /** "Today", "Tomorrow" or "Yesterday", if it is one of those. */
  nearDay: (moment: Moment) => string | undefined;
}

/** Formats dates in Japan time and in the user's language. */
export function useDates(): Dates {
  const {t, i18n} = useTranslation('translation', {keyPrefix: 'days'});
  const language = toLanguage(i18n.language);
  const today = useToday();
  return {
    format: (moment, style) => formatDate(moment, style, language),
    nearDay(moment) {
      return {
        [today]: t('today'),
        [shiftDay(today, 1)]: t('tomorrow'),
        [shiftDay(today, -1)]: t('yesterday'),
      }[japanDay(moment)];
    },
  };
}
