import type {Team} from '@hitoase/contract/teams';
import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {Card} from '../../../components/Card';
import {EventCard} from '../../../components/events/EventCard';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {Loaded} from '../../../components/states/Loaded';
import {RowsSkeleton} from '../../../components/states/Skeleton';
import {useTeamEvents} from '../../../hooks/events/useTeamEvents';
import {useMyId} from '../../../store/session';

const SHOWN_AT_FIRST = 2;

export function TeamEvents({team}: {team: Team}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useTeamEvents(team.id);
  const [expanded, setExpanded] = useState(false);
  const mine = useMyId() === team.ownerId;

  return (
    <View>
      <SectionHeader title={t('teamEvents.title')}>
        {mine && (
          <ActionButton
            variant="text"
            compact
            label={t('teamEvents.add')}
            onPress={() =>
              navigation.navigate('CreateEvent', {
                hostTeamId: team.id,
                sport: team.sport,
              })
            }
          />
        )}
      </SectionHeader>
      <Loaded compact query={query} skeleton={<RowsSkeleton rows={1} />}>
        {events => (
          <View className="gap-2">
            {events
              .slice(0, expanded ? undefined : SHOWN_AT_FIRST)
              .map(event => (
                <EventCard key={event.id} event={event} dated />
              ))}
            {events.length === 0 && (
              <Card rows>
                <ListRow
                  leading={<IconDisc icon={Calendar} />}
                  title={t('teamEvents.none')}
                  caption={t(
                    mine ? 'teamEvents.noneForOwner' : 'teamEvents.noneMessage',
                  )}
                />
              </Card>
            )}
            {(expanded
              ? query.hasNextPage
              : events.length > SHOWN_AT_FIRST) && (
              <ActionButton
                variant="text"
                compact
                label={t('teamEvents.more')}
                pending={query.isFetchingNextPage}
                onPress={() =>
                  expanded ? void query.fetchNextPage() : setExpanded(true)
                }
              />
            )}
          </View>
        )}
      </Loaded>
    </View>
  );
}
