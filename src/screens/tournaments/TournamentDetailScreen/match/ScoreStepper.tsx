import {score, SCORE_MAX} from '@hitoase/contract/matches';
import {clsx} from 'clsx';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../../components/IconButton';
import {ScoreInput, type ScoreInputProps} from './ScoreInput';

interface Props extends ScoreInputProps {
  small?: boolean;
}

export function ScoreStepper({label, text, small, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const value = score.safeParse(text).data ?? 0;
  return (
    <View className="items-center gap-0.5 self-stretch">
      <ScoreInput
        label={label}
        text={text}
        className={clsx(
          'w-full border-transparent',
          small ? 'h-11 text-[28px]' : 'h-[72px] text-[52px]',
        )}
        onChange={onChange}
      />
      <View className="flex-row gap-2">
        <IconButton
          icon={Minus}
          label={t('match.lower', {label})}
          disabled={value === 0}
          onPress={() => onChange(String(value - 1))}
        />
        <IconButton
          icon={Add}
          label={t('match.raise', {label})}
          disabled={value === SCORE_MAX}
          onPress={() => onChange(String(value + 1))}
        />
      </View>
    </View>
  );
}
