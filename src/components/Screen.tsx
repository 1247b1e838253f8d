import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {CornerGlow} from './art/CornerGlow';

/** The page under every screen. It shrinks to stay above the keyboard. */
export const Screen = ({children}: PropsWithChildren): ReactNode => (
  <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
    <CornerGlow />
    {children}
  </KeyboardAvoidingView>
);
