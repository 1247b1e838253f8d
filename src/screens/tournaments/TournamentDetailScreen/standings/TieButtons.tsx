import {tiesBy} from '@hitoase/contract/competition/ties';
import type {Standing} from '@hitoase/contract/tournamentState';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Table} from '../../../../../translations/tournament/tables';
import {ActionButton} from '../../../../components/ActionButton';
import {useSheet} from '../../../../hooks/useSheet';
import {TieSheet} from '../components/TieSheet';

/** Once a table is complete, the organiser can order any of its dead heats, or reorder one. */
export function TieButtons({
  table: {rows, matches},
}: {
  table: Table;
}): ReactNode {
  const {t} = useTranslation();
  const [sheet, openSheet] = useSheet();
  const [opened, setOpened] = useState<Standing[]>([]);
  const isComplete = matches.every(({status}) => status === 'done');
  return (
    <>
      {tiesBy(isComplete ? rows : [], 'name', 'organiser').map(tie => (
        <ActionButton
          key={tie[0]?.rank}
          compact
          variant="text"
          label={t('tournament.tie.places', {
            first: tie[0]?.rank,
            last: tie.at(-1)?.rank,
          })}
          onPress={() => {
            setOpened(tie);
            openSheet();
          }}
        />
      ))}
      <TieSheet {...sheet} tie={opened} />
    </>
  );
}
