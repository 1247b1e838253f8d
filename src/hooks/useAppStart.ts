import {toLanguage} from '@hitoase/contract/languages';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {translator} from '../../translations/translator';
import {installDevice, type Device} from '../device/device';
import {followTrackingChoice} from '../services/crashReports';
import {currentSession, restoreSession} from '../services/session';
import {finishSignOuts} from '../services/signOut';
import {prepareSocket} from '../services/socket';
import {useConnection} from '../store/connection';
import {setChoicesAside, usePreferences} from '../store/preferences';

function applyLanguage(): void {
  const {language} = usePreferences.getState();
  const locale =
    language === 'system'
      ? Intl.DateTimeFormat().resolvedOptions().locale
      : language;
  void translator.changeLanguage(toLanguage(locale));
}

/** Connects the app to its device, and says when what was stored has been read. */
export function useAppStart(device: Device): boolean {
  const [started, setStarted] = useState(false);

  useEffect(() => {
    installDevice(device);
    prepareSocket();
    const foreground = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      useConnection.setState({inBackground: state === 'background'});
    });
    const stops = [
      () => foreground.remove(),
      focusManager.subscribe(finishSignOuts),
      followTrackingChoice(),
      usePreferences.subscribe(applyLanguage),
      device.watchNetwork(online => {
        useConnection.setState({online});
        onlineManager.setOnline(online);
        if (online) {
          finishSignOuts();
        }
      }),
    ];
    void Promise.allSettled([
      usePreferences.persist.rehydrate(),
      restoreSession(),
    ]).then(() => {
      // The choices can exist without a sign-in, such as after a backup is restored.
      if (!currentSession()) {
        setChoicesAside();
      }
      setStarted(true);
    });
    return () => stops.forEach(stop => stop());
  }, [device]);

  return started;
}
