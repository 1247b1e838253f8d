import {fitProblem} from '@hitoase/contract/competition/fit';
import {chosenEnd} from '@hitoase/contract/tournaments';
import {entrantsOf} from '@hitoase/contract/tournamentState';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import Wallet from 'iconsax-react-nativejs/dist/esm/Wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../../../translations/formats';
import {sportGlyphs} from '../../../../components/art/sportGlyphs';
import {Card} from '../../../../components/Card';
import {AddToCalendarButton} from '../../../../components/events/AddToCalendarButton';
import {Fee} from '../../../../components/events/Fee';
import {IconButton} from '../../../../components/IconButton';
import {IconDisc} from '../../../../components/IconDisc';
import {Gallery} from '../../../../components/images/Gallery';
import {LinkedText} from '../../../../components/LinkedText';
import {ListRow} from '../../../../components/ListRow';
import {PersonRow} from '../../../../components/PersonRow';
import {SectionHeader} from '../../../../components/SectionHeader';
import {Typography} from '../../../../components/Typography';
import {VenueFacts} from '../../../../components/venues/VenueFacts';
import {useOpenDirectChat} from '../../../../hooks/chat/useOpenDirectChat';
import {useDates} from '../../../../hooks/useDates';
import {useDayAndHours} from '../../../../hooks/useDayAndHours';
import {useMyId} from '../../../../store/session';
import {RuleRows} from '../../components/RuleRows';
import {useBoard} from '../useBoard';

export function TournamentFacts(): ReactNode {
  const {t} = useTranslation();
  const {format, nearDay} = useDates();
  const dayAndHours = useDayAndHours();
  const myId = useMyId();
  const chat = useOpenDirectChat();
  const {tournament, view} = useBoard();
  const {sport, startsAt, organiser, eventId, photos, feeYen} = tournament;
  const {entriesCloseAt, genderCondition, levelNote, description} = tournament;
  const accepted = entrantsOf(tournament).length;
  const isField =
    tournament.drawRevision || !fitProblem(tournament.rules, accepted);

  return (
    <View className="gap-3">
      {photos.length > 0 && (
        <View className="h-48 overflow-hidden rounded-3xl bg-raised">
          <Gallery
            images={photos}
            reportable={tournament.organiserId !== myId}
          />
        </View>
      )}
      <Card rows>
        <ListRow
          leading={<IconDisc icon={sportGlyphs[sport]} />}
          title={view.outline()}
          caption={dotted(
            t(`sports.${sport}`),
            t(`genderConditions.${genderCondition}`),
            levelNote,
          )}
        />
        <ListRow
          leading={<IconDisc icon={Clock} />}
          title={
            chosenEnd(tournament)
              ? dayAndHours(tournament)
              : format(startsAt, 'dayTime')
          }
          caption={dotted(
            nearDay(startsAt),
            entriesCloseAt &&
              tournament.status === 'entry' &&
              t('tournament.deadline', {entriesCloseAt}),
          )}
          control={
            ['entry', 'running'].includes(tournament.status) && (
              <AddToCalendarButton
                event={{
                  ...tournament,
                  id: eventId,
                  title: tournament.name,
                  venueName: tournament.venue,
                }}
              />
            )
          }
        />
        {feeYen !== null && (
          <ListRow
            leading={<IconDisc icon={Wallet} />}
            title={t('tournament.form.fee')}
            note={<Fee yen={feeYen} />}
          />
        )}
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
      {description ? (
        <View>
          <SectionHeader title={t('tournament.form.description')} />
          <Typography selectable tone="soft">
            <LinkedText text={description} />
          </Typography>
        </View>
      ) : null}
      <View>
        <SectionHeader title={t('rules.title')} />
        <Card rows>
          <RuleRows
            plan={tournament}
            entrants={isField ? accepted : tournament.maxTeams}
          />
        </Card>
      </View>
    </View>
  );
}
