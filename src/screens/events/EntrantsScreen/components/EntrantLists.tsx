import {
  entrantStatuses,
  isGoingAhead,
  type Entrant,
  type EventDetail,
} from '@hitoase/contract/events';
import More from 'iconsax-react-nativejs/dist/esm/More';
import People from 'iconsax-react-nativejs/dist/esm/People';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CardSlice} from '../../../../components/CardSlice';
import {ChipTabs} from '../../../../components/ChipTabs';
import {IconButton} from '../../../../components/IconButton';
import {PersonRow} from '../../../../components/PersonRow';
import {PagedList} from '../../../../components/PagedList';
import {EmptyState} from '../../../../components/states/EmptyState';
import {RowsSkeleton} from '../../../../components/states/Skeleton';
import {Tag} from '../../../../components/Tag';
import {shareLink} from '../../../../device/shareLink';
import {useAttendance} from '../../../../hooks/events/useAttendance';
import {useEntrants} from '../../../../hooks/events/useEntrants';
import {useEventLink} from '../../../../hooks/events/useEventLink';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useSheet} from '../../../../hooks/useSheet';
import {useMyId} from '../../../../store/session';
import {AttendanceTicks} from './AttendanceTicks';
import {AttendanceTotals} from './AttendanceTotals';
import {EntrantMenu} from './EntrantMenu';

const tabs = [...entrantStatuses, 'attendance'] as const;

/** Those who have joined. The host also gets the waitlist, check-in and a menu for each person. */
export function EntrantLists({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation();
  const hosting = useMyId() === event.hostId;
  const narrow = useIsNarrow();
  const [tab, setTab] = useState<(typeof tabs)[number]>('joined');
  const atTheDoor = tab === 'attendance';
  const status = atTheDoor ? 'joined' : tab;
  const attendance = useAttendance(event.id, atTheDoor);
  const entrants = useEntrants(event.id, status);
  const [chosen, setChosen] = useState<Entrant>();
  const [menu, openMenu] = useSheet();
  const {path, message} = useEventLink(event);
  const share = {
    label: t('actions.share'),
    onPress: () => shareLink(path, message),
  };
  const counts = {joined: event.joinedCount, waitlisted: event.waitlistCount};

  function controlOf(entrant: Entrant): ReactNode {
    if (atTheDoor) {
      return (
        attendance.data && (
          <AttendanceTicks
            event={event}
            entrant={entrant}
            attendance={attendance.data}
          />
        )
      );
    }
    if (entrant.id === event.hostId) {
      return <Tag tone="price" label={t('event.host')} />;
    }
    return (
      hosting && (
        <IconButton
          icon={More}
          variant="plain"
          label={t('entrants.manage', {name: entrant.nickname})}
          onPress={() => {
            setChosen(entrant);
            openMenu();
          }}
        />
      )
    );
  }

  return (
    <>
      {hosting && (
        <ChipTabs
          tabs={tabs}
          active={tab}
          labelOf={name =>
            name === 'attendance'
              ? t('attendance.tab')
              : t(`entrants.${name}.tab`, {people: counts[name]})
          }
          onPick={setTab}
        />
      )}
      {atTheDoor && Boolean(entrants.data?.length) && (
        <AttendanceTotals event={event} query={attendance} />
      )}
      <PagedList
        key={status}
        query={entrants}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon={People}
            title={t(`entrants.${status}.empty`)}
            message={t(`entrants.${status}.emptyMessage`)}
            action={isGoingAhead(event) ? share : undefined}
          />
        }
        renderItem={({item: entrant, index}) => (
          <CardSlice index={index} of={entrants.data}>
            <PersonRow
              person={entrant}
              compact={atTheDoor && narrow}
              control={controlOf(entrant)}
            />
          </CardSlice>
        )}
      />
      {chosen && <EntrantMenu {...menu} event={event} entrant={chosen} />}
    </>
  );
}
