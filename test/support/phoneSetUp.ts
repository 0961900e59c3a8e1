// What a phone has, and the Jest presets leave out.
import { NativeModules, Platform } from 'react-native';

// React Native sets this as it starts. Without it, echarts takes the engine for a browser.
Object.assign(globalThis, { self: globalThis });

if (Platform.OS === 'android') Object.defineProperty(Platform, 'Version', { value: 34 });

for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn(async () => true) };
}
