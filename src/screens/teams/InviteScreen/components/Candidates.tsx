import type {Candidate} from '@hitoase/contract/teams';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {Card} from '../../../../components/Card';
import {PersonRow} from '../../../../components/PersonRow';
import {Tag} from '../../../../components/Tag';
import {
  useInvite,
  useWithdrawInvite,
} from '../../../../hooks/teams/useSentInvites';
import {popToast} from '../../../../utils/toast';

function CandidateRow({
  id,
  person,
}: {
  id: string;
  person: Candidate;
}): ReactNode {
  const {t} = useTranslation();
  const actions = {invite: useInvite(), withdraw: useWithdrawInvite()};
  const next = person.standing === 'invited' ? 'withdraw' : 'invite';
  return (
    <PersonRow
      person={person}
      control={
        person.standing === 'member' ? (
          <Tag tone="accent-text" label={t('invites.member')} />
        ) : (
          <ActionButton
            // Another button, so that a double tap on Invite doesn't withdraw it.
            key={next}
            variant={next === 'invite' ? 'fill' : 'tonal'}
            compact
            needsNetwork
            label={t(`invites.${next}`)}
            pending={actions[next].pending}
            onPress={() =>
              actions[next].run({id, userId: person.id}, () =>
                popToast(t(`invites.done.${next}`, {name: person.nickname})),
              )
            }
          />
        )
      }
    />
  );
}

export const Candidates = ({
  teamId,
  people,
}: {
  teamId: string;
  people: Candidate[];
}): ReactNode => (
  <Card rows>
    {people.map(person => (
      <CandidateRow key={person.id} id={teamId} person={person} />
    ))}
  </Card>
);
