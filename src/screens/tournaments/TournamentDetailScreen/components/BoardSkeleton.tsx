import type {ReactNode} from 'react';
import {
  Bone,
  RowsSkeleton,
  Skeleton,
} from '../../../../components/states/Skeleton';

export const BoardSkeleton = (): ReactNode => (
  <>
    <Skeleton>
      <Bone className="h-10" />
      <Bone className="h-16" />
    </Skeleton>
    <RowsSkeleton rows={6} />
  </>
);
