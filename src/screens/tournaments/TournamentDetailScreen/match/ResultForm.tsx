import type {Match} from '@hitoase/contract/matches';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../../../translations/formats';
import {describeIssue} from '../../../../../translations/translator';
import {ActionButton} from '../../../../components/ActionButton';
import {SheetBody} from '../../../../components/sheets/SheetBody';
import {Banner} from '../../../../components/states/Banner';
import {Typography} from '../../../../components/Typography';
import {useScoreEntry} from '../../../../hooks/tournaments/useScoreEntry';
import {useBoard} from '../useBoard';
import {DeciderChoice} from './DeciderChoice';
import {MatchTools} from './MatchTools';
import {ScoreboardButton} from './ScoreboardButton';
import {ScoreStepper} from './ScoreStepper';
import {SetScores} from './SetScores';
import {TeamPanels} from './TeamPanels';

interface Props {
  match: Match;
  onClose: () => void;
}

export function ResultForm({match, onClose}: Props): ReactNode {
  const {t, i18n} = useTranslation('translation', {keyPrefix: 'match'});
  const {tournament, view} = useBoard();
  const entry = useScoreEntry(tournament, match);
  const {score} = entry;

  const actions = (
    <>
      {entry.refusal && !entry.refusedSet && (
        <Banner icon={Danger} tone="error" text={entry.refusal} />
      )}
      <View className="flex-row gap-2">
        <ActionButton
          needsNetwork
          label={t('save')}
          disabled={Boolean(entry.issue)}
          pending={entry.pending}
          className="flex-1"
          onPress={() => entry.save(onClose)}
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

  return (
    <SheetBody
      title={t(match.status === 'scheduled' ? 'enterResult' : 'correctResult')}
      message={dotted(
        match.stage ? view.phase(match) : view.round(match),
        view.caption(match, {twoLines: true}),
      )}
      onClose={onClose}
      actions={actions}>
      {match.status === 'scheduled' && (
        <ScoreboardButton match={match} entry={entry} />
      )}
      {entry.setRows.length > 0 ? (
        <SetScores match={match} entry={entry} />
      ) : (
        <TeamPanels match={match}>
          {(side, team) => (
            <ScoreStepper
              label={t('scoreOf', {team})}
              text={score[side]}
              onChange={text => entry.type({score: {...score, [side]: text}})}
            />
          )}
        </TeamPanels>
      )}
      {entry.issue && (
        <Typography
          role="alert"
          variant="caption"
          tone="error"
          className="text-center">
          {describeIssue(i18n.t, entry.issue)}
        </Typography>
      )}
      {entry.takesDecider && <DeciderChoice match={match} entry={entry} />}
      <MatchTools match={match} discard={entry.discard} onSaved={onClose} />
    </SheetBody>
  );
}
