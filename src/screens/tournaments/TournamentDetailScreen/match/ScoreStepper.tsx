import {score, SCORE_MAX} from '@hitoase/contract/matches';
import {clsx} from 'clsx';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PlainInput} from '../../../../components/form/PlainInput';
import {IconButton} from '../../../../components/IconButton';

interface Props {
  label: string;
  text: string;
  small?: boolean;
  onChange: (text: string) => void;
}

/** A score that is typed or stepped. */
export function ScoreStepper({label, text, small, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const {data: value = 0, error} = score.safeParse(text);
  // The input holds its own text, so a score set from outside needs a new one.
  const [input, setInput] = useState({text, key: 0});
  if (input.text !== text) {
    setInput({text, key: input.key + 1});
  }

  return (
    <View className="items-center gap-0.5 self-stretch">
      <PlainInput
        key={input.key}
        aria-label={label}
        defaultValue={text}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.1}
        className={clsx(
          'w-full p-0 text-center font-bold',
          small ? 'h-11 text-[28px]' : 'h-[72px] text-[52px]',
          error && 'rounded-2xl border border-error',
        )}
        onChangeText={typed => {
          setInput({...input, text: typed});
          onChange(typed);
        }}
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
