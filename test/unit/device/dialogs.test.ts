import { Alert } from 'react-native';

import { dialogs } from '@/device/dialogs';

function showDeleteDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const choice = dialogs.showChoiceDialog({
    title: 'Delete take?',
    message: '',
    options: [
      { value: 'phone', label: 'Phone only' },
      { value: 'everywhere', label: 'Everywhere', destructive: true },
    ],
  });
  return { choice, buttons: alert.mock.lastCall[2] };
}

test('marks the destructive option and Cancel', () => {
  const { buttons } = showDeleteDialog();

  expect(buttons.map(({ style }) => style)).toEqual(['default', 'destructive', 'cancel']);
});

test.each([
  ['Phone only', 'phone'],
  ['Everywhere', 'everywhere'],
  ['Cancel', null],
])('resolves a press of %s to %s', async (label, expectedValue) => {
  const { choice, buttons } = showDeleteDialog();

  buttons.find(({ text }) => text === label).onPress();

  expect(await choice).toBe(expectedValue);
});
