import type {LiveScore, Score} from '@hitoase/contract/matches';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dashed, liveText} from '../../../../translations/tournament/scores';
import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/states/Banner';

interface Props {
  live: LiveScore | null;
  refusedSets?: Score[];
  onStart: (sets?: Score[]) => void;
}

/** In place of the buttons, while this phone is not the one that scores the match. */
export function TakeOver({live, refusedSets, onStart}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'scoreboard'});
  return (
    <>
      {(live ?? refusedSets) && (
        <Banner icon={Mobile} tone="warning" text={t('elsewhere')} />
      )}
      {refusedSets && (
        <ActionButton
          variant="outline"
          label={t('takeOverWith', {score: refusedSets.map(dashed).join(', ')})}
          onPress={() => onStart(refusedSets)}
        />
      )}
      <ActionButton
        label={live ? t('takeOver', {score: liveText(live)}) : t('start')}
        onPress={() => onStart()}
      />
    </>
  );
}
