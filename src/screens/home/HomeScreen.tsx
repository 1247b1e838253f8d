import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {sportGlyphs} from '../../components/art/sportGlyphs';
import {EventsByDay} from '../../components/events/EventsByDay';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useEventList} from '../../hooks/discovery/useEventList';
import {HomeHeader} from './components/HomeHeader';

export function HomeScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'home'});
  const events = useEventList({});
  return (
    <Screen>
      <HomeHeader />
      <EventsByDay
        query={events}
        empty={
          <EmptyState
            icon={sportGlyphs.other}
            title={t('empty')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
