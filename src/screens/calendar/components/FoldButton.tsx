import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowUp2 from 'iconsax-react-nativejs/dist/esm/ArrowUp2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {Typography} from '../../../components/Typography';

interface Props {
  folded: boolean;
  onPress: () => void;
}

/** The foot of the calendar's card, which switches between a week and the month. */
export function FoldButton({folded, onPress}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'calendar'});
  return (
    <Touchable
      onPress={onPress}
      className="-mb-2 min-h-11 flex-row items-center justify-center gap-1">
      <Typography variant="tag" tone="soft">
        {t(folded ? 'showMonth' : 'showWeek')}
      </Typography>
      <Icon glyph={folded ? ArrowDown2 : ArrowUp2} tone="soft" size={14} />
    </Touchable>
  );
}
