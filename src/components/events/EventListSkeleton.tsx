import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../Card';
import {SkeletonBlock, Skeleton} from '../states/Skeleton';

export const EventListSkeleton = ({headed}: {headed?: boolean}): ReactNode => (
  <Skeleton>
    {headed && <SkeletonBlock className="mt-3 h-5 w-32" />}
    {[1, 2, 3].map(card => (
      <Card key={card} className="gap-3">
        <View className="flex-row items-center gap-3.5">
          <SkeletonBlock className="h-16 w-16" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3 w-1/3" />
            <SkeletonBlock className="h-4 w-4/5" />
            <SkeletonBlock className="h-3 w-3/5" />
          </View>
        </View>
        <View className="flex-row justify-between">
          <SkeletonBlock className="h-6 w-20" />
          <SkeletonBlock className="h-6 w-28" />
        </View>
      </Card>
    ))}
  </Skeleton>
);
