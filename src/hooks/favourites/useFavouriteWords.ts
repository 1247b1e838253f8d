import type {Favourite} from '@hitoase/contract/favourites';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../translations/formats';

export function useFavouriteWords({region, sport, gender}: Favourite): {
  title: string;
  caption: string;
} {
  const {t} = useTranslation();
  return {
    title: t(`sports.${sport}`),
    caption: dotted(t(`regions.${region}`), t(`genderConditions.${gender}`)),
  };
}
