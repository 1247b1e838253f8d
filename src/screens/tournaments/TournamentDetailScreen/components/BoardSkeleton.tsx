import type {ReactNode} from 'react';
import {
  SkeletonBlock,
  RowsSkeleton,
  Skeleton,
} from '../../../../components/states/Skeleton';

export const BoardSkeleton = (): ReactNode => (
  <>
    <Skeleton>
      <SkeletonBlock className="h-10" />
      <SkeletonBlock className="h-16" />
    </Skeleton>
    <RowsSkeleton rows={6} />
  </>
);
