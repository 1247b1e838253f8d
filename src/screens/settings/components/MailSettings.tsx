import {useNavigation} from '@react-navigation/native';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../../components/LinkRow';
import {SwitchRow} from '../../../components/SwitchRow';
import {useMe} from '../../../hooks/account/useMe';
import {useSetMail} from '../../../hooks/notifications/useNotificationSettings';
import {RowGroup} from './RowGroup';

export function MailSettings({on}: {on: boolean}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'notificationMail'});
  const navigation = useNavigation();
  const {data: me} = useMe();
  const {run, pending} = useSetMail();
  return (
    <RowGroup title={t('group')}>
      <SwitchRow
        title={t('switch')}
        caption={t('caption')}
        on={on}
        pending={pending}
        onChange={wantsMail => run({wantsMail})}
      />
      {on && me?.emailConfirmed === false && (
        <LinkRow
          icon={Sms}
          tone="warning"
          title={t('confirmFirst')}
          onPress={() =>
            navigation.navigate('ConfirmEmail', {
              email: me.email,
              hasCode: false,
            })
          }
        />
      )}
    </RowGroup>
  );
}
