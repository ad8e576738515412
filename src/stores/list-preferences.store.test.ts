import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  resetListPreferences,
  updateListPreferences,
  useListPreferences,
} from './list-preferences.store';

const STORAGE_KEY = 'list-preferences';
const DEFAULTS = { filter: 'all', sort: 'nextDate' };

async function hydrateFrom(storedText: string) {
  useListPreferences.setState(useListPreferences.getInitialState());
  await AsyncStorage.setItem(STORAGE_KEY, storedText);
  await useListPreferences.persist.rehydrate();
  return useListPreferences.getState();
}

async function readStoredText() {
  return (await AsyncStorage.getItem(STORAGE_KEY)) ?? '';
}

it('restores the last filter and sort', async () => {
  updateListPreferences({ filter: 'trials', sort: 'name' });

  expect(await hydrateFrom(await readStoredText())).toEqual({
    filter: 'trials',
    sort: 'name',
    isHydrated: true,
  });
});

it.each([
  ['an unknown filter', '{"state":{"filter":"paused","sort":"name"},"version":0}'],
  ['malformed JSON', '{"state":'],
])('starts with the defaults after reading %s', async (_, storedText) => {
  expect(await hydrateFrom(storedText)).toEqual({ ...DEFAULTS, isHydrated: true });
});

it('applies a choice that cannot be stored', () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));

  updateListPreferences({ filter: 'overdue' });

  expect(useListPreferences.getState().filter).toBe('overdue');
});

it('stores the defaults on reset', async () => {
  updateListPreferences({ filter: 'trials', sort: 'name' });

  resetListPreferences();

  expect(await hydrateFrom(await readStoredText())).toMatchObject(DEFAULTS);
});
