import {chosenEnd} from '@hitoase/contract/tournaments';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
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
import {VenueFacts} from '../../../../components/venues/VenueFacts';
import {useOpenDirectChat} from '../../../../hooks/chat/useOpenDirectChat';
import {useDates} from '../../../../hooks/useDates';
import {useMyId} from '../../../../store/session';
import {useBoard} from '../useBoard';

export function TournamentFacts(): ReactNode {
  const {t} = useTranslation();
  const {format, hours, nearDay} = useDates();
  const myId = useMyId();
  const chat = useOpenDirectChat();
  const {tournament} = useBoard();
  const {sport, startsAt, organiser, eventId} = tournament;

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
          chosenEnd(tournament)
            ? `${format(startsAt, 'day')} ${hours(tournament)}`
            : format(startsAt, 'dayTime')
        }
        caption={nearDay(startsAt)}
      />
      <VenueFacts name={tournament.venue} at={tournament} />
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
