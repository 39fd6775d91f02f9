import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable.tsx';

const onPress = jest.fn();
let startTime = 0;

function tapControl({ pageX = 100, elapsedMs = 0 } = {}) {
  const nativeEvent = { pageX, pageY: 100, timestamp: startTime + elapsedMs };
  return fireEvent.press(screen.getByRole('button'), { nativeEvent });
}

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  startTime += 10_000;
});

afterEach(() => jest.runOnlyPendingTimers());

test('a double tap acts once, even if JavaScript handles the second tap late', async () => {
  await render(<Touchable onPress={onPress} />);
  await tapControl();
  await act(() => jest.advanceTimersByTime(1000));
  await tapControl({ elapsedMs: 150 });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a later tap on the same spot acts again', async () => {
  await render(<Touchable onPress={onPress} />);
  await tapControl();
  await act(() => jest.advanceTimersByTime(450));
  await tapControl({ elapsedMs: 450 });
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('an immediate tap one touch target away acts', async () => {
  await render(<Touchable onPress={onPress} />);
  await tapControl();
  await tapControl({ pageX: 144, elapsedMs: 50 });
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a repeatable control counts every tap', async () => {
  await render(<Touchable isRepeatable onPress={onPress} />);
  await tapControl();
  await tapControl({ elapsedMs: 50 });
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a run of taps does not continue on a control that replaces the first', async () => {
  await render(<Touchable key="first" isRepeatable />);
  await tapControl();
  await screen.rerender(<Touchable key="second" isRepeatable onPress={onPress} />);
  await tapControl({ elapsedMs: 50 });
  expect(onPress).not.toHaveBeenCalled();
});
