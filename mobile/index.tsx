import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app-root';
import { deviceServices } from '@/services/device-services';

function DeviceApp(): ReactElement {
  return <App services={deviceServices} />;
}

registerRootComponent(DeviceApp);
