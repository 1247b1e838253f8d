import type {Score} from '@hitoase/contract/matches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dashed} from '../../../../translations/tournament/scores';
import {Typography} from '../../../components/Typography';

interface Props {
  earlier: Score[];
  setTerm: string;
}

/** How the earlier sets ended, and which one is in play. */
export function SetChips({earlier, setTerm}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {earlier.map((set, index) => (
        <View key={index} className="rounded-full bg-raised px-3 py-2">
          <Typography variant="label">{dashed(set)}</Typography>
        </View>
      ))}
      <View className="rounded-full bg-ink px-4 py-2">
        <Typography variant="label" tone="on-ink">
          {t('match.set', {set: setTerm, number: earlier.length + 1})}
        </Typography>
      </View>
    </View>
  );
}
