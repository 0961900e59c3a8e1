// Imports need the whole standard: Expo's decoder knows only UTF-8, and Node 20's gets
// Windows-1252's curly quotes wrong.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

Object.assign(globalThis, { TextDecoder });
