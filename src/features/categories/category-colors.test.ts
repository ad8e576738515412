import { CATEGORY_COLORS } from '@/domain/category';

import { listSwatches } from './category-colors';

describe('listSwatches', () => {
  it('has one swatch for each category color', () => {
    const colors = listSwatches('#EF4444').map(({ color }) => color);

    expect(colors.sort()).toEqual([...CATEGORY_COLORS].sort());
  });

  it('adds a stored color that is not in the palette', () => {
    expect(listSwatches('#123456').at(-1)).toEqual({ name: 'custom', color: '#123456' });
  });
});
