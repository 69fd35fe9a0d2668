import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform, Share } from 'react-native';
import type { SystemActions } from '../device';

const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

export const systemActions: SystemActions = {
  async openDirections(address) {
    await Linking.openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(address));
  },
  openAppSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
  copyText: text => Clipboard.setString(text),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
