import type { FileService, OutputFile, PickedFile } from '@/src/lib/services/file-service';

export class FakeFileService implements FileService {
  /** The picker's result; undefined is a cancellation. */
  pickedFile: PickedFile | undefined;
  /** Makes both operations reject. */
  error: Error | undefined;
  readonly sharedFiles: OutputFile[] = [];

  async pickFile() {
    if (this.error) throw this.error;
    return this.pickedFile;
  }

  async shareFile(file: OutputFile) {
    if (this.error) throw this.error;
    this.sharedFiles.push(file);
  }
}
