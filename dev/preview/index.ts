import { createContentApi } from '@/api/contentApi';
import { App } from '@/app/App';
import type { Services } from '@/services';
import { createAudioService } from '@/services/audio';
import { cryptoService } from '@/services/crypto';
import { deviceService } from '@/services/device';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createBrowserFiles } from './browserFiles';
import { createBrowserRecorder } from './browserRecorder';
import { createBrowserStorage } from './browserStorage';

const services: Services = {
  api: createContentApi(process.env.EXPO_PUBLIC_API_URL),
  audio: createAudioService(),
  crypto: cryptoService,
  device: deviceService,
  files: createBrowserFiles(),
  recorder: createBrowserRecorder(),
  storage: createBrowserStorage(),
};

registerRootComponent(() => createElement(App, { services }));
