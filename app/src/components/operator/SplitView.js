import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants';
import { useWide } from '../../hooks/common/useWide';

/** Opens a list's item beside it in a wide window, and as the screen `route(id)` on a phone. */
export function useSelection(route) {
  const navigation = useNavigation();
  const wide = useWide();
  const [selectedId, setSelectedId] = useState(null);
  return [
    wide ? selectedId : null,
    wide ? setSelectedId : (id) => navigation.navigate(...route(id)),
  ];
}

export function SplitView({ detail, children }) {
  const wide = useWide();
  return (
    <View style={styles.split}>
      <View style={wide ? styles.list : styles.fill}>{children}</View>
      {wide && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.groundQuiet },
  list: {
    width: '38%',
    minWidth: 360,
    maxWidth: 460,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
  },
  fill: { flex: 1, minWidth: 0 },
});
