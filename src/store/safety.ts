import type {Person} from '@hitoase/contract/people';
import type {ReportTarget} from '@hitoase/contract/reports';
import {create} from 'zustand';

/** Of someone who has left a chat, only the name is known. */
export type PartialPerson = Pick<Person, 'id' | 'nickname'> & Partial<Person>;

export interface Reportable {
  kind: ReportTarget['targetType'] | 'tournament' | 'vanished';
  id: string;
}

/** A sheet keeps its subject while it slides away. */
interface SafetySheets {
  showing?: 'person' | 'report';
  person?: PartialPerson;
  reported?: Reportable;
}

export const useSafetySheets = create<SafetySheets>(() => ({}));

export const showPerson = (person: PartialPerson): void =>
  useSafetySheets.setState({showing: 'person', person});

export const askToReport = (reported: Reportable): void =>
  useSafetySheets.setState({showing: 'report', reported});

export const closeSafetySheet = (sheet: SafetySheets['showing']): void =>
  useSafetySheets.setState(({showing}) => ({
    showing: showing === sheet ? undefined : showing,
  }));
