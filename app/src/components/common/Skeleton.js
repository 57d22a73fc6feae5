import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { colors, radius } from '../../constants';
import { useLoop } from '../../hooks/common/useLoop';
import { Card } from './Card';
import { Stack } from './Layout';

export function Skeleton({ width = '100%', height = 16, round, style }) {
  const opacity = useLoop(1400).interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] });
  const borderRadius = round ? radius.pill : radius.sm;
  return (
    <Animated.View
      style={[{ width, height, opacity, borderRadius, backgroundColor: colors.hairline }, style]}
    />
  );
}

export function SkeletonCards({ count = 3 }) {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('controls.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Skeleton width="40%" />
          <Skeleton width="85%" />
          <Skeleton width="65%" />
        </Card>
      ))}
    </Stack>
  );
}
