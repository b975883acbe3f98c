import { offerFile } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { phoneFiles } from 'react-native-blob-util';
import { readBackup } from '../../../rules/backup';
import { chooseFile, clearExports, exportFile } from '../files';
import { keepPhoto, keptPhoto, wipePhotos } from '../photoFiles';

const JPEG = Buffer.from('ffd8ffe000104a464946', 'hex');
const anySize = () => {};

describe.each(['ios', 'android'])('On %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    phoneFiles.clear();
  });

  it('refuses a photo that is chosen as a backup, and keeps no copy', async () => {
    offerFile(JPEG);
    await expect(chooseFile(anySize).then(readBackup)).rejects.toThrow(
      'This file is not a Medicine History backup.',
    );
    expect(phoneFiles.size).toBe(0);
  });

  it('keeps only the latest export, and clears it however often it is asked', async () => {
    await exportFile({ name: 'first.csv', text: '1' });
    await exportFile({ name: 'second.csv', text: '2' });
    expect([...phoneFiles.keys()]).toEqual(['/cache/exports/second.csv']);

    await clearExports();
    await clearExports();
    expect(phoneFiles.size).toBe(0);
  });

  it('keeps a photo in a folder that is new, in use or emptied', async () => {
    phoneFiles.set('/cache/a photo.jpg', JPEG);
    const keep = name =>
      keepPhoto(platform, name, 'file:///cache/a%20photo.jpg');
    await wipePhotos(platform);
    await keep('1.jpg');
    await keep('2.jpg');
    await wipePhotos(platform);
    await keep('3.jpg');

    expect(await keptPhoto(platform, '2.jpg')).toBeNull();
    expect(await keptPhoto(platform, '3.jpg')).toBe(
      `file:///documents/prescriptions/${platform}/3.jpg`,
    );
  });
});
