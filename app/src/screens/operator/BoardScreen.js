import BellRing from 'lucide-react-native/icons/bell-ring';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { inAlps, MINUTE } from '#rules/time.js';
import { Button, Input, Segmented } from '../../components/common';
import { DayPicker } from '../../components/operator/DayPicker';
import { DeskFrame } from '../../components/operator/DeskFrame';
import { FleetMap } from '../../components/operator/FleetMap';
import { TripFile } from '../../components/operator/TripFile';
import { TripList } from '../../components/operator/TripList';
import { DayView } from '../../components/timeline/DayView';
import { UnreadNews } from '../../components/ui/UnreadNews';
import { useNow } from '../../hooks/common/useNow';
import { useWide } from '../../hooks/common/useWide';
import { useAlerts } from '../../hooks/operator/useAlerts';
import { BOARD_VIEWS, useBoardView } from '../../hooks/operator/useBoardView';

const TYPING_PAUSE_MS = 250;
const MAX_SEARCH_LENGTH = 254;
/** These have a list and a count of their own. */
const ALERT_NEWS = ['alert', 'urgent_alert'];

function TripSearch({ q = '', onChange, style }) {
  const { t } = useTranslation();
  const [text, setText] = useState(q);
  const search = useDebouncedCallback(onChange, TYPING_PAUSE_MS);
  return (
    <Input
      hideLabel
      icon={Search}
      label={t('board.search')}
      placeholder={t('board.searchHint')}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        search(typed.trim() || undefined);
      }}
      style={style}
    />
  );
}

function UrgentAlerts({ onPress }) {
  const { t } = useTranslation();
  const count = useAlerts().data?.counts.urgent;
  if (!count) return null;
  return (
    <Button
      small
      variant="danger"
      icon={BellRing}
      label={String(count)}
      aria-label={t('alerts.urgent', { count })}
      onPress={onPress}
    />
  );
}

export function BoardScreen({ navigation }) {
  const { t } = useTranslation();
  const wide = useWide();
  const today = inAlps(useNow(MINUTE)).toISODate();
  const [{ view = wide ? 'day' : 'list', tripId, ...filters }, change] = useBoardView();
  const date = filters.date ?? today;
  const pick = useCallback((id) => change({ tripId: id }), [change]);
  const open = wide ? pick : (id) => navigation.navigate('BoardTrip', { tripId: id });

  // A new search looks everywhere, and can then be narrowed.
  const unfiltered = Object.fromEntries(Object.keys(filters).map((name) => [name, undefined]));
  const search = (q) => change({ ...(!filters.q && unfiltered), view: 'list', q });

  return (
    <DeskFrame
      title={t('menu.Board')}
      right={<UrgentAlerts onPress={() => navigation.navigate('Alerts')} />}
      tools={
        <>
          {wide && view === 'day' && (
            <DayPicker date={date} onChange={(day) => change({ date: day })} style={styles.tool} />
          )}
          <Segmented
            label={t('board.view')}
            options={BOARD_VIEWS.map((value) => ({ value, label: t(`board.views.${value}`) }))}
            value={view}
            onChange={(chosen) => change({ view: chosen })}
            style={wide && styles.tool}
          />
          {!wide && view === 'day' && (
            <DayPicker date={date} onChange={(day) => change({ date: day })} />
          )}
          {(wide || view === 'list') && (
            <TripSearch q={filters.q} onChange={search} style={wide && styles.search} />
          )}
        </>
      }
      panel={tripId && <TripFile key={tripId} tripId={tripId} onClose={() => pick(undefined)} />}
    >
      <UnreadNews except={ALERT_NEWS} />
      {view === 'day' && <DayView date={date} tripId={tripId} onPick={pick} onOpen={open} />}
      {view === 'list' && (
        <TripList filters={filters} today={today} tripId={tripId} onChange={change} onOpen={open} />
      )}
      {view === 'map' && <FleetMap onOpen={open} />}
    </DeskFrame>
  );
}

const styles = StyleSheet.create({ tool: { minWidth: 264 }, search: { width: 300 } });
