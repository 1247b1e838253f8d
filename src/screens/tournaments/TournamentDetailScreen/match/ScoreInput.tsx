import {score} from '@hitoase/contract/matches';
import {clsx} from 'clsx';
import {useState, type ReactNode} from 'react';
import {PlainInput} from '../../../../components/form/PlainInput';

export interface ScoreInputProps {
  label: string;
  text: string;
  className?: string;
  onChange: (text: string) => void;
}

export function ScoreInput({
  label,
  text,
  className,
  onChange,
}: ScoreInputProps): ReactNode {
  // The input holds its own text, so a score set from outside needs a new one.
  const [input, setInput] = useState({text, key: 0});
  if (input.text !== text) {
    setInput({text, key: input.key + 1});
  }
  return (
    <PlainInput
      key={input.key}
      aria-label={label}
      defaultValue={text}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={1.1}
      className={clsx(
        'rounded-2xl border p-0 text-center font-bold',
        className,
        text && !score.safeParse(text).success && '!border-error',
      )}
      onChangeText={typed => {
        setInput({...input, text: typed});
        onChange(typed);
      }}
    />
  );
}
