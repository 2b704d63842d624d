import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing, useTheme } from '../../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ['72%', '55%', '84%', '63%'];

/**
 * A pulsing block in the shape of content that is loading.
 * @param {{width?: number | string, height: number, borderRadius?: number}} props
 */
export function Skeleton({ width, height, borderRadius = radius.badge }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.fill }, pulseStyle]}
    />
  );
}

/**
 * The loading state of a list of cards.
 * @param {{rowCount?: number, style?: object}} props
 */
export function SkeletonList({ rowCount = 6, style }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.lines}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
            <Skeleton width={64} height={10} />
          </View>
          <Skeleton width={28} height={28} borderRadius={radius.round} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
