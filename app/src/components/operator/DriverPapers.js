import { useTranslation } from 'react-i18next';
import { PAPERS, paperState } from '#rules/papers.js';
import { serverNow } from '../../lib/serverClock';
import { dotted, middayOf } from '../../utils/desk';
import { formatCalendarDate } from '../../utils/format';
import { tones } from '../../constants';
import { Badge, ValueRow } from '../common';

/** The worst first. */
const TONES = { expired: 'danger', expiring: 'warning', missing: 'neutral' };

export function PapersWarning({ papers }) {
  const { t } = useTranslation();
  const states = PAPERS.map((paper) => paperState(papers[paper], serverNow()));
  const worst = Object.keys(TONES).find((state) => states.includes(state));
  return worst ? <Badge tone={TONES[worst]} label={t(`papers.warning.${worst}`)} /> : null;
}

export function PaperRows({ papers }) {
  const { t } = useTranslation();
  return PAPERS.map((paper) => {
    const date = papers[paper];
    const state = paperState(date, serverNow());
    return (
      <ValueRow
        key={paper}
        label={t(`papers.name.${paper}`)}
        value={dotted(
          date && formatCalendarDate(middayOf(date)),
          TONES[state] && t(`papers.state.${state}`),
        )}
        color={tones[TONES[state]]?.text}
      />
    );
  });
}
