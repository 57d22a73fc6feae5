import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PAPERS } from '#rules/papers.js';
import { calendarDate } from '#rules/schemas/account.js';
import { Field } from '../common';

// A date that is years away is quicker to copy from a card than to find in a calendar.
const FORMATS = ['d M yy', 'ddMMyyyy', 'ddMMyy', 'yyyy M d'];

function readDate(typed) {
  const digits = typed.replace(/\D+/g, ' ').trim();
  const date = FORMATS.map((format) => DateTime.fromFormat(digits, format)).find(
    ({ isValid }) => isValid,
  );
  return date?.toISODate() ?? typed;
}

const typedDate = z.string().trim().min(1, 'required').transform(readDate).pipe(calendarDate);
const eachPaper = (valueOf) => Object.fromEntries(PAPERS.map((paper) => [paper, valueOf(paper)]));

/** The schemas of a form's `papers`: with every date, and with any of them left blank. */
export const typedPapers = z.object(eachPaper(() => typedDate));
export const someTypedPapers = z.object(
  eachPaper(() => z.preprocess((typed) => typed.trim() || undefined, typedDate.optional())),
);

/** A driver's `papers` as these fields show them. */
export const typePapers = (papers) =>
  eachPaper((paper) => papers?.[paper]?.split('-').reverse().join('/') ?? '');

export function PaperFields({ control }) {
  const { t } = useTranslation();
  return PAPERS.map((paper) => (
    <Field
      key={paper}
      control={control}
      name={`papers.${paper}`}
      label={t('papers.validUntil', { paper: t(`papers.name.${paper}`) })}
      placeholder={t('papers.format')}
      inputMode="numeric"
    />
  ));
}
