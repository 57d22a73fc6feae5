import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '#rules/limits.js';
import { wordProblem } from '../../hooks/common/useZodForm';
import { flightProblem, noteProblem } from '../../utils/tripDetails';
import { Input } from '../common';

/** `submitted` says that the rider has tried to go on, so an empty field is now a mistake too. */
export function FlightField({ airport, value, submitted, onChange, ...props }) {
  const { t } = useTranslation();
  const [left, setLeft] = useState(false);
  const problem = flightProblem(value, { finished: submitted || (left && value !== '') });
  return (
    <Input
      icon={airport.end === 'pickup' ? PlaneLanding : PlaneTakeoff}
      label={t('options.flight')}
      placeholder={t('options.flightExample')}
      value={value}
      error={problem && wordProblem(problem)}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      onChangeText={onChange}
      onFocus={() => setLeft(false)}
      onBlur={() => setLeft(true)}
      {...props}
    />
  );
}

export function NoteField({ value, onChange, ...props }) {
  const { t } = useTranslation();
  const problem = noteProblem(value);
  const count = `${value.trim().length}/${MAX_NOTE_LENGTH}`;
  return (
    <Input
      multiline
      label={t('options.note')}
      placeholder={t('options.noteExample')}
      value={value}
      hint={count}
      error={problem && `${wordProblem(problem)} ${count}`}
      onChangeText={onChange}
      {...props}
    />
  );
}
