import type {Image} from '@hitoase/contract/images';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useInReview} from '../../hooks/images/useInReview';
import {Typography} from '../Typography';

interface Props {
  image: Image;
  className?: string;
}

/** The status of the check, beside a pending photo too small to hold the words. */
export function CheckNote({image, className}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'photos'});
  const inReview = useInReview([image]);
  return (
    <Typography
      aria-live="polite"
      variant="tag"
      tone="warning"
      className={className}>
      {t(inReview ? 'inReview' : 'checking')}
    </Typography>
  );
}
