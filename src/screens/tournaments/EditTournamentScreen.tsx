import {chosenEnd} from '@hitoase/contract/tournaments';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOfferAnnouncement} from '../../hooks/announcements/useOfferAnnouncement';
import {useTournamentWrite} from '../../hooks/tournaments/useTournamentWrite';
import {TournamentForm} from './components/TournamentForm';
import {WithTournament} from './components/WithTournament';

export function EditTournamentScreen({
  route: {params},
}: StaticScreenProps<{id: string}>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const edit = useTournamentWrite('edit');
  const offerAnnouncement = useOfferAnnouncement();
  const title = t('tournament.edit');
  return (
    <WithTournament id={params.id} title={title}>
      {tournament => (
        <TournamentForm
          title={title}
          photos={tournament.photos}
          defaults={{
            ...tournament,
            endsAt: chosenEnd(tournament),
            rules: undefined,
          }}
          save={async (_, changes) => {
            await edit.attempt({...changes, id: params.id});
            if (changes.description && tournament.entries.length > 0) {
              offerAnnouncement(tournament.eventId);
            }
            navigation.navigate('TournamentDetail', params, {pop: true});
          }}
        />
      )}
    </WithTournament>
  );
}
