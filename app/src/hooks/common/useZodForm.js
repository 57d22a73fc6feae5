import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { isRefusalKey, refusalText } from '#rules/refusals/index.js';
import { i18n } from '../../i18n';

/** The shared schemas name their problems by key, worded here as the server would word them. */
export const wordProblem = (key) =>
  isRefusalKey(key) ? refusalText(key, i18n.language) : i18n.t('errors.checkField');

function worded(errors) {
  if (typeof errors.message === 'string')
    return { ...errors, message: wordProblem(errors.message) };
  return Object.fromEntries(Object.entries(errors).map(([name, inner]) => [name, worded(inner)]));
}

const namesIn = (errors) =>
  Object.entries(errors).flatMap(([name, inner]) =>
    typeof inner?.message === 'string'
      ? [name]
      : namesIn(inner ?? {}).map((rest) => `${name}.${rest}`),
  );

/** A form checked by one of the server's own schemas. */
export function useZodForm(schema, defaultValues, options) {
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: async (...input) => {
      const { values, errors } = await zodResolver(schema)(...input);
      return { values, errors: worded(errors) };
    },
    ...options,
  });

  const { errors } = form.formState;
  const wordAgain = useEffectEvent(() => namesIn(errors).forEach((name) => form.trigger(name)));
  useEffect(() => {
    const listener = () => wordAgain();
    i18n.on('languageChanged', listener);
    return () => i18n.off('languageChanged', listener);
  }, []);

  /** Puts the server's complaints beside the fields that they are about. */
  function showRefusal(error) {
    for (const [name, message] of Object.entries(error.fields ?? {})) {
      form.setError(name, { message });
    }
  }
  return { ...form, showRefusal };
}
