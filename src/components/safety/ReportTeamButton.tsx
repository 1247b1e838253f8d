import type {Team} from '@hitoase/contract/teams';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {askToReport} from '../../store/safety';
import {useMyId} from '../../store/session';
import {IconButton} from '../IconButton';

/** Lies in the corner of a team's cover, for everyone but its owner. */
export function ReportTeamButton({
  team,
}: {
  team: Pick<Team, 'id' | 'ownerId'>;
}): ReactNode {
  const {t} = useTranslation();
  return (
    useMyId() !== team.ownerId && (
      <View className="absolute right-3 top-3">
        <IconButton
          icon={Flag}
          label={t('reporting.team')}
          onPress={() => askToReport({kind: 'team', id: team.id})}
        />
      </View>
    )
  );
}
