import { useState } from 'react';
import { colors, sizes, type } from '../../constants';
import { Text } from '../common';
import { ClockPill } from './ClockPill';

const PLAIN = { border: 0, outline: 0, padding: 0, background: 'none', cursor: 'pointer' };
const STYLES = {
  // The browser's own day field lacks the weekday, so it lies unseen over our wording of it.
  date: { ...PLAIN, position: 'absolute', inset: 0, width: '100%', height: '100%', opacity: 0 },
  time: { ...PLAIN, ...type.strong, flex: 'auto', minHeight: sizes.touch, color: colors.text },
};
const HIDE_BROWSER_ICON = 'input[type=time]::-webkit-calendar-picker-indicator { display: none }';
const COMPLETE = { date: /^2\d{3}-\d\d-\d\d$/, time: /^\d\d:\d\d$/ };

/** A day as `YYYY-MM-DD` or a time as `HH:mm`, chosen with the browser's picker or typed. */
export function ClockInput({ mode, label, text, value, min, max, invalid, onChange }) {
  const [focused, setFocused] = useState(false);
  // While a field is half typed, the browser reports it as empty or in the year 0002.
  const [partial, setPartial] = useState(null);

  function change({ target }) {
    const complete = COMPLETE[mode].test(target.value);
    setPartial(complete ? null : target.value);
    if (complete) onChange(target.value);
  }

  return (
    <ClockPill mode={mode} focused={focused} invalid={invalid}>
      {mode === 'date' && (
        <Text variant="strong" aria-hidden>
          {text}
        </Text>
      )}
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
        style={STYLES[mode]}
      />
    </ClockPill>
  );
}
