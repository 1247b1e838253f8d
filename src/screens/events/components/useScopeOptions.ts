import {useTranslation} from 'react-i18next';
import type {Option} from '../../../components/sheets/OptionSheet';

/** The values of `andLater`: this week alone, or the later ones too. */
export function useScopeOptions(laterWeeks: number): Array<Option<boolean>> {
  const {t} = useTranslation('translation', {keyPrefix: 'series'});
  return [
    {value: false, label: t('thisOne')},
    {value: true, label: t('andLater', {count: laterWeeks})},
  ];
}
