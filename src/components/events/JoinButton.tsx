import {isRestricted, type EventDetail} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../ActionButton';
import {useGenderOptions} from '../form/options';
import {OptionSheet} from '../sheets/OptionSheet';
import {useMe} from '../../hooks/account/useMe';
import {useUpdateMe} from '../../hooks/account/useUpdateMe';
import {useJoinEvent} from '../../hooks/events/useEntry';
import {useSheet} from '../../hooks/useSheet';

export function JoinButton({
  event: {id, status, genderCondition},
  compact,
}: {
  event: EventDetail;
  compact?: boolean;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event'});
  const {data: me} = useMe();
  const genders = useGenderOptions();
  const join = useJoinEvent();
  const updateMe = useUpdateMe();
  const [genderSheet, askGender] = useSheet();
  const mustAsk = isRestricted(genderCondition) && me?.gender === null;

  return (
    <>
      <ActionButton
        needsNetwork
        compact={compact}
        label={t(status === 'full' ? 'joinWaitlist' : 'join')}
        pending={join.pending || updateMe.pending}
        onPress={mustAsk ? askGender : () => join.run({id})}
      />
      <OptionSheet
        {...genderSheet}
        title={t('askGender')}
        message={t('askGenderMessage')}
        options={genders}
        onPick={gender => updateMe.run({gender}, () => join.run({id}))}
      />
    </>
  );
}
