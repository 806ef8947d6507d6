import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFileService } from './native-file-service';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shareBytes(bytes) {
  return nativeFileService.shareFile({
    name: 'export.csv',
    mimeType: 'text/csv',
    bytes: new Uint8Array(bytes),
  });
}

test('a picked file has its display name and the bytes of its cached copy', async () => {
  const cachedCopy = new File(Paths.cache, '5f1c.csv');
  cachedCopy.create();
  cachedCopy.write('question');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'प्रश्न.csv', uri: cachedCopy.uri, lastModified: 0 }],
  });

  const { name, content } = await nativeFileService.pickFile();

  expect([name, content.size, await content.text()]).toEqual(['प्रश्न.csv', 8, 'question']);
});

test('a cancelled picker gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await nativeFileService.pickFile()).toBeUndefined();
});

test('a file is shared from the cache with its name and type', async () => {
  await shareBytes([1]);
  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/export.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'export.csv',
  });
});

test('a second file with the same name replaces the first', async () => {
  await shareBytes([1, 2, 3]);
  await shareBytes([255, 0]);
  expect([...(await new File(Paths.cache, 'export.csv').bytes())]).toEqual([255, 0]);
});
