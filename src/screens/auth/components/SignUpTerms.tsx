import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {AboutRows} from '../../../components/safety/AboutRows';
import {Typography} from '../../../components/Typography';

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
