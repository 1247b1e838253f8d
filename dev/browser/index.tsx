import {createRoot} from 'react-dom/client';
import '../../global.css';
import {App} from '../../App';
import {translator} from '../../translations/translator';
import {createBrowserDevice} from './createBrowserDevice';
import './preview.css';
import {VisitorGuide} from './VisitorGuide';

/** Set by the preview's /settings.js. */
declare const SERVER_URL: string;

translator.on(
  'languageChanged',
  language => (document.documentElement.lang = language),
);

createRoot(document.querySelector('#app') as Element).render(
  <App device={createBrowserDevice(SERVER_URL)} />,
);

// Only the development server is seeded with the guide's logins.
if (__DEV__) {
  createRoot(document.querySelector('#guide') as Element).render(
    <VisitorGuide serverUrl={SERVER_URL} />,
  );
}
