import { registerRootComponent } from 'expo';

import { createApp } from './src/createApp';
import { readBuildSettings } from './src/platform/buildSettings';
import { createDeviceAdapters } from './src/platform/createDeviceAdapters';

registerRootComponent(createApp(createDeviceAdapters(readBuildSettings())));
