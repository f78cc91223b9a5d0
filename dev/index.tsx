import '@expo/metro-runtime';
import './preview/browser-quirks';
import './preview/font-scale';
import './preview/launch-options';
import './preview/submit-behavior-quirk';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app-root';

import { previewServices } from './preview/preview-services';

function PreviewApp(): ReactElement {
  return <App services={previewServices} />;
}

registerRootComponent(PreviewApp);
