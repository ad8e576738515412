import { isEraseConfirmation } from './erase-confirmation';

describe('isEraseConfirmation', () => {
  it.each(['ERASE', 'erase', ' Erase '])('accepts "%s"', (text) => {
    expect(isEraseConfirmation(text)).toBe(true);
  });

  it.each(['', 'ERAS', 'ER ASE', 'do not erase'])('rejects "%s"', (text) => {
    expect(isEraseConfirmation(text)).toBe(false);
  });
});
