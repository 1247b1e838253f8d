import {SEARCH_MAX} from '@hitoase/contract/discovery';
import {clsx} from 'clsx';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import debounce from 'lodash/debounce';
import {useEffect, useMemo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {setFilters, useFilters} from '../../store/filters';
import {PlainInput} from '../form/PlainInput';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';

const TYPING_PAUSE_MS = 300;

/** Sets the search filter when typing pauses. */
export function EventSearchBox(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'filters'});
  const {q} = useFilters();
  const [focused, setFocused] = useState(false);
  const [inputKey, setInputKey] = useState(0);
  const typedHere = useRef(q);
  const search = useMemo(
    () =>
      debounce((text: string) => {
        typedHere.current =
          [...text.trim()].slice(0, SEARCH_MAX).join('') || undefined;
        setFilters({q: typedHere.current});
      }, TYPING_PAUSE_MS),
    [],
  );
  useEffect(() => () => search.cancel(), [search, inputKey]);
  // The input holds its own text, so a change from elsewhere needs a new input.
  useEffect(() => {
    if (q !== typedHere.current) {
      typedHere.current = q;
      setInputKey(key => key + 1);
      setFocused(false);
    }
  }, [q]);

  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-full border bg-card pl-3.5',
        focused ? 'border-ink' : 'border-outline',
        !q && 'pr-3',
      )}>
      <Icon glyph={SearchNormal1} tone="soft" size={18} />
      <PlainInput
        key={inputKey}
        defaultValue={q}
        aria-label={t('search')}
        placeholder={t('search')}
        enterKeyHint="search"
        autoCapitalize="none"
        onChangeText={search}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="-my-px min-h-11 flex-1 py-2 text-[14px] font-medium"
      />
      {q ? (
        <IconButton
          icon={CloseCircle}
          variant="plain"
          label={t('clearSearch')}
          className="-my-px"
          onPress={() => setFilters({q: undefined})}
        />
      ) : null}
    </View>
  );
}
