import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Files, OutgoingFile } from '@/ports/files';
import './textDecoder';

const PICKED = 'DocumentPicker';
const OUTGOING = 'Outgoing';
/** Android says that a file was shared before the other app has read it. */
const SHARE_GRACE_MS = 10 * 60_000;

let filesCreated = 0;

/** The file system's calls throw at once, where the port promises a rejection. */
const promised = <Result>(call: () => Result) => new Promise<Result>((resolve) => resolve(call()));

/** What cannot be deleted now goes in the next launch's sweep. */
const discard = (item: File | Directory) => promised(() => item.delete()).catch(() => undefined);

const withHandle = <Result>(file: File, mode: FileMode, job: (handle: FileHandle) => Result) =>
  promised(() => {
    const handle = file.open(mode);
    try {
      return job(handle);
    } finally {
      handle.close();
    }
  });

const readPart = (file: File, offset: number, length: number) =>
  withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });

const hasCode = (error: unknown, code: string) =>
  error instanceof Error && 'code' in error && error.code === code;

/** A file of the same name is never replaced: it may be the last good backup. */
async function copyInto(folder: Directory, file: File) {
  const { name } = file;
  for (let copy = 2; ; copy++) {
    try {
      return await file.copy(folder);
    } catch (error) {
      if (!hasCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) throw error;
      file.rename(name.replace(/(\.\w+)?$/, `-${copy}$1`));
    }
  }
}

async function saveToFolder(file: File): Promise<boolean> {
  try {
    await copyInto(await Directory.pickDirectoryAsync(), file);
    return true;
  } catch (error) {
    if (hasCode(error, 'ERR_PICKER_CANCELLED')) return false;
    throw error;
  }
}

function outgoingFile(name: string, type: string): OutgoingFile {
  const isAndroid = Platform.OS === 'android';
  const folder = new Directory(Paths.cache, OUTGOING, String(filesCreated++));
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  let mayBeInUse = false;

  return {
    destinations: isAndroid ? ['folder', 'app'] : ['app'],
    get size() {
      return file.size;
    },
    read: (offset, length) => readPart(file, offset, length),
    // On a full disk, `File.write` with `append` raises an exception that iOS does not pass on.
    append: (bytes) => withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
    async handOver(destination) {
      if (isAndroid && destination !== 'app') return saveToFolder(file);
      mayBeInUse = isAndroid;
      const { success } = await Share.open({ url: file.uri, type, failOnCancel: false });
      return success;
    },
    async release() {
      if (mayBeInUse) setTimeout(() => void discard(folder), SHARE_GRACE_MS);
      else await discard(folder);
    },
  };
}

/** Of any type: apps label their exports in too many ways, and content decides. */
async function pickDocument() {
  try {
    return (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  } catch (error) {
    // A second tap, while the first one's picker is opening.
    if (hasCode(error, 'ERR_PICKING_IN_PROGRESS')) return undefined;
    throw error;
  }
}

export const files: Files = {
  async pick() {
    const asset = await pickDocument();
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      size: copy.size,
      read: (offset, length) => readPart(copy, offset, length),
      release: () => discard(copy),
    };
  },
  create: (name, mimeType) => promised(() => outgoingFile(name, mimeType)),
};

export async function sweepFiles() {
  await Promise.all([PICKED, OUTGOING].map((name) => discard(new Directory(Paths.cache, name))));
}
