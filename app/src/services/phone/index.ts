import { APP_SIGN_IN_URL } from '@bidtayaar/core/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { hide } from 'expo-splash-screen';
import { createApi } from '../../api/client';
import { SERVER_URL } from '../../config/env';
import type { Services } from '../types';
import { systemBrowser } from './browser';
import { files } from './files';
import { network } from './network';
import { sharing } from './sharing';
import { vault } from './vault';

export const phoneServices: Services = {
  storage: AsyncStorage,
  vault,
  network,
  sharing,
  files,
  browser: systemBrowser(APP_SIGN_IN_URL),
  connect: () => createApi(SERVER_URL, network),
  newId: () => randomUUID(),
  now: () => Date.now(),
  hideSplash: () => hide(),
};
