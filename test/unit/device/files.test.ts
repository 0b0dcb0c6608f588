import { Directory, File, Paths } from 'expo-file-system';

import { createFileService } from '@/device/files';

import { DevicePrivacy } from '../../../modules/ar-tracking';

// jest-expo supplies expo-file-system's own in-memory mock.
jest.mock('../../../modules/ar-tracking', () => ({ DevicePrivacy: { excludeFromBackup: jest.fn() } }));

test('reads a missing file as null', async () => {
  expect(await createFileService().readText('missing.json')).toBeNull();
});

test('reads text written before a relaunch', async () => {
  await createFileService().writeText('takes.json', 'テイク 🎬');

  expect(await createFileService().readText('takes.json')).toBe('テイク 🎬');
});

test('excludes the storage directory from iCloud Backup', async () => {
  await createFileService().writeText('takes.json', '[]');

  expect(DevicePrivacy.excludeFromBackup).toHaveBeenLastCalledWith(new Directory(Paths.document, 'storage').uri);
});

test('replaces the destination of a move', async () => {
  const files = createFileService();
  await files.writeText('takes.json', 'old');
  await files.writeText('takes.tmp', 'new');

  await files.moveFile('takes.tmp', 'takes.json');

  expect(await files.readText('takes.json')).toBe('new');
});

test('keeps the destination when the source of a move is missing', async () => {
  const files = createFileService();
  await files.writeText('takes.json', 'old');

  await expect(files.moveFile('missing.tmp', 'takes.json')).rejects.toThrow('sourceName missing.tmp does not exist');

  expect(await files.readText('takes.json')).toBe('old');
});

test('ignores the deletion of a missing file', async () => {
  await expect(createFileService().deleteFile('missing.json')).resolves.toBeUndefined();
});

test('stores a JPEG as bytes at its image URI', async () => {
  const files = createFileService();

  await files.writeJpeg('thumbnail.jpg', '/9j/');

  expect([...(await new File(files.getImageUri('thumbnail.jpg')).bytes())]).toEqual([0xff, 0xd8, 0xff]);
});
