import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Dialog, Stepper, SwitchRow } from '../../src/components/common';
import { guardWholeScreen } from '../../src/lib/secondTap';

const HERE = { pageX: 200, pageY: 700 };

function tapAfter(ms, control, nativeEvent = HERE) {
  jest.advanceTimersByTime(ms);
  fireEvent.press(control, { nativeEvent });
}

/** Buttons that take each other's place, as `[label, haptic]`. Gives the list of those pressed. */
function showInTurn(...buttons) {
  const pressed = [];
  function Place() {
    const [index, setIndex] = useState(0);
    const [label, haptic] = buttons[index] ?? ['End'];
    const press = () => setIndex(pressed.push(label));
    return <Button key={index} label={label} haptic={haptic} onPress={press} />;
  }
  render(<Place />);
  return pressed;
}
const button = () => screen.getByRole('button');

beforeAll(() => jest.useFakeTimers());
beforeEach(() => jest.advanceTimersByTime(60_000));

test.each([
  [['Continue'], ['Book', 'strong'], [150, 400]],
  [['Approve'], ['Approve'], [150, 400]],
  [['Decline'], ['Decline'], [150, 400]],
  [['Decline'], ['Go offline', 'strong'], [150, 400]],
  [['Back to home'], ['Go offline', 'strong'], [150, 400]],
  [
    ['Accept', 'strong'],
    ['On my way', 'strong'],
    [400, 750],
  ],
])('%j tapped again does not press %j, but a deliberate tap does', (first, next, [soon, late]) => {
  const pressed = showInTurn(first, next);
  tapAfter(0, button());
  tapAfter(soon, button(), { pageX: 210, pageY: 690 });
  tapAfter(late - soon, button());
  expect(pressed).toEqual([first[0]]);
  tapAfter(300, button());
  expect(pressed).toEqual([first[0], next[0]]);
});

test.each([
  ['another spot', { pageX: 200, pageY: 600 }],
  ['a keyboard', { ...HERE, detail: 0 }],
  ['a screen reader', {}],
])('a press from %s is never held up', (_, nativeEvent) => {
  const pressed = showInTurn(['Continue'], ['Book']);
  tapAfter(0, button());
  tapAfter(50, button(), nativeEvent);
  expect(pressed).toHaveLength(2);
});

test('a stepper counts every quick tap, and a switch is not turned back', () => {
  function Options() {
    const [bags, setBags] = useState(0);
    const [skis, setSkis] = useState(false);
    return (
      <>
        <Stepper label="Bags" value={bags} min={0} max={9} onChange={setBags} />
        <SwitchRow label="Skis" value={skis} onChange={setSkis} />
      </>
    );
  }
  render(<Options />);
  for (const ms of [0, 120, 120]) tapAfter(ms, screen.getByLabelText('Bags: more'));
  for (const ms of [1000, 200]) tapAfter(ms, screen.getByRole('switch'));
  expect(screen.getByText('3')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a button whose label changes on a slow answer must be seen before it counts', () => {
  const onPress = jest.fn();
  render(<Button label="Accept" />);
  tapAfter(0, button());
  jest.advanceTimersByTime(4000);
  screen.rerender(<Button label="On my way" onPress={onPress} />);
  tapAfter(100, button());
  expect(onPress).not.toHaveBeenCalled();
});

test('a second tap does not close the dialog that the first opened', () => {
  const onClose = jest.fn();
  const page = (asking) => (
    <View>
      <Button label="Cancel trip" />
      <Dialog visible={asking} title="Sure?" onClose={onClose} />
    </View>
  );
  render(page(false));
  tapAfter(0, button());
  screen.rerender(page(true));
  const scrim = screen.getByTestId('scrim', { includeHiddenElements: true });
  tapAfter(200, scrim);
  expect(onClose).not.toHaveBeenCalled();
  tapAfter(500, scrim);
  expect(onClose).toHaveBeenCalled();
});

test('what opens by itself is not hit by a finger that was already falling', () => {
  const pressed = showInTurn(['Decline']);
  guardWholeScreen();
  tapAfter(150, button());
  expect(pressed).toEqual([]);
  tapAfter(300, button());
  expect(pressed).toEqual(['Decline']);
});
