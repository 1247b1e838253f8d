import type {Affected, Consequence} from '@hitoase/contract/leaving';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import Crown1 from 'iconsax-react-nativejs/dist/esm/Crown1';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import type {Glyph} from '../../../components/Icon';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {useDates} from '../../../hooks/useDates';

const icons: Record<Consequence['kind'], Glyph> = {
  event: CalendarRemove,
  tournament: Cup,
  place: Ticket,
  handover: Crown1,
  closure: People,
};

export function ConsequenceList({
  kind,
  count,
  affected,
}: Consequence): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'leaving'});
  const {format} = useDates();
  const unlisted = count - affected.length;

  function captionOf({startsAt, heirNickname: name}: Affected): string {
    if (kind === 'handover') {
      return name ? t('heir', {name}) : t('unnamedHeir');
    }
    return startsAt ? format(startsAt, 'dayTime') : t('noHeir');
  }

  return (
    <View>
      <SectionHeader title={t(`kinds.${kind}`, {count})} />
      <Card rows>
        {affected.map(item => (
          <ListRow
            key={item.id}
            leading={<IconDisc icon={icons[kind]} />}
            title={item.name}
            caption={captionOf(item)}
          />
        ))}
        {unlisted > 0 && (
          <ListRow tone="soft" title={t('more', {number: unlisted})} />
        )}
      </Card>
    </View>
  );
}
