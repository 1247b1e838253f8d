import {genders, type Gender} from '@hitoase/contract/accounts';
import {genderConditions, type GenderCondition} from '@hitoase/contract/events';
import {regions, type Region} from '@hitoase/contract/regions';
import {sports, type Sport} from '@hitoase/contract/sports';
import {useTranslation} from 'react-i18next';
import {sportGlyphs} from '../art/sportGlyphs';
import type {Option} from '../sheets/OptionSheet';

export function useSportOptions(): Array<Option<Sport>> {
  const {t} = useTranslation('translation', {keyPrefix: 'sports'});
  return sports.map(value => ({
    value,
    label: t(value),
    icon: sportGlyphs[value],
  }));
}

export function useRegionOptions(): Array<Option<Region>> {
  const {t} = useTranslation('translation', {keyPrefix: 'regions'});
  return regions.map(value => ({value, label: t(value)}));
}

export function useGenderOptions(): Array<Option<Gender>> {
  const {t} = useTranslation('translation', {keyPrefix: 'genders'});
  return genders.map(value => ({value, label: t(value)}));
}

export function useGenderConditionOptions(): Array<Option<GenderCondition>> {
  const {t} = useTranslation('translation', {keyPrefix: 'genderConditions'});
  return genderConditions.map(value => ({value, label: t(value)}));
}
