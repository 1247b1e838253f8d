import type {Entrant} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../../components/Avatar';
import {ListRow} from '../../../../components/ListRow';
import {Sheet} from '../../../../components/sheets/Sheet';
import {Tag} from '../../../../components/Tag';
import type {SheetState} from '../../../../hooks/useSheet';

export function EntrantsSheet({
  entrants,
  ...sheet
}: SheetState & {entrants: Entrant[]}): ReactNode {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheet}
      title={t('event.entrants')}
      message={entrants.length === 0 ? t('event.noEntrants') : undefined}>
      <View>
        {entrants.map(entrant => (
          <ListRow
            key={entrant.id}
            leading={<Avatar of={entrant} />}
            title={entrant.nickname}
            caption={t(`regions.${entrant.region}`)}
            note={
              entrant.status === 'waitlisted' && (
                <Tag tone="warning" label={t('event.standing.waitlisted')} />
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
