import { Directory, File, Paths } from 'expo-file-system';
import { once } from 'remeda';

import type { FileService } from '@/services/files';

import { DevicePrivacy } from '../../modules/ar-tracking';

export function createFileService(): FileService {
  const directory = new Directory(Paths.document, 'storage');

  // Deferred to the first write, so that a failure rejects that write instead of preventing launch.
  const createDirectory = once(() => {
    directory.create({ idempotent: true });
    DevicePrivacy.excludeFromBackup(directory.uri);
  });

  async function writeFile(fileName: string, content: string, encoding: 'utf8' | 'base64'): Promise<void> {
    createDirectory();
    await new File(directory, fileName).write(content, { encoding });
  }

  return {
    async readText(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.text() : null;
    },
    writeText: (fileName, text) => writeFile(fileName, text, 'utf8'),
    async moveFile(sourceName, destinationName) {
      const source = new File(directory, sourceName);
      // The library deletes the destination before it looks for the source.
      if (!source.exists) throw new Error(`sourceName ${sourceName} does not exist`);
      await source.move(new File(directory, destinationName), { overwrite: true });
    },
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    writeJpeg: (fileName, jpegBase64) => writeFile(fileName, jpegBase64, 'base64'),
    getImageUri: (fileName) => new File(directory, fileName).uri,
  };
}
