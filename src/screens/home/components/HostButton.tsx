import {useNavigation} from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuButton} from '../../../components/sheets/MenuButton';

export function HostButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuButton
      variant="accent"
      icon={Add}
      label={t('home.host')}
      title={t('home.hostWhat')}
      items={[
        {
          label: t('eventForm.create'),
          caption: t('home.hostEventCaption'),
          icon: CalendarAdd,
          onPress: () => navigation.navigate('CreateEvent'),
        },
        {
          label: t('tournament.host'),
          caption: t('home.hostTournamentCaption'),
          icon: Cup,
          onPress: () => navigation.navigate('CreateTournament'),
        },
      ]}
    />
  );
}
