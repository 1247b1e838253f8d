import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatYen} from '../../../translations/formats';
import {Typography} from '../Typography';

interface Props {
  yen: number;
  large?: boolean;
}

export function Fee({yen, large}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Typography variant={large ? 'heading' : 'label'} tone="price">
      {yen > 0 ? formatYen(yen) : t('event.free')}
    </Typography>
  );
}
