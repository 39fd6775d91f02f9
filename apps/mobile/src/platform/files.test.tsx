import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { exportFile, pickFile } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('pickFile gives the chosen name and the text of the cached copy', async () => {
  const cachedCopy = new File(Paths.cache, 'copy-1.txt');
  await cachedCopy.write('5 carbón');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Barn.txt', uri: cachedCopy.uri }] });
  const file = await pickFile();
  expect([file.name, file.size, await file.text()]).toEqual(['Barn.txt', 9, '5 carbón']);
});

test('pickFile gives null when the player cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('exportFile shares the newest text under a name that it has used before', async () => {
  await exportFile({ name: 'Barn.csv', mimeType: 'text/csv', text: 'first export' });
  await exportFile({ name: 'Barn.csv', mimeType: 'text/csv', text: 'second' });
  const [sharedUri] = shareAsync.mock.lastCall;
  expect(await new File(sharedUri).text()).toBe('second');
});

test('a text that exportFile wrote in parts can be picked and read by range', async () => {
  const text = (appendText) => appendText('first,').then(() => appendText('second'));
  await exportFile({ name: 'backup.json', mimeType: 'application/json', text });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: shareAsync.mock.lastCall[0] }] });
  const bytes = await (await pickFile()).slice(3, 100).arrayBuffer();
  expect(new TextDecoder().decode(new Uint8Array(bytes))).toBe('st,second');
});
