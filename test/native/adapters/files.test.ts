import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import { documentPicker, sharing } from '../support/nativeSystem';
import { filePicker } from '../../../src/services/device/filePicker';
import { shareSheet } from '../../../src/services/device/shareSheet';

function listCachedFiles(directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCachedFiles(entry) : entry.name));
}

beforeEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

describe('share sheet', () => {
  function shareContent(writeContent) {
    return shareSheet.shareFile({
      name: 'export.json',
      mimeType: 'application/json',
      writeContent,
    });
  }
  const shareChunks = (chunks: string[]) => shareContent(async (append) => chunks.forEach(append));
  const readSharedFile = () => new File(sharing.shareAsync.mock.lastCall[0]).text();

  test('shares text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await shareSheet.shareText('Milk');
    expect(share).toHaveBeenCalledWith({ message: 'Milk' });
  });

  test('shares a file that holds every chunk', async () => {
    await shareChunks(['["caffè",', '"🥛"]']);
    expect(await readSharedFile()).toBe('["caffè","🥛"]');
  });

  test('replaces a longer file of the same name', async () => {
    await shareChunks(['a long first export']);
    await shareChunks(['second']);
    expect(await readSharedFile()).toBe('second');
  });

  test('neither shares nor keeps a partly written file', async () => {
    const result = shareContent(async (append) => {
      append('[');
      throw new Error('No space left on device');
    });
    await expect(result).rejects.toThrow('No space left on device');
    expect(sharing.shareAsync).not.toHaveBeenCalled();
    expect(listCachedFiles()).toEqual([]);
  });

  test('promise 10: deletes the files that it shared', async () => {
    await shareChunks(['[]']);
    expect(listCachedFiles()).toEqual(['export.json']);
    await shareSheet.deleteSharedFiles();
    expect(listCachedFiles()).toEqual([]);
  });

  test('takes and clears incoming text and links, but no file paths', () => {
    sharing.getSharedPayloads.mockReturnValueOnce([
      { shareType: 'text', value: 'Lemon cake' },
      { shareType: 'url', value: 'https://example.com/cake' },
      { shareType: 'image', value: 'file:///cake.png' },
    ]);
    expect(shareSheet.takeIncomingText()).toBe('Lemon cake\nhttps://example.com/cake');
    expect(sharing.clearSharedPayloads).toHaveBeenCalled();
  });

  test('has no incoming text when nothing was shared', () => {
    expect(shareSheet.takeIncomingText()).toBeNull();
  });
});

describe('file picker', () => {
  function createCopy(directoryName: string, content: string) {
    const file = new File(Paths.cache, directoryName, 'copy.json');
    file.create({ intermediates: true });
    file.write(content);
    return file.uri;
  }

  /** iOS always copies the file to an inbox. Android gives a content URI unless it is copied. */
  function pickContent(content: string) {
    documentPicker.getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
      const pickedUri = Platform.OS === 'ios' ? createCopy('Inbox', content) : 'content://document';
      const uri = copyToCacheDirectory ? createCopy('DocumentPicker', content) : pickedUri;
      return { canceled: false, assets: [{ name: 'export.json', uri }] };
    });
    return filePicker.pickFile();
  }

  async function readChunks(content: string) {
    const chunks: string[] = [];
    const file = await pickContent(content);
    await file.readText(async (chunk) => void chunks.push(chunk));
    return chunks;
  }

  test('resolves to null when the user cancels', async () => {
    documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await filePicker.pickFile()).toBeNull();
  });

  test('reports the original name and the size in bytes', async () => {
    expect(await pickContent('caffè')).toMatchObject({ name: 'export.json', byteCount: 6 });
  });

  test('decodes characters that span two chunks', async () => {
    const content = `a${'🥛'.repeat(20_000)}`;
    const chunks = await readChunks(content);
    expect(chunks).toHaveLength(2);
    expect(chunks.join('')).toBe(content);
  });

  test('removes a byte-order mark', async () => {
    expect(await readChunks('\uFEFF{}')).toEqual(['{}']);
  });

  test('promise 10: deletes every copy of a picked file', async () => {
    await pickContent('{}');
    await filePicker.deletePickedCopies();
    expect(listCachedFiles()).toEqual([]);
  });
});
