import {aboutPath, type AboutPage} from '@hitoase/contract/about';
import {toLanguage} from '@hitoase/contract/languages';
import {Linking} from 'react-native';
import {translator} from '../../translations/translator';
import {getDevice} from './device';

/** Opens one of the public pages in the browser, in the app's language. */
export function openAboutPage(page: AboutPage): void {
  const path = aboutPath(page, toLanguage(translator.language));
  void Linking.openURL(getDevice().serverUrl + path);
}
