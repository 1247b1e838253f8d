import type {PropsWithChildren, ReactNode} from 'react';
import {SheetFrame} from '../../../../components/sheets/SheetFrame';
import type {SheetState} from '../../../../hooks/useSheet';
import {BoardContext, useBoard} from '../useBoard';

/** A sheet is rendered outside the screen's tree, so it needs the board's context again. */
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
