import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatYen} from '../../../translations/formats';
import {Typography} from '../Typography';

interface Props {
  /** Null if nobody gave one. */
  yen: number | null;
  large?: boolean;
}

export function Fee({yen, large}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    yen !== null && (
      <Typography variant={large ? 'heading' : 'label'} tone="price">
        {yen > 0 ? formatYen(yen) : t('event.free')}
      </Typography>
    )
  );
}
