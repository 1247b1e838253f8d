import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../../../translations/formats';
import type {Table} from '../../../../../translations/tournament/tables';
import {Card} from '../../../../components/Card';
import {Tag} from '../../../../components/Tag';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {SlidingRows} from './SlidingRows';

export function Placings({table}: {table: Table}): ReactNode {
  const {t, i18n} = useTranslation('translation', {keyPrefix: 'standings'});
  const narrow = useIsNarrow();
  return (
    <Card rows>
      <SlidingRows
        key={`${narrow} ${i18n.language}`}
        rows={table.rows}
        partsOf={({name, rank, placing, won, lost}) => ({
          label: dotted(name, placing ?? (rank ? t('place', {rank}) : null)),
          withAvatar: !narrow,
          caption: t('record', {won, lost}),
          trailing: placing && (
            <Tag
              icon={rank === 1 ? Cup : undefined}
              tone={(rank ?? 1) === 1 ? 'success' : 'soft'}
              label={placing}
            />
          ),
        })}
      />
    </Card>
  );
}
