import {create} from 'zustand';

export interface Question {
  title: string;
  message?: string;
  action: string;
  /** Replaces "Not now". */
  dismissal?: string;
  destructive?: boolean;
  /** Disables the action while offline, and says why. */
  needsNetwork?: boolean;
}

interface Confirmation {
  question?: Question;
  /** Set while the question waits. */
  answer?: (yes: boolean) => void;
}

export const useConfirmation = create<Confirmation>(() => ({}));

export const withdrawQuestion = (): void =>
  useConfirmation.getState().answer?.(false);

/** Asks in a sheet, and resolves to whether the user chose the action. */
export function askToConfirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise(resolve =>
    useConfirmation.setState({
      question,
      answer(yes) {
        useConfirmation.setState({answer: undefined});
        resolve(yes);
      },
    }),
  );
}
