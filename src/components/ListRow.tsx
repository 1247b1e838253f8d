import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsNarrow} from '../hooks/useIsNarrow';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {Typography, type Tone} from './Typography';

interface Props {
  title: string;
  caption?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** Shown at the end, or under the caption if the row is crowded. */
  note?: ReactNode;
  /** A button or switch of its own, in place of the arrow. */
  control?: ReactNode;
  arrow?: boolean;
  onPress?: () => void;
}

const ROW = 'min-h-[52px] flex-1 flex-row items-center gap-3 py-1.5';

export function ListRow({
  title,
  caption,
  tone,
  leading,
  note,
  control,
  arrow = !control,
  onPress,
}: Props): ReactNode {
  const crowded = useIsNarrow() && caption && note && arrow;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Typography variant="label" tone={tone}>
          {title}
        </Typography>
        {caption ? (
          <Typography variant="caption" tone="soft">
            {caption}
          </Typography>
        ) : null}
        {crowded ? <View className="items-start pt-1">{note}</View> : null}
      </View>
      {!crowded && note}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable onPress={onPress} className={ROW}>
          {content}
          {arrow && <Icon glyph={ArrowRight2} tone="soft" size={16} />}
        </Touchable>
      ) : (
        <View className={ROW}>{content}</View>
      )}
      {control}
    </View>
  );
}
