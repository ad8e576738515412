import { findCategoryNameError } from './category';

describe('findCategoryNameError', () => {
  it.each([
    [' ', 'required'],
    ['a'.repeat(31), 'tooLong'],
    [' MUSIC ', 'duplicate'],
    ['a'.repeat(30), null],
  ])('classifies "%s" as %s', (name, expectedErrorCode) => {
    expect(findCategoryNameError(name, ['Music'])).toBe(expectedErrorCode);
  });
});
