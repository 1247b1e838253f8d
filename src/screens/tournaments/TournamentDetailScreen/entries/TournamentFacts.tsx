import {endOfStartDay} from '@hitoase/contract/tournaments';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../../../translations/formats';
import {sportGlyphs} from '../../../../components/art/sportGlyphs';
import {Card} from '../../../../components/Card';
import {IconButton} from '../../../../components/IconButton';
import {IconDisc} from '../../../../components/IconDisc';
import {ListRow} from '../../../../components/ListRow';
import {PersonRow} from '../../../../components/PersonRow';
import {useOpenDirectChat} from '../../../../hooks/chat/useOpenDirectChat';
import {useTimeSpan} from '../../../../hooks/events/useTimeSpan';
import {useDates} from '../../../../hooks/useDates';
import {useMyId} from '../../../../store/session';
import {useBoard} from '../useBoard';

export function TournamentFacts(): ReactNode {
  const {t} = useTranslation();
  const {format, nearDay} = useDates();
  const myId = useMyId();
  const chat = useOpenDirectChat();
  const {tournament} = useBoard();
  const {sport, startsAt, endsAt, organiser, eventId} = tournament;
  const hours = useTimeSpan(tournament);

  return (
    <Card rows className="mt-4">
      <ListRow
        leading={<IconDisc icon={sportGlyphs[sport]} />}
        title={dotted(
          t(`sports.${sport}`),
          t(`tournamentFormats.${tournament.format}`),
        )}
        caption={t(`tournament.explained.${tournament.format}`)}
      />
      <ListRow
        leading={<IconDisc icon={Clock} />}
        title={
          endsAt === endOfStartDay(startsAt)
            ? format(startsAt, 'dayTime')
            : `${format(startsAt, 'day')} ${hours}`
        }
        caption={nearDay(startsAt)}
      />
      <ListRow
        leading={<IconDisc icon={Location} />}
        title={tournament.venue}
        caption={t(`regions.${tournament.region}`)}
      />
      {organiser && organiser.id !== myId && (
        <PersonRow
          person={organiser}
          caption={t('tournament.organiser')}
          control={
            <IconButton
              variant="page"
              icon={Message}
              label={t('tournament.messageOrganiser')}
              disabled={chat.pending}
              onPress={() => chat.run({eventId})}
            />
          }
        />
      )}
    </Card>
  );
}
