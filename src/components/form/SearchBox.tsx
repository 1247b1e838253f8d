import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '../Icon';
import {fieldBox} from './FieldFrame';
import {PlainInput} from './PlainInput';

interface Props {
  label: string;
  onSearch: (query: string) => void;
}

/** Reports its trimmed text as it is typed. */
export function SearchBox({label, onSearch}: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View className={fieldBox(undefined, focused)}>
      <Icon glyph={SearchNormal1} tone="soft" size={18} />
      <PlainInput
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        onChangeText={text => onSearch(text.trim())}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="min-h-11 flex-1 py-2.5 text-[14px] font-medium"
      />
    </View>
  );
}
