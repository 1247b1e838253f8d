import Global from 'iconsax-react-nativejs/dist/esm/Global';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {setFilters, useFilters} from '../../store/filters';
import {ActionButton} from '../ActionButton';

/** Ends a prefecture's list. It lifts that filter and keeps the others. */
export function AllJapanOffer(): ReactNode {
  const {t} = useTranslation();
  const {region} = useFilters();
  return (
    region && (
      <ActionButton
        variant="tonal"
        compact
        icon={Global}
        label={t('filters.showAllJapan')}
        className="mt-2 min-w-44 self-center"
        onPress={() => setFilters({region: undefined})}
      />
    )
  );
}
