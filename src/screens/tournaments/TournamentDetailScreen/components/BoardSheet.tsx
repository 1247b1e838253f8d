import type {PropsWithChildren, ReactNode} from 'react';
import {Sheet, type SheetProps} from '../../../../components/sheets/Sheet';
import {BoardContext, useBoard} from '../useBoard';

/** A sheet's content is drawn outside the screen, so the board goes with it. */
export function BoardSheet({
  children,
  ...sheet
}: PropsWithChildren<SheetProps>): ReactNode {
  const board = useBoard();
  return (
    <Sheet {...sheet}>
      <BoardContext value={board}>{children}</BoardContext>
    </Sheet>
  );
}
