import {createRoot} from 'react-dom/client';
import '../../global.css';
import {App} from '../../App';
import {translator} from '../../translations/translator';
import {createBrowserDevice} from './createBrowserDevice';
import './preview.css';

/** Set by the preview's /settings.js. */
declare const SERVER_URL: string;

translator.on(
  'languageChanged',
  language => (document.documentElement.lang = language),
);

createRoot(document.querySelector('#app') as Element).render(
  <App device={createBrowserDevice(SERVER_URL)} />,
);
