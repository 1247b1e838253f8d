import {codeMinutes, type User} from '@hitoase/contract/accounts';
import {useNavigation} from '@react-navigation/native';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import SmsNotification from 'iconsax-react-nativejs/dist/esm/SmsNotification';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';

export function EmailReminder({me}: {me: User}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const open = (): void =>
    navigation.navigate('ConfirmEmail', {
      email: me.email,
      // The code that was mailed at sign-up may still work.
      hasCode:
        differenceInMinutes(Date.now(), me.createdAt) < codeMinutes.confirm,
    });
  return (
    <Card rows>
      <ListRow
        leading={<IconDisc icon={SmsNotification} />}
        title={t('confirmEmail.reminder')}
        caption={me.email}
        onPress={open}
      />
    </Card>
  );
}
