import {isRestricted, type EventDetail} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {useGenderOptions} from '../../../../components/form/options';
import {OptionSheet} from '../../../../components/sheets/OptionSheet';
import {useMe} from '../../../../hooks/account/useMe';
import {useUpdateMe} from '../../../../hooks/account/useUpdateMe';
import {useJoinEvent} from '../../../../hooks/events/useEntry';
import {useSheet} from '../../../../hooks/useSheet';

export function JoinButton({
  event: {id, status, genderCondition},
}: {
  event: EventDetail;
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
