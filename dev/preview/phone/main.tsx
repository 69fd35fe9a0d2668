import { createRoot } from 'react-dom/client';
import { createRuntime } from '../../../src/runtime/createRuntime';
import { createPreviewServices } from '../services';
import { createPreviewDevice } from '../services/device';
import { PhoneScreen } from './PhoneScreen';
import './phone.css';

// A reload stands for a launch, so the previous screen's address must not act as a deep link.
const [navigation] = performance.getEntriesByType('navigation');
if ((navigation as PerformanceNavigationTiming).type === 'reload') {
  history.replaceState(null, '', '/');
}

const device = createPreviewDevice();
window.previewDevice = device;
parent.dispatchEvent(new CustomEvent('devicestart', { detail: device }));

const runtime = createRuntime(await createPreviewServices(device));
createRoot(document.getElementById('root')!).render(
  <PhoneScreen device={device} runtime={runtime} />,
);
await runtime.start();
