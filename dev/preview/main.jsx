import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { loadFonts } from './fonts';
import { createScreenDriver } from './screenDriver';
import { services } from './services';

loadFonts().then(() => {
  const root = createRoot(document.getElementById('root'));
  if (new window.URLSearchParams(window.location.search).has('driver')) {
    window.screenDriver = createScreenDriver(root);
  } else {
    root.render(<App services={services} />);
  }
});
