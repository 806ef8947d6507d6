import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '@/src/lib/services/file-service';

/** Uses the browser's file chooser and downloads, since the preview has no file system. */
export const browserFileService: FileService = {
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file && { name: file.name, content: file };
  },

  shareFile: ({ name, mimeType, bytes }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
};
