import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/app/controls';
import { renderUi } from '@test/app/render-ui';

import { Button } from './button';
import { DateField } from './date-field';
import { SelectField } from './select-field';

describe('SelectField', () => {
  const options = ['Music', 'École', 'C++ (books)'].map((label) => ({ value: label, label }));

  async function openList(onChange = jest.fn()): Promise<void> {
    await renderUi(
      <SelectField
        label="Category"
        options={options}
        value="Music"
        onChange={onChange}
        renderTrigger={(onPress) => <Button label="Open" onPress={onPress} />}
      />,
    );
    await pressButton('Open');
  }

  it('reports the pressed option', async () => {
    const onChange = jest.fn();
    await openList(onChange);

    await pressControl('radio', 'École');

    expect(onChange.mock.calls).toEqual([['École']]);
  });

  it('closes after a selection', async () => {
    await openList();

    await pressControl('radio', 'École');

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it.each([
    ['ECOL', 'École'],
    ['++ (', 'C++ (books)'],
  ])('finds only one option for the query %s', async (query, expectedLabel) => {
    await openList();

    await fireEvent.changeText(await screen.findByRole('searchbox'), query);

    expect(screen.getByRole('radio')).toHaveAccessibleName(expectedLabel);
  });
});

describe('DateField', () => {
  async function openPicker(onChange = jest.fn()): Promise<void> {
    await renderUi(
      <DateField
        label="Next renewal"
        value={null}
        today="2027-01-11"
        minDate="2027-01-11"
        quickChoices={[{ label: 'In a week', date: '2027-01-18' }]}
        onChange={onChange}
      />,
    );
    await pressButton('Next renewal, Pick a date');
  }

  it('reports a day of a later month and year', async () => {
    const onChange = jest.fn();
    await openPicker(onChange);

    await pressButton('Next year');
    await pressButton('Next month');
    await pressButton(/February 29, 2028/);

    expect(onChange.mock.calls).toEqual([['2028-02-29']]);
  });

  it('reports the date of a quick choice', async () => {
    const onChange = jest.fn();
    await openPicker(onChange);

    await pressButton('In a week');

    expect(onChange.mock.calls).toEqual([['2027-01-18']]);
  });

  it('closes after one press on a day', async () => {
    await openPicker();

    await pressButton(/January 20/);

    expect(screen.queryByRole('heading', { name: 'January 2027' })).toBeNull();
  });

  it('disables the days before minDate', async () => {
    await openPicker();

    expect(await screen.findByRole('button', { name: /January 10/ })).toBeDisabled();
  });
});
