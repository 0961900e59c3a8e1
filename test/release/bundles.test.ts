import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expo, EXPO_TIMEOUT_MS, scratchFolder } from './expo';

const output = scratchFolder();

// React Native ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const TEST_CODE =
  /^\/(test|bench|scripts)\/|\/node_modules\/(jest|@testing-library|fast-check|node-sqlite3-wasm)/;
const BROWSER_CODE = /^\/src\/.*\.web\.tsx?$|\/node_modules\/(react-native-web|tesseract\.js)\//;
const PHONE_CODE =
  /\/node_modules\/(react-native|react-native-quick-crypto|@react-native-ml-kit)\//;

/** The files that went into a platform's release bundle, from its source maps. */
async function bundledFiles(platform: string): Promise<string[]> {
  const folder = path.join(output, platform);
  await expo([
    'export',
    '--platform',
    platform,
    '--output-dir',
    folder,
    '--source-maps',
    ...bytecode,
  ]);
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources);
}

describe.each([
  { platform: 'ios', foreignCode: BROWSER_CODE },
  { platform: 'android', foreignCode: BROWSER_CODE },
  { platform: 'web', foreignCode: PHONE_CODE },
])('the $platform bundle', ({ platform, foreignCode }) => {
  let files: string[];
  beforeAll(async () => {
    files = await bundledFiles(platform);
  }, EXPO_TIMEOUT_MS);

  it('is built from the entry file', () => {
    expect(files).toContain('/index.ts');
  });

  it('holds no fake, fixture or test tool', () => {
    expect(files.filter((file) => TEST_CODE.test(file))).toEqual([]);
  });

  it("holds none of the other platforms' adapters", () => {
    expect(files.filter((file) => foreignCode.test(file))).toEqual([]);
  });
});
