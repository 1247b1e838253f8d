import type {ComponentType} from 'react';

export interface InlinePickerProps {
  value: Date;
  label: string;
  language: string;
  scheme: 'light' | 'dark';
  onChange: (value: Date) => void;
}

/** Picks in Japan time: inside a sheet of ours, or in the system's dialogs. */
export type DateTimePicker =
  | {Inline: ComponentType<InlinePickerProps>}
  | {openDialog(value: Date, onPick: (value: Date) => void): void};
