import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pressButton, runAction } from '../renderApp';
import { performAccessibilityAction, renderTracking } from './renderTracking';

async function renderSettings(tabLabel = 'Motion') {
  const app = await renderTracking();
  await pressButton('Settings');
  await pressButton(tabLabel, 'radio');
  return app;
}

test('a preset sets the sliders and says what it is for', async () => {
  await renderSettings();

  await pressButton('Crane');

  expect(screen.getByLabelText('Smoothing')).toHaveAccessibilityValue({ text: '0.80' });
  expect(screen.getByLabelText('Position Scale')).toHaveAccessibilityValue({ text: '2.0×' });
  expect(screen.getByText('Sweeps twice as far as you move')).toBeOnTheScreen();
});

test.each([
  ['Sensitivity', 'Handheld (modified)'],
  ['Smoothing', 'Handheld (modified)'],
  ['Position Scale', 'Handheld (modified)'],
  ['Move Speed', 'Handheld'],
])('after a change of %s the preset reads "%s"', async (sliderLabel, presetLabel) => {
  await renderSettings();

  await performAccessibilityAction(sliderLabel, 'increment');

  expect(screen.getByRole('button', { name: presetLabel })).toBeSelected();
});

describe('the native slider', () => {
  function getNativeSlider() {
    return screen.getByLabelText('Smoothing').queryAll(({ type }) => type === 'RNCSlider')[0];
  }

  async function renderDraggedSlider() {
    await renderSettings();
    await runAction(() => getNativeSlider().props.onRNCSliderValueChange({ nativeEvent: { value: 0.6 } }));
  }

  test('changes the setting during a drag', async () => {
    await renderDraggedSlider();

    expect(screen.getByLabelText('Smoothing')).toHaveAccessibilityValue({ text: '0.60' });
  });

  test('receives no new value during a drag', async () => {
    await renderDraggedSlider();

    expect(getNativeSlider()).toHaveProp('value', 0.3);
  });

  test('follows the setting again after a drag', async () => {
    await renderDraggedSlider();
    await runAction(() => getNativeSlider().props.onRNCSliderSlidingComplete({ nativeEvent: { value: 0.6 } }));

    await pressButton('Crane');

    expect(getNativeSlider()).toHaveProp('value', 0.8);
  });
});

test('choosing a modified preset again restores it', async () => {
  await renderSettings();
  await performAccessibilityAction('Smoothing', 'increment');

  await pressButton('Handheld (modified)');

  expect(screen.getByLabelText('Smoothing')).toHaveAccessibilityValue({ text: '0.30' });
});

test.each([
  ['Motion', 'Level Horizon', 'levelHorizon'],
  ['Recording', 'Countdown', 'countdownEnabled'],
  ['Recording', 'Stop at Last Frame', 'stopAtRangeEnd'],
])('%s has the switch "%s"', async (tabLabel, name, settingName) => {
  const { stores } = await renderSettings(tabLabel);

  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', true);

  expect(stores.settings.values[settingName]).toBe(true);
});

test('High asks Blender for a 1280 px preview', async () => {
  const { addon } = await renderSettings('Lens');

  await pressButton('High', 'radio');

  expect(addon.getMessages('start_preview').at(-1).longSidePixels).toBe(1280);
});

test.each([
  ['Thirds', 'thirds', 1],
  ['Safe Areas', 'safe-areas', 1],
  ['2.39', 'aspect-mask', 1],
  ['Center Mark', 'center-mark', 0],
  ['Horizon', 'horizon', 0],
])('"%s" toggles its guide', async (name, testId, expectedCount) => {
  await renderSettings('Guides');

  await pressButton(name);

  expect(screen.queryAllByTestId(testId, { includeHiddenElements: true })).toHaveLength(expectedCount);
});

test('a tap outside the panel closes it', async () => {
  await renderSettings();

  await userEvent.press(screen.getByTestId('panel-backdrop'));

  expect(screen.queryByLabelText('Settings panel')).toBeNull();
});

test('turning on Reduce Motion removes the panel’s animation', async () => {
  const { services } = await renderSettings();
  expect(screen.getByLabelText('Settings panel')).toHaveProp('exiting');

  await runAction(() => services.accessibility.setPreferences({ reduceMotion: true }));

  expect(screen.getByLabelText('Settings panel').props.exiting).toBeUndefined();
});
