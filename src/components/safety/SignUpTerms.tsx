import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../Card';
import {Typography} from '../Typography';
import {AboutRows} from './AboutRows';

export function SignUpTerms(): ReactNode {
  const {t} = useTranslation();
  return (
    <Card rows className="mt-2">
      <Typography tone="soft" className="pb-1 pt-2">
        {t('about.signUpNote')}
      </Typography>
      <AboutRows />
    </Card>
  );
}
