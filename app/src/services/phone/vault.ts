import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { TokenVault } from '../types';

const KEY = 'bidtayaar.session';

export const vault: TokenVault = {
  read: () => getItemAsync(KEY),
  write: (value) => setItemAsync(KEY, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clear: () => deleteItemAsync(KEY),
};
