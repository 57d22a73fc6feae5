import { useState } from 'react';
import { colors, sizes, spacing, type } from '../../constants';
import { Text } from '../common';
import { ClockPill } from './ClockPill';

const FIELD = {
  ...type.strong,
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 0 0 ${spacing.lg + sizes.icon + spacing.sm}px`,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  cursor: 'pointer',
};
const HIDE_BROWSER_ICON = 'input[type=time]::-webkit-calendar-picker-indicator { display: none }';
const COMPLETE = { date: /^2\d{3}-\d\d-\d\d$/, time: /^\d\d:\d\d$/ };

/** A day as `YYYY-MM-DD` or a time as `HH:mm`, chosen with the browser's picker or typed. */
export function ClockInput({ mode, label, text, value, min, max, invalid, onChange }) {
  const [focused, setFocused] = useState(false);
  // While a field is half typed, the browser reports it as empty or in the year 0002.
  const [partial, setPartial] = useState(null);
  // The browser's fields lack the weekday and may count in AM and PM, so ours is the text on show.
  const typing = focused && mode === 'time';

  function change({ target }) {
    const complete = COMPLETE[mode].test(target.value);
    setPartial(complete ? null : target.value);
    if (complete) onChange(target.value);
  }

  return (
    <ClockPill mode={mode} focused={focused} invalid={invalid}>
      <Text variant="strong" aria-hidden style={{ opacity: typing ? 0 : 1 }}>
        {text}
      </Text>
      <style href="clock-input" precedence="default">
        {HIDE_BROWSER_ICON}
      </style>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        required
        value={partial ?? value}
        min={min}
        max={max}
        onChange={change}
        onClick={({ target }) => target.showPicker?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setPartial(null);
        }}
        style={{ ...FIELD, opacity: typing ? 1 : 0 }}
      />
    </ClockPill>
  );
}
