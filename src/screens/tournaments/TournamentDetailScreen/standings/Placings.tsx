import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../../../translations/formats';
import {teamName} from '../../../../../translations/tournamentWords';
import {Card} from '../../../../components/Card';
import {Tag} from '../../../../components/Tag';
import {Typography} from '../../../../components/Typography';
import {useBoard} from '../useBoard';
import {SlidingRows} from './SlidingRows';
import {TeamCell} from './TeamCell';

export function Placings(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standings'});
  const {tournament, words} = useBoard();
  return (
    <Card rows>
      <SlidingRows
        describe={row =>
          dotted(teamName(tournament, row.teamId), words.placing(row))
        }>
        {row => (
          <>
            <TeamCell standing={row} withAvatar>
              <Typography variant="caption" tone="soft">
                {t('record', {...row})}
              </Typography>
            </TeamCell>
            <Tag
              icon={row.rank === 1 ? Cup : undefined}
              tone={(row.rank ?? 1) === 1 ? 'success' : 'soft'}
              label={words.placing(row)}
            />
          </>
        )}
      </SlidingRows>
    </Card>
  );
}
