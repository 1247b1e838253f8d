import People from 'iconsax-react-nativejs/dist/esm/People';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomBar} from '../../../../components/BottomBar';
import {Card} from '../../../../components/Card';
import {IconDisc} from '../../../../components/IconDisc';
import {ListRow} from '../../../../components/ListRow';
import {ScrollBody} from '../../../../components/ScrollBody';
import {SectionHeader} from '../../../../components/SectionHeader';
import {useBoard} from '../useBoard';
import {DrawButton} from './DrawButton';
import {EnterTeamButton} from './EnterTeamButton';
import {EntryRow} from './EntryRow';
import {TournamentFacts} from './TournamentFacts';

export function EntriesTab({onDrawn}: {onDrawn: () => void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'entries'});
  const {tournament, inCharge, isMine, refetch} = useBoard();
  const {entries, maxTeams, status} = tournament;
  const [pending = [], accepted = [], rejected = []] = [
    'pending',
    'accepted',
    'rejected',
  ].map(group => entries.filter(entry => entry.status === group));
  const groups = [
    {title: t('pending'), rows: pending, note: String(pending.length)},
    {
      title: t('accepted'),
      rows: accepted,
      note: t('acceptedOf', {accepted: accepted.length, maxTeams}),
    },
    {
      title: t('rejected'),
      rows: rejected.filter(({teamId}) => inCharge || isMine(teamId)),
    },
  ].filter(({rows}) => rows.length > 0);

  return (
    <>
      <ScrollBody onRefresh={refetch}>
        <TournamentFacts />
        {groups.map(({rows, ...header}) => (
          <View key={header.title}>
            <SectionHeader {...header} />
            <Card rows>
              {rows.map(entry => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </Card>
          </View>
        ))}
        {status === 'entry' && groups.length === 0 && (
          <Card rows>
            <ListRow
              leading={<IconDisc icon={People} accent />}
              title={t('none')}
              caption={t('noneMessage', {maxTeams})}
            />
          </Card>
        )}
      </ScrollBody>
      {status === 'entry' && (
        <BottomBar>
          <EnterTeamButton />
          {inCharge && (
            <DrawButton
              accepted={accepted.length}
              pending={pending.length}
              onDrawn={onDrawn}
            />
          )}
        </BottomBar>
      )}
    </>
  );
}
