import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/app/render-app';
import { openSettings } from '@test/app/settings-actions';
import { buildCategory } from '@test/builders/backup-builder';
import { buildSubscription } from '@test/builders/subscription-builder';

describe('CategoriesScreen', () => {
  it('lists the categories by name, each with its record count', async () => {
    await renderApp({
      categories: [buildCategory('zoo', 'Zoo'), buildCategory('school', 'École')],
      subscriptions: [buildSubscription({ categoryId: 'zoo' })],
    });

    await openSettings('Categories, 2');

    const labels = screen
      .getAllByRole('button', { name: /^(Zoo|École),/ })
      .map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['École, Not used', 'Zoo, 1 subscription']);
  });

  it('mounts a bounded number of rows at 5,000 categories', async () => {
    const categories = Array.from({ length: 5000 }, (_, index) =>
      buildCategory(`group-${index}`, `Group ${index}`),
    );
    await renderApp({ categories });

    await openSettings(/^Categories,/);

    expect(screen.getAllByRole('button', { name: /^Group/ }).length).toBeLessThan(40);
  });

  it('offers to add a category when there is none', async () => {
    await renderApp({ categories: [] });

    await openSettings('Categories, 0', 'Add category');

    expect(screen.getByRole('heading', { name: 'New category' })).toBeOnTheScreen();
  });
});
