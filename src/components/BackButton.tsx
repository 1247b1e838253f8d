import {useNavigation} from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useMyId} from '../store/session';
import {IconButton} from './IconButton';

export function BackButton({variant}: {variant?: 'card' | 'page'}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const first = useMyId() ? 'Tabs' : 'SignIn';
  // A screen that a link opened has nothing under it.
  const goBack = (): void =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({routes: [{name: first}]});
  return (
    <IconButton
      icon={ArrowLeft2}
      label={t('actions.back')}
      variant={variant}
      onPress={goBack}
    />
  );
}
