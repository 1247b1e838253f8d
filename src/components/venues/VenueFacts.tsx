import type {Place} from '@hitoase/contract/venues';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../IconDisc';
import {ListRow} from '../ListRow';
import {PinnedMap} from '../map/PinnedMap';

interface Props {
  name: string;
  at: Omit<Place, 'name'>;
}

/** A venue's row and its pin, for a card of rows. */
export function VenueFacts({name, at}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <ListRow
        leading={<IconDisc icon={Location} />}
        title={name}
        caption={t(`regions.${at.region}`)}
      />
      <PinnedMap
        at={at}
        label={t('venue.map')}
        className="mb-2 mt-1.5 h-28 rounded-2xl"
      />
    </>
  );
}
