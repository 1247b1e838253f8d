import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ActionButton';
import {Card} from '../../../components/Card';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';
import {getDevice} from '../../../device/device';
import {useNotificationsAllowed} from '../../../hooks/notifications/useNotificationSettings';

/** Shown only while the phone keeps this app's notifications off. */
export function PermissionCard(): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'notificationSettings',
  });
  const allowed = useNotificationsAllowed();
  return (
    !allowed && (
      <Card role="alert" className="gap-2">
        <ListRow
          leading={<IconDisc icon={Notification} />}
          tone="warning"
          title={t('denied')}
          caption={t('deniedMessage')}
        />
        <ActionButton
          compact
          label={t('openPhoneSettings')}
          onPress={() => void getDevice().notifier.openSettings()}
        />
      </Card>
    )
  );
}
