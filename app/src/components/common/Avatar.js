import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants';
import { Text } from './Text';

function initialsOf(name) {
  const [first = '', ...rest] = name?.match(/(?:^|\s)\p{L}/gu) ?? [];
  return (first.trim() + (rest.pop() ?? '').trim()).toUpperCase();
}

export function Avatar({ name, size = 48 }) {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {initials ? (
        <Text
          variant={size >= 48 ? 'heading' : 'smallStrong'}
          color="brandDark"
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <User size={size / 2} color={colors.brandDark} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brandSoft,
  },
});
