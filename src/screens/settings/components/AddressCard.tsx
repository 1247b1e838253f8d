import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ActionButton';
import {Card} from '../../../components/Card';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';
import {useIsNarrow} from '../../../hooks/useIsNarrow';

interface Props {
  email: string;
  onChange: () => void;
}

/** Shows where a code is sent, so that the user can spot a typo. */
export function AddressCard({email, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const narrow = useIsNarrow();
  return (
    <Card rows>
      <ListRow
        leading={!narrow && <IconDisc accent icon={Sms} />}
        title={email}
        control={
          <ActionButton
            variant="text"
            compact
            label={t('changeEmail.action')}
            onPress={onChange}
          />
        }
      />
    </Card>
  );
}
