import {isGoingAhead} from '@hitoase/contract/events';
import {FAVOURITES_MAX} from '@hitoase/contract/favourites';
import {useNavigation} from '@react-navigation/native';
import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Icon, type Glyph} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Typography} from '../../../components/Typography';
import {useSchedule} from '../../../hooks/events/useSchedule';
import {useFavourites} from '../../../hooks/favourites/useFavourites';

interface RowProps {
  icon: Glyph;
  title: string;
  note?: string;
  onPress: () => void;
}

const Row = ({icon, note, ...row}: RowProps): ReactNode => (
  <ListRow
    {...row}
    leading={<Icon glyph={icon} size={22} />}
    note={
      <Typography variant="caption" tone="soft">
        {note}
      </Typography>
    }
  />
);

export function ProfileRows(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const schedule = useSchedule('upcoming');
  const coming = schedule.data?.filter(isGoingAhead).length;
  const events = `${coming}${schedule.hasNextPage ? '+' : ''}`;
  const used = useFavourites().data?.length;
  return (
    <Card rows>
      <Row
        icon={CalendarTick}
        title={t('mySchedule.title')}
        note={coming ? t('mySchedule.coming', {events}) : undefined}
        onPress={() => navigation.navigate('Schedule')}
      />
      <Row
        icon={Heart}
        title={t('favourites.title')}
        note={
          used ? t('favourites.used', {used, limit: FAVOURITES_MAX}) : undefined
        }
        onPress={() => navigation.navigate('Favourites')}
      />
    </Card>
  );
}
