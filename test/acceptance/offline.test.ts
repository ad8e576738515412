import { screen } from '@testing-library/react-native';

import { createSqliteRepository } from '@/services/storage/sqlite-repository';
import { openTab, pressButton } from '@test/app/controls';
import { addRecord, editPrice, openRecord } from '@test/app/record-actions';
import { renderApp } from '@test/app/render-app';
import { getRow, getRowNames } from '@test/app/row-actions';
import { NodeDatabase } from '@test/storage/node-database';

const database = new NodeDatabase();
const networkApi = jest.fn(() => {
  throw new TypeError('Network request failed');
});

beforeAll(() => {
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(globalThis, name, { value: networkApi });
  }
});

afterAll(() => database.dispose());

test('acceptance 12: offline changes are still there after a restart', async () => {
  await renderApp({ repository: createSqliteRepository(database) });
  await addRecord({ name: 'Streamly', price: '10.00' });
  await addRecord({ name: 'Cloudly', price: '4.00' });
  await openTab('Subscriptions');
  await openRecord('Streamly');
  await editPrice('12.99');
  await pressButton('Back');
  await openRecord('Cloudly');
  await pressButton('Delete');
  await screen.findByRole('heading', { name: 'Delete Cloudly?' });
  await pressButton('Delete');

  await screen.unmount();
  await renderApp({ repository: createSqliteRepository(database) });
  await openTab('Subscriptions');

  expect(getRowNames()).toEqual(['Streamly']);
  expect(getRow('Streamly')).toHaveAccessibleName(/USD 12\.99/);
  expect(networkApi).not.toHaveBeenCalled();
});
