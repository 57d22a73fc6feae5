import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../constants';
import { Row, Touchable } from '../common';

const SCALE = [1, 2, 3, 4, 5];

const Mark = ({ lit, size }) => (
  <Star
    size={size}
    strokeWidth={1.5}
    color={lit ? colors.warning : colors.textFaint}
    fill={lit ? colors.warning : 'none'}
  />
);

/** Five large stars to choose from, or small ones to read when there is no `onChange`. */
export function Stars({ value, onChange }) {
  const { t } = useTranslation();
  const nameOf = (count) => t('rating.stars', { count });
  if (!onChange) {
    return (
      <Row gap="xs" role="img" accessible aria-label={nameOf(value)}>
        {SCALE.map((count) => (
          <Mark key={count} lit={count <= value} size={sizes.iconLarge} />
        ))}
      </Row>
    );
  }
  return (
    <Row gap="xs" role="radiogroup" aria-label={t('rating.label')} style={styles.choices}>
      {SCALE.map((count) => (
        <Touchable
          key={count}
          role="radio"
          label={nameOf(count)}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Mark lit={count <= value} size={40} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choices: { justifyContent: 'center' },
  star: { width: sizes.input, height: sizes.input, alignItems: 'center', justifyContent: 'center' },
});
