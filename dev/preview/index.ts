// The browser preview: the real App with stand-ins for what needs a phone.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { previewServices } from './previewServices';

document.head.append(
  // The app draws its own focus border.
  Object.assign(document.createElement('style'), { textContent: 'input, textarea { outline: none }' }),
);
registerRootComponent(() => createElement(App, { services: previewServices }));
