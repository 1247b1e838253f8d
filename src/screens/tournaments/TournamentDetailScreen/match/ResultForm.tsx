import type {Match} from '@hitoase/contract/matches';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {Banner} from '../../../../components/states/Banner';
import {OfflineBanner} from '../../../../components/states/OfflineBanner';
import {Typography} from '../../../../components/Typography';
import {useScoreEntry} from '../../../../hooks/tournaments/useScoreEntry';
import {useBoard} from '../useBoard';
import {MatchTools} from './MatchTools';
import {ScoreStepper} from './ScoreStepper';
import {TeamPanels} from './TeamPanels';

interface Props {
  match: Match;
  onSaved: () => void;
}

export function ResultForm({match, onSaved}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'match'});
  const {format} = useBoard().tournament;
  const entry = useScoreEntry(match);
  const {score, shootout} = entry;

  return (
    <>
      <TeamPanels match={match}>
        {(side, team) => (
          <>
            <ScoreStepper
              label={t('scoreOf', {team})}
              text={score[side]}
              onChange={text => entry.type({score: {...score, [side]: text}})}
            />
            {shootout && (
              <>
                <Typography variant="tag" tone="soft" className="pt-2">
                  {t('shootout')}
                </Typography>
                <ScoreStepper
                  small
                  label={t('shootoutOf', {team})}
                  text={shootout[side]}
                  onChange={text =>
                    entry.type({shootout: {...shootout, [side]: text}})
                  }
                />
              </>
            )}
          </>
        )}
      </TeamPanels>
      {format === 'knockout' && !shootout && (
        <ActionButton
          compact
          variant="text"
          icon={Add}
          label={t('addShootout')}
          disabled={!entry.addShootout}
          className="-my-2.5 self-center"
          onPress={entry.addShootout}
        />
      )}
      {entry.refusal && (
        <Banner icon={Danger} tone="error" text={entry.refusal} />
      )}
      <MatchTools match={match} discard={entry.discard} onSaved={onSaved} />
      <OfflineBanner />
      <View className="flex-row gap-2">
        <ActionButton
          needsNetwork
          label={t('save')}
          disabled={!entry.valid}
          pending={entry.pending}
          className="flex-1"
          onPress={() => entry.save(onSaved)}
        />
        {entry.discard && (
          <ActionButton
            compact
            variant="outline"
            label={t('discard')}
            onPress={entry.discard}
          />
        )}
      </View>
    </>
  );
}
