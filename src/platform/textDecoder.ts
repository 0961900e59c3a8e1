// Imports need a standard decoder: Expo's knows only UTF-8, and Node 20's gets the curly quotes of
// Windows-1252 wrong.
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

Object.assign(globalThis, { TextDecoder });
