import {clsx} from 'clsx';
import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Card} from '../Card';

/** One grey shape of a skeleton; the class gives its size. */
export const SkeletonBlock = ({className}: {className: string}): ReactNode => (
  <View className={clsx('rounded-[20px] bg-raised', className)} />
);

/** Pulses the blocks inside it while their content loads. */
export function Skeleton({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={{opacity}}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

const rowBlocks = (
  <>
    <SkeletonBlock className="h-10 w-10" />
    <View className="flex-1 gap-2">
      <SkeletonBlock className="h-3.5 w-1/2" />
      <SkeletonBlock className="h-3 w-3/4" />
    </View>
  </>
);

/** The skeleton of a card of `ListRow`s. */
export const RowsSkeleton = ({rows = 4}: {rows?: number}): ReactNode => (
  <Skeleton>
    <Card className="gap-4">
      {Array.from({length: rows}, (_, row) => (
        <View key={row} className="flex-row items-center gap-3">
          {rowBlocks}
        </View>
      ))}
    </Card>
  </Skeleton>
);

/** The skeleton of a list of cards. */
export const CardsSkeleton = (): ReactNode => (
  <Skeleton>
    {Array.from({length: 4}, (_, row) => (
      <Card key={row} className="flex-row items-center gap-3">
        {rowBlocks}
      </Card>
    ))}
  </Skeleton>
);

export const FormSkeleton = (): ReactNode => (
  <Skeleton>
    {Array.from({length: 3}, (_, field) => (
      <View key={field} className="gap-2 pt-1">
        <SkeletonBlock className="h-3.5 w-24" />
        <SkeletonBlock className="h-12" />
      </View>
    ))}
  </Skeleton>
);
