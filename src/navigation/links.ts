import {getStateFromPath, useLinkTo} from '@react-navigation/native';
import {useEffect} from 'react';
import {currentSession} from '../services/session';
import {useSession} from '../store/session';
import {navigationRef} from './navigationRef';
import {signedInScreens} from './signedInScreens';

/** The link to open once someone has signed in. */
let waitingPath: string | undefined;

/** A link that needs a sign-in waits for one. A link to sign-up is dropped after one. */
export const getStateFromLink: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const needsSignIn = state?.routes.some(({name}) => name in signedInScreens);
  if (currentSession()) {
    return needsSignIn ? state : undefined;
  }
  if (needsSignIn) {
    waitingPath = path;
    return undefined;
  }
  return state;
};

/** Opens the link that waited for this sign-in, and keeps one that finds it ended. */
export function useWaitingLink(): void {
  const linkTo = useLinkTo();
  useEffect(() => {
    if (waitingPath) {
      linkTo(waitingPath.replace(/^\/?/, '/'));
      waitingPath = undefined;
    }
  }, [linkTo]);
  useEffect(
    () =>
      useSession.subscribe(({endedBecause}) => {
        if (endedBecause) {
          // Only a screen that a link opened has a path.
          waitingPath = navigationRef.getCurrentRoute()?.path;
        }
      }),
    [],
  );
}
