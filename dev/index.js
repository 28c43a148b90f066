// The browser preview's entry: the real app, with stand-ins for what only a phone has.
import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { createApp } from '../frontend/src/App';
import { createFakeAdapters } from './adapters';
import { DevPanel } from './panel/DevPanel';
import { PhoneFrame } from './preview/PhoneFrame';
import { exposeTestControls } from './preview/testControls';
import { apiUrl } from './settings';

const App = createApp({ adapters: createFakeAdapters(), apiUrl });
exposeTestControls();

function Preview() {
  return (
    <div className="preview">
      <PhoneFrame>
        <App />
      </PhoneFrame>
      <DevPanel />
    </div>
  );
}

registerRootComponent(Preview);
