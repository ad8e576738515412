import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';
import { openSettings } from '@test/app/settings-actions';
import { buildSubscription } from '@test/builders/subscription-builder';

const MUSIC = { id: 'music', name: null, color: '#22C55E', builtIn: true };

/** Starts with one built-in category that holds two records. */
async function openCategoryForm(buttonName: string | RegExp) {
  const subscriptions = ['Alpha', 'Beta'].map((name) =>
    buildSubscription({ name, categoryId: 'music' }),
  );
  const { repository } = await renderApp({ categories: [MUSIC], subscriptions });
  await openSettings(/^Categories,/, buttonName);
  return repository;
}

async function saveName(name: string) {
  await enterText('Name', name);
  await pressButton('Save');
}

describe('CategoryFormScreen', () => {
  it('adds a category', async () => {
    const repository = await openCategoryForm('Add category');

    await pressControl('radio', 'Blue');
    await saveName(' Home ');

    expect(repository.data?.categories[1]).toMatchObject({
      name: 'Home',
      color: '#3B82F6',
      builtIn: false,
    });
  });

  it('refuses the displayed name of another category', async () => {
    await openCategoryForm('Add category');

    await saveName('music');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You already have a category with this name.',
    );
  });

  it('renames a built-in category', async () => {
    const repository = await openCategoryForm(/^Music,/);

    await saveName('Audio');

    expect(repository.data?.categories).toEqual([{ ...MUSIC, name: 'Audio' }]);
  });

  it('keeps a null name when only the color of a built-in category changes', async () => {
    const repository = await openCategoryForm(/^Music,/);

    await pressControl('radio', 'Blue');
    await pressButton('Save');

    expect(repository.data?.categories).toEqual([{ ...MUSIC, color: '#3B82F6' }]);
  });

  it('keeps the typed name when the write fails', async () => {
    const repository = await openCategoryForm('Add category');
    repository.writeErrorCode = 'full';

    await saveName('Home');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
  });

  it('asks before discarding a change', async () => {
    await openCategoryForm(/^Music,/);

    await pressControl('radio', 'Blue');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('says how many records a deletion uncategorizes', async () => {
    await openCategoryForm(/^Music,/);

    await pressButton('Delete category');

    expect(await screen.findByText(/^2 subscriptions will become Uncategorized/)).toBeOnTheScreen();
  });

  it('uncategorizes the records of a deleted category', async () => {
    const repository = await openCategoryForm(/^Music,/);

    await pressButton('Delete category');
    await pressButton('Delete');

    expect(repository.data).toMatchObject({
      categories: [],
      subscriptions: [{ categoryId: null }, { categoryId: null }],
    });
  });
});
