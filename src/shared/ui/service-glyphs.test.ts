import serviceGlyphs from './service-glyphs.json';
import { selectServiceGlyphs } from '../../../scripts/service-glyph-selection';

const MAX_SIZE_BYTES = 170_000;

it('matches the output of `npm run generate:glyphs` for the current catalog', () => {
  expect(serviceGlyphs).toEqual(selectServiceGlyphs());
});

it('stays within its share of the bundle', () => {
  expect(JSON.stringify(serviceGlyphs).length).toBeLessThan(MAX_SIZE_BYTES);
});
