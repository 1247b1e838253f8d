import {useIsFocused, useNavigationState} from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAndroidBack} from '../hooks/useAndroidBack';
import {useGoBack} from '../hooks/useGoBack';
import {IconButton} from './IconButton';

export function BackButton({variant}: {variant?: 'card' | 'page'}): ReactNode {
  const {t} = useTranslation();
  const goBack = useGoBack();
  // Android would close the app from a screen that a link started it on.
  const alone = useNavigationState(({routes}) => routes.length === 1);
  useAndroidBack(useIsFocused() && alone, goBack);
  return (
    <IconButton
      icon={ArrowLeft2}
      label={t('actions.back')}
      variant={variant}
      onPress={goBack}
    />
  );
}
