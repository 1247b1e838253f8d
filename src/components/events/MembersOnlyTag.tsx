import type {EventSummary} from '@hitoase/contract/events';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Tag} from '../Tag';

export function MembersOnlyTag({event}: {event: EventSummary}): ReactNode {
  const {t} = useTranslation();
  return (
    event.membersOnly && (
      <Tag icon={Lock} tone="info" label={t('teamEvents.membersOnly')} />
    )
  );
}
