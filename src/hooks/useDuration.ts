import {useTranslation} from 'react-i18next';

/** Formats a number of minutes, as "1 hour 30 min". */
export function useDuration(): (minutes: number) => string {
  const {t} = useTranslation('translation', {keyPrefix: 'event'});
  return minutes =>
    t('length', {
      hours: minutes >= 60 ? t('hours', {count: Math.floor(minutes / 60)}) : '',
      minutes: minutes % 60 ? t('minutes', {count: minutes % 60}) : '',
    }).trim();
}
