import '@expo/metro-runtime';
import './preview/browser-quirks';
import './submit-behavior-quirk';

import { App } from '@/app-root';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { previewServices } from './preview/preview-services';

function PreviewApp(): ReactElement {
  return <App services={previewServices} />;
}

registerRootComponent(PreviewApp);
