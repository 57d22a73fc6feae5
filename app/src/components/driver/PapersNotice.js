import FileClock from 'lucide-react-native/icons/file-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PAPERS, paperState } from '#rules/papers.js';
import { useGivePapers } from '../../hooks/account/useAccount';
import { useZodForm } from '../../hooks/common/useZodForm';
import { formatCalendarDate } from '../../utils/format';
import { PaperFields, someTypedPapers, typePapers } from '../account/PaperFields';
import { ConfirmDialog, Notice } from '../common';

/** Worst first. */
const TONES = { expired: 'danger', expiring: 'warning', missing: 'brand' };

const schema = z.object({ papers: someTypedPapers });

function PapersDialog({ papers, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { papers: typePapers(papers) });
  const give = useGivePapers();
  return (
    <ConfirmDialog
      visible
      title={t('ownPapers.title')}
      body={t('ownPapers.body')}
      confirmLabel={t('controls.save')}
      loading={give.isPending}
      error={give.error}
      unsaved={form.formState.isDirty}
      onConfirm={form.handleSubmit((values) => give.mutate(values.papers, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <PaperFields control={form.control} />
    </ConfirmDialog>
  );
}

/** Asks for the dates that are missing, and for new ones from 30 days before a paper expires. */
export function PapersNotice({ papers, now }) {
  const { t } = useTranslation();
  const [giving, setGiving] = useState(false);
  const inState = (state) => PAPERS.filter((paper) => paperState(papers?.[paper], now) === state);
  const state = Object.keys(TONES).find((worst) => inState(worst).length > 0);
  const dated = (paper) =>
    t('ownPapers.lastDay', {
      paper: t(`papers.name.${paper}`),
      date: formatCalendarDate(`${papers[paper]}T12:00Z`),
    });
  return (
    <>
      {state && (
        <Notice
          tone={TONES[state]}
          icon={FileClock}
          title={t(`ownPapers.${state}.title`)}
          action={{ label: t('ownPapers.enter'), onPress: () => setGiving(true) }}
        >
          {[
            ...(state === 'missing' ? [] : inState(state).map(dated)),
            t(`ownPapers.${state}.body`),
          ].join(' ')}
        </Notice>
      )}
      {giving && <PapersDialog papers={papers} onClose={() => setGiving(false)} />}
    </>
  );
}
