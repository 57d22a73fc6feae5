import { useIsFocused } from '@react-navigation/native';
import { createContext, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, PortalHost, PortalProvider } from 'react-native-teleport';
import { createStore, useStore } from 'zustand';
import { mapColors } from '../../constants/map';
import { MapCanvas } from './MapCanvas';

/** A store of the screens that want the map, as `{ name, map }`. The last one has it. */
export const KeptMapContext = createContext(null);

const without = (name) => (slots) => slots.filter((slot) => slot.name !== name);

function withSlot(slots, slot, focused) {
  if (focused) return [...without(slot.name)(slots), slot];
  const isKnown = slots.some(({ name }) => name === slot.name);
  return isKnown ? slots.map((one) => (one.name === slot.name ? slot : one)) : [slot, ...slots];
}

/** The map's place on a screen, which keeps it until another screen with a map comes to the front. */
export function KeptMapSlot({ slots, map }) {
  const name = useId();
  const focused = useIsFocused();
  useLayoutEffect(() => {
    slots.setState((others) => withSlot(others, { name, map }, focused), true);
  }, [slots, name, map, focused]);
  useLayoutEffect(() => () => slots.setState(without(name), true), [slots, name]);
  return <PortalHost name={name} style={styles.slot} />;
}

function TravellingMap({ slots }) {
  const slot = useStore(slots, (all) => all.at(-1));
  if (!slot) return null;
  return (
    <View aria-hidden style={styles.offScreen}>
      <Portal hostName={slot.name}>
        <MapCanvas {...slot.map} focusKey={`${slot.name} ${slot.map.focusKey}`} />
      </Portal>
    </View>
  );
}

/**
 * Gives all the screens inside one map. Its view is moved from one to the next without being built
 * again, so it keeps its tiles, and its camera travels.
 */
export function KeptMap({ children }) {
  const [slots] = useState(() => createStore(() => []));
  return (
    <PortalProvider>
      <TravellingMap slots={slots} />
      <KeptMapContext value={slots}>{children}</KeptMapContext>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', inset: 0, backgroundColor: mapColors.ground },
  offScreen: { position: 'absolute', right: '100%', width: '100%', height: '100%' },
});
