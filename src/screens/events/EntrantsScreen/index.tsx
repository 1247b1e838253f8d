import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../../translations/formats';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useDates} from '../../../hooks/useDates';
import {WithEvent} from '../components/WithEvent';
import {EntrantLists} from './components/EntrantLists';

export function EntrantsScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const {t} = useTranslation();
  const {format} = useDates();
  const title = t('entrants.title');
  return (
    <WithEvent id={route.params.id} title={title}>
      {event => (
        <Screen>
          <ScreenHeader
            title={title}
            subtitle={dotted(format(event.startsAt, 'day'), event.title)}
          />
          <EntrantLists event={event} />
        </Screen>
      )}
    </WithEvent>
  );
}
