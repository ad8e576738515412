import { createCategorySchema } from './category-schema';

function parseName(name: string, existingNames: string[] = [], currentName = '') {
  return createCategorySchema(existingNames, currentName).safeParse({ name, color: '#EF4444' });
}

describe('createCategorySchema', () => {
  it('trims the name', () => {
    expect(parseName('  Home ').data?.name).toBe('Home');
  });

  it.each([
    ['required', '   '],
    ['tooLong', 'a'.repeat(31)],
    ['duplicate', 'MUSIC'],
  ])('reports the error code %s', (errorCode, name) => {
    expect(parseName(name, ['Music']).error?.issues).toMatchObject([{ message: errorCode }]);
  });

  it('accepts the current name when a change of language has duplicated it', () => {
    expect(parseName('Musik', ['Musik', 'Musik'], 'Musik').success).toBe(true);
  });
});
