import {isGoingAhead} from '@hitoase/contract/events';
import {useNavigation} from '@react-navigation/native';
import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Icon, type Glyph} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Typography} from '../../../components/Typography';
import {useSchedule} from '../../../hooks/events/useSchedule';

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
  return (
    <Card rows>
      <Row
        icon={CalendarTick}
        title={t('mySchedule.title')}
        note={coming ? t('mySchedule.coming', {events}) : undefined}
        onPress={() => navigation.navigate('Schedule')}
      />
    </Card>
  );
}
