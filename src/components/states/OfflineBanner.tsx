import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnline} from '../../store/connection';
import {Banner} from './Banner';

export function OfflineBanner({className}: {className?: string}): ReactNode {
  const {t} = useTranslation();
  const online = useOnline();
  return (
    !online && (
      <Banner
        icon={CloudCross}
        tone="warning"
        text={t('states.offline')}
        className={className}
      />
    )
  );
}
