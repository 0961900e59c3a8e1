const alias = { '^@/(.*)$': '<rootDir>/src/$1' };
const textDecoder = '<rootDir>/src/platform/textDecoder.ts';
const roots = ['<rootDir>/src', '<rootDir>/test'];

// Packages published as ES modules, Flow or TypeScript, by the start of their names.
const uncompiled = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry/react-native',
  'standard-navigation',
  '@kayahr/text-encoding',
  'ensure-string',
  'echarts',
  'zrender',
];
const transformIgnorePatterns = [`/node_modules/(?!${uncompiled.join('|')})`];

/** @param {'unit' | 'release'} folder */
const node = (folder) => ({
  displayName: folder,
  testEnvironment: 'node',
  setupFiles: [textDecoder],
  roots,
  transformIgnorePatterns,
  testMatch: [`<rootDir>/test/${folder}/**/*.test.ts`],
  moduleNameMapper: alias,
});

/** @param {'ios' | 'android'} platform */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: [textDecoder, '<rootDir>/test/support/phoneSetUp.ts'],
  roots,
  transformIgnorePatterns,
  testMatch: ['<rootDir>/test/{contracts,acceptance}/**/*.test.{ts,tsx}'],
  moduleNameMapper: {
    ...alias,
    // The icons' React Native entry is an .mjs file, which Jest cannot require.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

/** @type {import('jest').Config} */
module.exports = {
  // A guard against hangs only: the first test of a file also pays for compiling the app.
  testTimeout: 180_000,
  projects: [node('unit'), phone('ios'), phone('android'), node('release')],
};
