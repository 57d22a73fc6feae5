import { useTranslation } from 'react-i18next';
import { MINUTE, msBetween } from '#rules/time.js';
import { useNow } from '../../hooks/common/useNow';
import { useSteadyArrival } from '../../hooks/live/useSteadyArrival';
import { formatMinutes, formatClock } from '../../utils/format';
import { legOf } from '../../utils/liveTrip';
import { Stack, Text } from '../common';
import { LegProgress } from './LegProgress';

const Headline = ({ title, children }) => (
  <Stack gap="none">
    <Text role="heading" variant="screenTitle">
      {title}
    </Text>
    <Text variant="small" color="textMuted">
      {children}
    </Text>
  </Stack>
);

function LastHeard({ updatedAt }) {
  const { t } = useTranslation();
  const minutes = Math.max(1, Math.floor(msBetween(updatedAt, useNow()) / MINUTE));
  return t('live.lastHeard', { duration: formatMinutes(minutes) });
}

function Estimate({ leg, position }) {
  const { t } = useTranslation();
  const time = formatClock(useSteadyArrival(position));
  const duration = formatMinutes(Math.max(1, position.etaMin));
  return (
    <Headline title={t(`live.eta.${leg}`, { duration })}>
      {position.stale ? <LastHeard {...position} /> : t('live.expectedAt', { time })}
    </Headline>
  );
}

/** The head of the sheet: when the car gets there, or why we cannot say, and how far it has come. */
export function Arrival({ status, position, shared }) {
  const { t } = useTranslation();
  const leg = legOf(status);
  if (status === 'arrived') {
    const words = shared ? 'share.arrived' : 'live.arrived';
    return <Headline title={t(`${words}.title`)}>{t(`${words}.hint`)}</Headline>;
  }
  return (
    <Stack key={leg} gap="sm">
      {Number.isFinite(position?.etaMin) && position.updatedAt ? (
        <Estimate leg={leg} position={position} />
      ) : (
        <Headline title={t(`status.${status}`)}>{t('live.noEstimate')}</Headline>
      )}
      <LegProgress leg={leg} progress={position?.progress ?? 0} stale={position?.stale} />
    </Stack>
  );
}
