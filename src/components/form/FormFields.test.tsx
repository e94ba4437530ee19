import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { renderComponent } from '@tests/support/renderComponent';

import { Button } from '../ui/Button';
import { createSchemaResolver } from './createSchemaResolver';
import { DateTimePill } from './DateTimePill';
import { createDecimalSchema } from './decimalSchemas';
import { FormDateField, FormNumberField } from './FormFields';

const schema = z.object({ amount: createDecimalSchema('.'), expiry: z.string() });

function VialForm({ onSubmit }: { onSubmit: (values: z.output<typeof schema>) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: createSchemaResolver(schema),
    defaultValues: { amount: '5', expiry: '2027-03-01' },
  });
  return (
    <>
      <FormNumberField control={control} name="amount" label="Amount" />
      <FormDateField
        control={control}
        name="expiry"
        label="Expiry"
        clearable
        minimumDate="2027-02-01"
      />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

async function renderForm() {
  const onSubmit = jest.fn();
  await renderComponent(<VialForm onSubmit={onSubmit} />);
  return onSubmit;
}

const pressButton = (name: string | RegExp) =>
  userEvent.press(screen.getByRole('button', { name }));

test('an invalid number shows its error and keeps the typed text', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Amount'), '2mg');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number only, such as 2.5.');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2mg');
});

test('an ambiguous number is submitted only after the user chooses its meaning', async () => {
  const onSubmit = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Amount'), '5,000');
  await pressButton('Save');

  await pressButton('Use 5000');
  await pressButton('Save');

  expect(onSubmit.mock.calls).toEqual([[{ amount: 5000, expiry: '2027-03-01' }]]);
});

test.each([
  ['Done', '2027-06-30'],
  ['Close', '2027-03-01'],
])('leaving the date picker with %s submits %s', async (buttonName, expiry) => {
  const onSubmit = await renderForm();
  await pressButton(/^Expiry/);
  fireEvent.changeText(screen.getByLabelText('Date (YYYY-MM-DD)'), '2027-06-30');

  await pressButton(buttonName);
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ amount: 5, expiry });
});

test('a cleared date does not fall back to the default value', async () => {
  await renderForm();

  await pressButton('Clear Expiry');

  expect(screen.getByRole('button', { name: 'Expiry, Not set' })).toBeOnTheScreen();
});

test('an empty date field starts its picker at the nearest allowed date', async () => {
  await renderForm();
  await pressButton('Clear Expiry');

  await pressButton(/^Expiry/);

  expect(screen.getByLabelText('Date (YYYY-MM-DD)')).toHaveDisplayValue('2027-02-01');
});

test('the date and time pill picks in the UTC offset that it shows', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <DateTimePill
      value={Date.parse('2027-01-09T04:30Z')}
      utcOffsetMinutes={-300}
      onChange={onChange}
    />,
  );
  await pressButton(/^Date and time/);

  fireEvent.changeText(screen.getByLabelText('Time (HH:mm)'), '22:00');
  await pressButton('Done');

  expect(onChange).toHaveBeenCalledWith(Date.parse('2027-01-09T03:00Z'));
});
