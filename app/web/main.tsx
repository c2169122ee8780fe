import { createRoot } from 'react-dom/client';
import { holdTap } from '../src/api/inbox/taps';
import { App } from '../src/App';
import { afterFirstDraw } from '../src/navigation/firstDraw';
import { watchTaps } from '../src/platform/tray';

watchTaps(holdTap);
createRoot(document.getElementById('root')!).render(<App />);

afterFirstDraw(() => {
  // Browsers offer service workers only over HTTPS and on localhost.
  navigator.serviceWorker?.register('/service-worker.js');
});
