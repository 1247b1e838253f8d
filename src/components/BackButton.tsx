import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useGoBack} from '../hooks/useGoBack';
import {IconButton} from './IconButton';

export function BackButton({variant}: {variant?: 'card' | 'page'}): ReactNode {
  const {t} = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon={ArrowLeft2}
      label={t('actions.back')}
      variant={variant}
      onPress={goBack}
    />
  );
}
