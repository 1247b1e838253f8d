import {useNavigation} from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {Avatar} from '../../../../components/Avatar';
import {IconDisc} from '../../../../components/IconDisc';
import {ListRow} from '../../../../components/ListRow';
import {Sheet} from '../../../../components/sheets/Sheet';
import {useOwnedTeams} from '../../../../hooks/teams/useMyTeams';
import {useEnterTeam} from '../../../../hooks/tournaments/useEnterTeam';
import {useSheet} from '../../../../hooks/useSheet';
import {useIsPast} from '../../../../store/clock';
import {useBoard} from '../useBoard';

export function EnterTeamButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tournament, inCharge} = useBoard();
  const {id, sport, entries} = tournament;
  const [sheet, openSheet] = useSheet();
  const enter = useEnterTeam();
  const owned = useOwnedTeams().filter(team => team.sport === sport);
  const eligible = owned.filter(
    team =>
      !entries.some(
        ({teamId, missedDraw}) => teamId === team.id && !missedDraw,
      ),
  );
  const hasEntered = eligible.length < owned.length;
  const isClosed = useIsPast(tournament.entriesCloseAt) && !inCharge;
  const closeAnd = (action: () => void) => () => {
    sheet.onClose();
    action();
  };

  return (
    <>
      <ActionButton
        needsNetwork
        compact={inCharge}
        variant={inCharge || hasEntered ? 'outline' : 'fill'}
        label={t(
          isClosed
            ? 'errors.entries-locked'
            : hasEntered && !inCharge
              ? 'entries.enterAnother'
              : 'entries.enter',
        )}
        disabled={isClosed}
        className="grow"
        pending={enter.pending}
        onPress={openSheet}
      />
      <Sheet
        {...sheet}
        title={t('entries.enter')}
        message={t('entries.enterMessage', {sport: t(`sports.${sport}`)})}>
        <View>
          {eligible.map(team => (
            <ListRow
              key={team.id}
              leading={<Avatar of={team} />}
              title={team.name}
              onPress={closeAnd(() => enter.run({id, teamId: team.id}))}
            />
          ))}
          <ListRow
            leading={<IconDisc icon={Add} />}
            title={t('teams.create')}
            onPress={closeAnd(() =>
              navigation.navigate('CreateTeam', {tournamentId: id, sport}),
            )}
          />
        </View>
      </Sheet>
    </>
  );
}
