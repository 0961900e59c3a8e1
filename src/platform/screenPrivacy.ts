import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '@/ports/screenPrivacy';

export const screenPrivacy: ScreenPrivacy = {
  async setProtected(on) {
    // The app draws its own cover too, but iOS may take its picture before that is on screen.
    if (Platform.OS === 'ios') await ScreenCapture.enableAppSwitcherProtectionAsync(1);
    await (on
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync());
  },
};
