import { render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { PALETTES } from '@/shared/theme/tokens';

import serviceGlyphs from './service-glyphs.json';
import { ServiceIcon } from './service-icon';

const HIDDEN = { includeHiddenElements: true };

async function renderIcon(props: Partial<ComponentProps<typeof ServiceIcon>>) {
  await render(<ServiceIcon name="City Gym" serviceId={null} category={null} {...props} />);
}

it("draws a catalog service's glyph", async () => {
  await renderIcon({ serviceId: 'netflix' });

  expect(screen.root?.queryAll((node) => node.props.d === serviceGlyphs.netflix)).toHaveLength(1);
});

it("shows the brand's initial for a catalog service without a glyph", async () => {
  await renderIcon({ serviceId: 'the-economist' });

  expect(screen.getByText('E', HIDDEN)).toHaveStyle({ color: PALETTES.dark.white });
});

it('uses black on a bright brand color', async () => {
  await renderIcon({ serviceId: 'adac' });

  expect(screen.getByText('A', HIDDEN)).toHaveStyle({ color: PALETTES.dark.black });
});

it("prefers a built-in category's icon to a monogram", async () => {
  await renderIcon({ category: { id: 'fitness', name: null, color: '#F97316', builtIn: true } });

  expect(screen.queryByText('C', HIDDEN)).toBeNull();
});

it("shows a monogram in the color of the user's own category", async () => {
  await renderIcon({ category: { id: 'own', name: 'Kids', color: '#F97316', builtIn: false } });

  expect(screen.getByText('C', HIDDEN)).toHaveStyle({ color: '#F97316' });
});

it('falls back to a monogram for an unknown service id', async () => {
  await renderIcon({ serviceId: 'constructor' });

  expect(screen.getByText('C', HIDDEN)).toBeOnTheScreen();
});

it.each([
  [' gym', 'G'],
  ['ßeta', 'S'],
  ['e\u0301cole', 'E\u0301'],
  ['🎬 Films', '🎬'],
  ['🇩🇪🇫🇷 Rail', '🇩🇪'],
  ['👍🏽 Club', '👍🏽'],
  ['👨‍👩‍👧 Family', '👨‍👩‍👧'],
])('takes one whole character of %j as the monogram', async (name, expected) => {
  await renderIcon({ name });

  expect(screen.getByText(expected, HIDDEN)).toBeOnTheScreen();
});
