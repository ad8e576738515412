import { isEraseConfirmation } from './erase-confirmation';

describe('isEraseConfirmation', () => {
  it.each(['ERASE', 'erase', ' Erase '])('accepts "%s"', (text) => {
    expect(isEraseConfirmation(text, 'ERASE')).toBe(true);
  });

  it.each(['стереть', 'ERASE'])('accepts "%s" when the word is translated', (text) => {
    expect(isEraseConfirmation(text, 'СТЕРЕТЬ')).toBe(true);
  });

  it.each(['', 'ERAS', 'ER ASE', 'do not erase'])('rejects "%s"', (text) => {
    expect(isEraseConfirmation(text, 'ERASE')).toBe(false);
  });
});
