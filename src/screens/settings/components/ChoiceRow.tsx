import type {ReactNode} from 'react';
import type {Glyph} from '../../../components/Icon';
import {LinkRow} from '../../../components/LinkRow';
import {OptionSheet, type Option} from '../../../components/sheets/OptionSheet';
import {useSheet} from '../../../hooks/useSheet';

interface Props<Value> {
  icon: Glyph;
  title: string;
  options: Array<Option<Value>>;
  value: Value;
  onPick: (value: Value) => void;
}

export function ChoiceRow<Value>({icon, ...choice}: Props<Value>): ReactNode {
  const [sheet, openSheet] = useSheet();
  const chosen = choice.options.find(({value}) => value === choice.value);
  return (
    <>
      <LinkRow
        icon={icon}
        title={choice.title}
        note={chosen?.label}
        onPress={openSheet}
      />
      <OptionSheet {...sheet} {...choice} />
    </>
  );
}
