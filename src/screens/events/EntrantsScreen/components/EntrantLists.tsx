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
import {useEntrants} from '../../../../hooks/events/useEntrants';
import {useEventLink} from '../../../../hooks/events/useEventLink';
import {useSheet} from '../../../../hooks/useSheet';
import {useMyId} from '../../../../store/session';
import {EntrantMenu} from './EntrantMenu';

/** Those who have joined. The host also gets the waitlist, and a menu for each person. */
export function EntrantLists({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation();
  const hosting = useMyId() === event.hostId;
  const [status, setStatus] = useState<Entrant['status']>('joined');
  const entrants = useEntrants(event.id, status);
  const [chosen, setChosen] = useState<Entrant>();
  const [menu, openMenu] = useSheet();
  const {path, message} = useEventLink(event);
  const share = {
    label: t('actions.share'),
    onPress: () => shareLink(path, message),
  };
  const counts = {joined: event.joinedCount, waitlisted: event.waitlistCount};

  return (
    <>
      {hosting && (
        <ChipTabs
          tabs={entrantStatuses}
          active={status}
          labelOf={tab => t(`entrants.${tab}.tab`, {people: counts[tab]})}
          onPick={setStatus}
        />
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
              control={
                entrant.id === event.hostId ? (
                  <Tag tone="price" label={t('event.host')} />
                ) : (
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
                )
              }
            />
          </CardSlice>
        )}
      />
      {chosen && <EntrantMenu {...menu} event={event} entrant={chosen} />}
    </>
  );
}
