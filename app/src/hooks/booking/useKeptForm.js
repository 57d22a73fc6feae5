import { useEffect } from 'react';
import { keepTyped, useDraft } from '../../store/bookingDraft';
import { useZodForm } from '../common/useZodForm';

/** A form whose text outlives its screen, for as long as the booking draft does. */
export function useKeptForm(name, schema, defaultValues) {
  const form = useZodForm(schema, useDraft.getState().typed[name] ?? defaultValues);
  const { subscribe, trigger, getFieldState } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name: field, type }) => {
          keepTyped(name, values);
          // A complaint raised by the main button goes as soon as the field is right.
          if (type === 'change' && getFieldState(field).invalid) trigger(field);
        },
      }),
    [name, subscribe, trigger, getFieldState],
  );
  return form;
}
