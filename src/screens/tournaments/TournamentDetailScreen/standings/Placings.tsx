import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../../../translations/formats';
import {Card} from '../../../../components/Card';
import {Tag} from '../../../../components/Tag';
import {Typography} from '../../../../components/Typography';
import {useNarrow} from '../../../../hooks/useNarrow';
import {SlidingRows} from './SlidingRows';
import {StandingRow, type TeamStanding} from './StandingRow';

function PlacingRow(team: TeamStanding): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standings'});
  const narrow = useNarrow();
  const {standing, entry, placing} = team;
  return (
    <StandingRow
      {...team}
      label={dotted(entry?.teamName, placing)}
      withAvatar={!narrow}
      underName={
        <Typography variant="caption" tone="soft" numberOfLines={1}>
          {t('record', {...standing})}
        </Typography>
      }
      trailing={
        placing ? (
          <Tag
            icon={standing.rank === 1 ? Cup : undefined}
            tone={(standing.rank ?? 1) === 1 ? 'success' : 'soft'}
            label={placing}
          />
        ) : null
      }
    />
  );
}

export const Placings = (): ReactNode => (
  <Card rows>
    <SlidingRows Row={PlacingRow} />
  </Card>
);
