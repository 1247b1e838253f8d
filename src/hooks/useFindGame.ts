import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

/** The way on from a screen with nothing left to do: back to Home. */
export function useFindGame(): {label: string; onPress: () => void} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('notifications.findGame'),
    onPress: () => navigation.navigate('Tabs', {screen: 'Home'}, {pop: true}),
  };
}
