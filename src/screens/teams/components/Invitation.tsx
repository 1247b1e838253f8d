import type {TeamPreview} from '@hitoase/contract/teams';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar} from '../../../components/BottomBar';
import {Card} from '../../../components/Card';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';
import {PersonRow} from '../../../components/PersonRow';
import {Tag} from '../../../components/Tag';
import {TeamPage} from './TeamPage';

interface Props {
  team: TeamPreview;
  /** The buttons that answer it. */
  children: ReactNode;
}

/** A team as someone sees it before joining. */
export function Invitation({team, children}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <TeamPage team={team}>
        <Card rows>
          <PersonRow
            person={team.owner}
            note={<Tag tone="price" label={t('teams.owner')} />}
          />
          <ListRow
            leading={<IconDisc icon={Messages2} />}
            title={t(
              team.joined ? 'invites.alreadyIn' : 'invites.youAreInvited',
            )}
            caption={t('invites.whatMembersGet')}
          />
        </Card>
      </TeamPage>
      <BottomBar>{children}</BottomBar>
    </>
  );
}
