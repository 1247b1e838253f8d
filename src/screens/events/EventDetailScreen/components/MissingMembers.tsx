import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../../components/Card';
import {FirstFew} from '../../../../components/FirstFew';
import {ListRow} from '../../../../components/ListRow';
import {PersonRow} from '../../../../components/PersonRow';
import {SectionHeader} from '../../../../components/SectionHeader';
import {Loaded} from '../../../../components/states/Loaded';
import {RowsSkeleton} from '../../../../components/states/Skeleton';
import {useMissingMembers} from '../../../../hooks/events/useTeamEvents';

/** For the owner of the team that hosts the event. */
export function MissingMembers({eventId}: {eventId: string}): ReactNode {
  const {t} = useTranslation();
  const query = useMissingMembers(eventId);
  const count = query.data?.length;
  return (
    <View>
      <SectionHeader
        title={t('teamEvents.missing')}
        note={count ? t('teams.members', {count}) : undefined}
      />
      <Loaded compact query={query} skeleton={<RowsSkeleton rows={1} />}>
        {members => (
          <Card rows>
            <FirstFew count={5}>
              {members.map(member => (
                <PersonRow key={member.id} person={member} />
              ))}
            </FirstFew>
            {count === 0 && <ListRow title={t('teamEvents.noneMissing')} />}
          </Card>
        )}
      </Loaded>
    </View>
  );
}
