import {entrantsOf} from '@hitoase/contract/tournamentState';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Shuffle from 'iconsax-react-nativejs/dist/esm/Shuffle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../../components/Card';
import {IconDisc} from '../../../../components/IconDisc';
import {ListRow} from '../../../../components/ListRow';
import {ScrollBody} from '../../../../components/ScrollBody';
import {SectionHeader} from '../../../../components/SectionHeader';
import {PlanRow} from '../draw/PlanRow';
import {useBoard} from '../useBoard';
import {EntriesBar} from './EntriesBar';
import {EntryRow} from './EntryRow';
import {TournamentFacts} from './TournamentFacts';

function EntryLists(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'entries'});
  const {tournament, inCharge, isMine} = useBoard();
  const {entries, maxTeams} = tournament;
  const accepted = entrantsOf(tournament);
  const pending = entries.filter(({status}) => status === 'pending');
  const rejected = entries.filter(
    ({status, teamId}) => status === 'rejected' && (inCharge || isMine(teamId)),
  );
  const lists = [
    {title: t('pending'), rows: pending, note: String(pending.length)},
    {
      title: t('accepted'),
      rows: accepted,
      note: t('acceptedOf', {accepted: accepted.length, maxTeams}),
    },
    {title: t('rejected'), rows: rejected},
  ].filter(({rows}) => rows.length > 0);

  return lists.length === 0 && tournament.status === 'entry' ? (
    <Card rows>
      <ListRow
        leading={<IconDisc icon={People} />}
        title={t('none')}
        caption={t(inCharge ? 'noneMessage_organiser' : 'noneMessage', {
          maxTeams,
        })}
      />
    </Card>
  ) : (
    lists.map(({rows, ...header}) => (
      <View key={header.title}>
        <SectionHeader {...header} />
        <Card rows>
          {rows.map(entry => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </Card>
      </View>
    ))
  );
}

/** An organiser who is setting up sees their work first, and others the facts. */
export function EntriesTab({
  showFixtures,
}: {
  showFixtures: () => void;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'draw'});
  const {tournament, inCharge, refetch} = useBoard();
  const beforeDraw = tournament.status === 'entry';
  return (
    <>
      {inCharge && beforeDraw ? (
        <ScrollBody onRefresh={refetch}>
          <PlanRow>
            {entrantsOf(tournament).length > 1 && (
              <ListRow
                leading={<IconDisc icon={Shuffle} />}
                title={t('preview')}
                caption={t('previewCaption')}
                onPress={showFixtures}
              />
            )}
          </PlanRow>
          <EntryLists />
          <TournamentFacts />
        </ScrollBody>
      ) : (
        <ScrollBody onRefresh={refetch}>
          <View className="pt-4">
            <TournamentFacts />
          </View>
          <EntryLists />
        </ScrollBody>
      )}
      {beforeDraw && <EntriesBar showFixtures={showFixtures} />}
    </>
  );
}
