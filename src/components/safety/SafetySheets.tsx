import type {ReactNode} from 'react';
import type {SheetState} from '../../hooks/useSheet';
import {closeSafetySheet, useSafetySheets} from '../../store/safety';
import {PersonSheet} from './PersonSheet';
import {ReportSheet} from './ReportSheet';

/** Shows what `showPerson` and `askToReport` ask for, over any screen. */
export function SafetySheets(): ReactNode {
  const {showing, person, reported} = useSafetySheets();
  const stateOf = (sheet: typeof showing): SheetState => ({
    open: showing === sheet,
    onClose: () => closeSafetySheet(sheet),
  });
  return (
    <>
      {person && <PersonSheet {...stateOf('person')} person={person} />}
      {reported && <ReportSheet {...stateOf('report')} {...reported} />}
    </>
  );
}
