import Back from 'iconsax-react-nativejs/dist/esm/Back';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {startNextSet, undo, useScoreboards} from '../../../store/scoreboards';
import {keepAsDraft} from '../../../store/scoreDrafts';

interface StepProps {
  matchId: string;
  /** What the sport calls a set, where a match has several. */
  setTerm?: string;
  canUndo: boolean;
  canEndSet: boolean;
}

export const StepButtons = memo(
  ({matchId, setTerm, canUndo, canEndSet}: StepProps): ReactNode => {
    const {t} = useTranslation('translation', {keyPrefix: 'scoreboard'});
    return (
      <View className="flex-row gap-3">
        <ActionButton
          compact
          variant="tonal"
          icon={Back}
          label={t('undo')}
          disabled={!canUndo}
          className="h-[52px] flex-1"
          onPress={() => undo(matchId)}
        />
        {setTerm ? (
          <ActionButton
            compact
            variant="tonal"
            label={t('nextSet', {set: setTerm})}
            disabled={!canEndSet}
            className="flex-1"
            onPress={() => startNextSet(matchId)}
          />
        ) : null}
      </View>
    );
  },
);

/** Hands the count to the result form, which checks it and saves it. */
export const FinishButton = memo(
  ({matchId, onFinish}: {matchId: string; onFinish: () => void}): ReactNode => {
    const {t} = useTranslation();
    function finish(): void {
      const scoreboard = useScoreboards.getState()[matchId];
      if (scoreboard) {
        keepAsDraft(scoreboard);
      }
      onFinish();
    }
    return <ActionButton label={t('scoreboard.finish')} onPress={finish} />;
  },
);
