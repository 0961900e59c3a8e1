/** What each folder of src/ may import besides itself. */
const LAYERS = {
  domain: [],
  ports: ['domain'],
  report: ['domain'],
  diary: ['domain', 'ports'],
  platform: ['domain', 'ports'],
  ui: ['domain/text'],
  screens: ['domain', 'ports', 'report', 'diary', 'ui'],
  shell: ['domain', 'ports', 'diary', 'platform', 'ui', 'screens'],
};

const packages = (...names) => `^node_modules/(${names.join('|')})/`;

const DEVICE_MODULES = packages(
  'expo-[^/]+',
  '@sentry',
  '@react-native-ml-kit',
  'react-native-image-crop-picker',
  'react-native-quick-crypto',
  'react-native-share',
  'tesseract\\.js',
);

const rules = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    name: `${layer}-imports-only-${allowed.join('-') || 'itself'}`,
    from: { path: `^src/${layer}/` },
    to: { path: '^src/', pathNot: `^src/(${[layer, ...allowed].join('|')})/` },
  })),
  {
    name: 'only-platform-touches-the-device',
    from: { path: '^src/', pathNot: '^src/platform/' },
    to: { path: DEVICE_MODULES, pathNot: packages('expo-status-bar') },
  },
  {
    name: 'rules-know-nothing-of-react',
    from: { path: '^src/(domain|report|diary)/' },
    to: { path: packages('@?react[^/]*', 'expo') },
  },
  {
    name: 'zod-is-configured-first',
    from: { pathNot: '^src/domain/zod\\.ts$' },
    to: { path: packages('zod'), dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'nothing-from-tests-or-tools',
    from: {},
    to: { path: '^(test|bench|scripts)/' },
  },
  {
    name: 'nothing-from-node-or-dev-packages',
    from: {},
    // "buffer" is also a package, which the bundler picks.
    to: {
      dependencyTypes: ['core', 'npm-dev'],
      dependencyTypesNot: ['type-only'],
      pathNot: '^buffer$',
    },
  },
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } },
  },
  { name: 'everything-resolves', from: {}, to: { couldNotResolve: true } },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
