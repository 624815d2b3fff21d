import './preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { createBrowserServices } from '../fakes/browser';
import { DevOverlay } from '../fakes/overlay';

const services = createBrowserServices(import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000');

createRoot(document.getElementById('root')!).render(
  <>
    <App services={services} />
    <DevOverlay />
  </>
);
