import { AppText } from '@/shared/ui/app-text';
import { enterText, flushAsyncWork, pressButton } from '@test/app/controls';
import { renderApp } from '@test/app/render-app';

// Every field renders its label through `AppText`, so the calls show which fields rendered. Jest
// runs without React Compiler, so no memoization hides a render.
jest.mock('@/shared/ui/app-text', () => ({
  AppText: jest.fn(jest.requireActual('@/shared/ui/app-text').AppText),
}));

async function openForm() {
  await renderApp();
  await pressButton('Add subscription');
  await pressButton('Notes and how to cancel');
}

async function openChangedForm() {
  await openForm();
  await enterText('Payment method', 'Visa');
}

async function listTextsRenderedByKeystroke(label: string, text: string) {
  jest.mocked(AppText).mockClear();
  await enterText(label, text);
  await flushAsyncWork();
  return jest.mocked(AppText).mock.calls.map(([{ children }]) => children);
}

describe('a keystroke', () => {
  it('that first changes the form renders its field and the discard guard', async () => {
    await openForm();

    const texts = await listTextsRenderedByKeystroke('Notes', 'a');

    expect(new Set(texts)).toEqual(new Set(['Notes', 'Save']));
  });

  it('in Notes renders that field alone, once', async () => {
    await openChangedForm();

    expect(await listTextsRenderedByKeystroke('Notes', 'a')).toEqual(['Notes']);
  });

  it('in Name renders only the monogram beside it', async () => {
    await openChangedForm();

    expect(await listTextsRenderedByKeystroke('Name', '7')).toEqual(['7']);
  });

  it('in Price renders only the price card', async () => {
    await openChangedForm();

    expect(await listTextsRenderedByKeystroke('Price', '1')).toEqual([
      'Price',
      'EUR',
      expect.stringContaining('a month'),
    ]);
  });

  it('renders no field without an error after a refused save', async () => {
    await openChangedForm();
    await pressButton('Save');

    expect(await listTextsRenderedByKeystroke('Name', '7')).not.toContain('Billing cycle');
  });
});
