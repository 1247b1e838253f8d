import {useNavigation} from '@react-navigation/native';
import Hierarchy from 'iconsax-react-nativejs/dist/esm/Hierarchy';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../../components/Card';
import {IconDisc} from '../../../../components/IconDisc';
import {ListRow} from '../../../../components/ListRow';
import {useBoard} from '../useBoard';

/** The organiser's way to the choice of format, above any further rows. */
export function PlanRow({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tournament, view} = useBoard();
  return (
    <Card rows className="mt-4">
      <ListRow
        leading={<IconDisc icon={Hierarchy} accent />}
        title={t('plan.title')}
        caption={view.outline()}
        onPress={() =>
          navigation.navigate('TournamentPlan', {id: tournament.id})
        }
      />
      {children}
    </Card>
  );
}
