import {useRef, useState} from 'react';
import {getDevice} from '../device/device';
import {useAction, type Action} from './useAction';

/** An action that makes one record, however often its form is sent again. */
export function useCreation<Input extends {clientId?: string}, Result>(
  send: (input: Input) => Promise<Result>,
  onSuccess: (result: Result) => unknown,
): Action<Input, Result> {
  const [clientId] = useState(getDevice().createUuid);
  const attempts = useRef(0);
  return useAction(
    (input: Input) => send({...input, clientId, attempt: ++attempts.current}),
    onSuccess,
  );
}
