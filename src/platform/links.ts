import { Linking } from 'react-native';
import type { Links } from '@/ports/links';

export const links: Links = {
  async open(url) {
    await Linking.openURL(url);
  },
};
