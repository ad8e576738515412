import { Blob } from 'node:buffer';

import { readTextFile } from './read-text-file';

it('decodes UTF-8 without its byte order mark', async () => {
  expect(await readTextFile(new Blob(['\uFEFFCafé 🎵']), 100)).toEqual({
    status: 'picked',
    text: 'Café 🎵',
  });
});

it.each([
  ['Windows-1252', Buffer.from('Café', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFCafe', 'utf16le')],
])('refuses %s', async (_, bytes) => {
  expect(await readTextFile(new Blob([bytes]), 100)).toMatchObject({ errorCode: 'notUtf8' });
});

it('accepts a file of exactly maxByteCount', async () => {
  expect(await readTextFile(new Blob(['abc']), 3)).toMatchObject({ status: 'picked' });
});

it('refuses a larger file without reading it', async () => {
  const file = { size: 4, arrayBuffer: jest.fn() };
  expect(await readTextFile(file, 3)).toMatchObject({ errorCode: 'tooLarge' });
  expect(file.arrayBuffer).not.toHaveBeenCalled();
});

it('refuses a larger file whose size was unknown', async () => {
  const file = { size: 0, arrayBuffer: async () => new ArrayBuffer(4) };
  expect(await readTextFile(file, 3)).toMatchObject({ errorCode: 'tooLarge' });
});

it('reports a failed read', async () => {
  const file = { size: 1, arrayBuffer: () => Promise.reject(new Error('Permission revoked.')) };
  expect(await readTextFile(file, 3)).toMatchObject({ errorCode: 'unreadable' });
});
