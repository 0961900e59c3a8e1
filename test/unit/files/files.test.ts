import { resolveObjectURL } from 'node:buffer';
import { getDocumentAsync } from 'expo-document-picker';
import { files } from '@/platform/files.web';
import { filesContract } from '../../contracts/files';
import { fakeFiles } from '../../fakes/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

describe('the fake', () => {
  const fake = fakeFiles();
  filesContract(fake, {
    picks: (bytes) => void (fake.toPick = bytes),
    received: async () => fake.saved.at(-1)?.bytes,
  });
});

describe('the browser adapter', () => {
  const link = { href: '', click: () => void downloads.push(link.href) };
  const downloads: string[] = [];

  beforeAll(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    Object.assign(globalThis, { document: { createElement: () => link } });
  });

  filesContract(files, {
    picks(bytes) {
      const file = bytes && new File([Uint8Array.from(bytes)], 'export.csv');
      const assets = file && [{ file, uri: URL.createObjectURL(file), name: '', lastModified: 0 }];
      jest
        .mocked(getDocumentAsync)
        .mockResolvedValueOnce(assets ? { canceled: false, assets } : { canceled: true, assets });
    },
    received: async () => new Uint8Array(await resolveObjectURL(downloads.at(-1)!)!.arrayBuffer()),
  });
});
