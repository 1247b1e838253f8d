import type {ComponentProps, ReactNode} from 'react';
import type {SheetState} from '../../hooks/useSheet';
import {SheetBody, type SheetHeading} from './SheetBody';
import {SheetFrame} from './SheetFrame';

export type SheetProps = SheetState & SheetHeading;

/** As tall as its content, up to nearly the whole screen. */
export const Sheet = ({
  open,
  ...body
}: SheetState & ComponentProps<typeof SheetBody>): ReactNode => (
  <SheetFrame open={open} onClose={body.onClose}>
    <SheetBody {...body} />
  </SheetFrame>
);
