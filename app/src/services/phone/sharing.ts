import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Share } from 'react-native';
import type { Sharing } from '../types';

export const sharing: Sharing = {
  copy: async (text) => Clipboard.setString(text),
  share: async (text) => (await Share.share({ message: text })).action === Share.sharedAction,
  async sendToWhatsApp(text) {
    const link = `whatsapp://send?text=${encodeURIComponent(text)}`;
    try {
      if (!(await Linking.canOpenURL(link))) return false;
      await Linking.openURL(link);
      return true;
    } catch {
      return false;
    }
  },
};
