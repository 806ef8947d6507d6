import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from './file-service';

export const nativeFileService: FileService = {
  pickFile: async () => {
    // No type filter: Android providers give a CSV any of several MIME types, or none.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    // Expo's fetch accepts a `File` as a form part, but not React Native's `{ uri }` object.
    return asset && { name: asset.name, content: new File(asset.uri) };
  },

  shareFile: async ({ name, mimeType, bytes }) => {
    // The receiving app can read the file after `shareAsync` resolves, so it stays in the cache.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
