import {INVITE_LINK_DAYS} from '@hitoase/contract/teams';
import {useNavigation} from '@react-navigation/native';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {Card} from '../../../../components/Card';
import {IconDisc} from '../../../../components/IconDisc';
import {ListRow} from '../../../../components/ListRow';
import {shareLink} from '../../../../device/shareLink';
import {
  useCreateLink,
  useRevokeLinks,
} from '../../../../hooks/teams/useSentInvites';
import {useTeam} from '../../../../hooks/teams/useTeam';
import {useDates} from '../../../../hooks/useDates';
import {popToast} from '../../../../utils/toast';

interface Props {
  teamId: string;
  linksExpireAt: string | null;
}

export function LinkCard({teamId: id, linksExpireAt}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'invites.link'});
  const {format} = useDates();
  const name = useTeam(id).data?.name;
  const navigation = useNavigation();
  const create = useCreateLink();
  const revoke = useRevokeLinks();
  const question = {
    title: t('revokeTitle'),
    message: t('revokeMessage'),
    action: t('revoke'),
    destructive: true,
  };

  return (
    <Card className="gap-2">
      <ListRow
        leading={<IconDisc icon={Link21} accent />}
        title={t('title')}
        caption={
          linksExpireAt
            ? t('worksUntil', {time: format(linksExpireAt, 'dayTime')})
            : t('worksFor', {days: INVITE_LINK_DAYS})
        }
      />
      <ActionButton
        compact
        needsNetwork
        label={t('share')}
        disabled={!name}
        pending={create.pending}
        onPress={() =>
          create.run(
            {id},
            ({token}) =>
              // A slow answer must not open the share sheet over another screen.
              navigation.isFocused() &&
              shareLink(`team-invites/${token}`, t('message', {name})),
          )
        }
      />
      {linksExpireAt ? (
        <ActionButton
          variant="outline"
          compact
          needsNetwork
          label={t('revoke')}
          pending={revoke.pending}
          onPress={() =>
            revoke.confirmThenRun(question, {id}, () => popToast(t('revoked')))
          }
        />
      ) : null}
    </Card>
  );
}
