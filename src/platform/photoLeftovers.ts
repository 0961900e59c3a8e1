import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';

export const LENT_FOLDER = 'Scan';

/**
 * Exists from the start of a pick until its copies are gone, and names the app's folder on
 * Android's shared storage. Without it the picker is left alone at launch, because on Android 10
 * and older its clean-up asks for a permission.
 */
const marker = () => new File(Paths.document, 'picker-folder');

export function expectLeftovers() {
  // Android has no call for this folder. It mirrors the private one until a pick shows otherwise.
  const [, user = 0, app] = /(?:\/(\d+))?\/([^/]+)\/cache\/?$/.exec(Paths.cache.uri) ?? [];
  if (!marker().exists) marker().write(`/storage/emulated/${user}/Android/data/${app}`);
}

/** Only a path in the app's own folder counts. Older Androids give the person's original. */
export function learnFolderFrom(path: string) {
  const own = marker()
    .textSync()
    .replace(/^.*(?=\/Android\/data\/)/, '');
  const at = path.indexOf(`${own}/`);
  if (at >= 0) marker().write(path.slice(0, at) + own);
}

export function expectNoLeftovers() {
  if (marker().exists) marker().delete();
}

export async function sweepPhotos() {
  for (const name of ['ImageManipulator', LENT_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  if (!marker().exists) return;

  const shared = Platform.OS === 'android' ? ['files/Pictures', 'cache/temp'] : [];
  const root = marker().textSync();
  // The picker rejects for a folder that it never had to make.
  await Promise.allSettled(shared.map((folder) => ImagePicker.cleanSingle(`${root}/${folder}`)));
  await ImagePicker.clean();
  expectNoLeftovers();
}
