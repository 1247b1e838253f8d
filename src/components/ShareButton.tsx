import Share from 'iconsax-react-nativejs/dist/esm/Share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {shareLink} from '../device/shareLink';
import {IconButton} from './IconButton';

interface Props {
  path: string;
  message: string;
}

export function ShareButton({path, message}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={Share}
      label={t('actions.share')}
      onPress={() => shareLink(path, message)}
    />
  );
}
