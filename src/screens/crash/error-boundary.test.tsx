import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { LocalizationProvider } from '@/shared/i18n/localization-provider';
import { pressButton } from '@test/app/controls';

import { ErrorBoundary } from './error-boundary';

async function renderFailingContent() {
  const readContent = jest.fn((): string => {
    throw new Error('Injected render failure.');
  });
  const Content = () => <Text>{readContent()}</Text>;
  await render(
    <LocalizationProvider language="en">
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </LocalizationProvider>,
  );
  return readContent;
}

describe('ErrorBoundary', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows a message in place of content that throws', async () => {
    await renderFailingContent();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('renders the content again after "Try again"', async () => {
    const readContent = await renderFailingContent();
    readContent.mockReturnValue('Recovered');

    await pressButton('Try again');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
