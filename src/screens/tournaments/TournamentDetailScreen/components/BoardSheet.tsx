import type {PropsWithChildren, ReactNode} from 'react';
import {SheetFrame} from '../../../../components/sheets/SheetFrame';
import type {SheetState} from '../../../../hooks/useSheet';
import {BoardContext, useBoard} from '../useBoard';

/** A sheet's body is drawn outside the screen, so the board goes with it. */
export function BoardSheet({
  children,
  ...sheet
}: PropsWithChildren<SheetState>): ReactNode {
  const board = useBoard();
  return (
    <SheetFrame {...sheet}>
      <BoardContext value={board}>{children}</BoardContext>
    </SheetFrame>
  );
}
