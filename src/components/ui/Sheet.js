import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { useBackHandler } from './useBackHandler';

const SLIDE = { duration: 200 };

/**
 * The bottom sheet behind `openSheet`. It opens when mounted, and sizes itself to its content.
 * @param {object} props
 * @param {boolean} props.isOpen False starts the closing animation.
 * @param {boolean} props.isCovered Whether a dialog is above it.
 * @param {() => void} props.onRequestClose
 * @param {() => void} props.onClosed Called when the closing animation has ended.
 * @param {import('react').ReactNode} props.children
 */
export function Sheet({ isOpen, isCovered, onRequestClose, onClosed, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetStyle = useMemo(
    () => ({ marginHorizontal: Math.max(0, (width - sizes.contentWidth) / 2) }),
    [width]
  );
  const sheetRef = useRef(null);
  const backdropOpacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity.get() }));

  useEffect(() => {
    backdropOpacity.set(withTiming(isOpen ? 1 : 0, SLIDE));
    if (isOpen) return undefined;
    // BottomSheet ignores close() before its first layout, so its onClose cannot end the closing.
    sheetRef.current?.close();
    const timer = setTimeout(onClosed, SLIDE.duration);
    return () => clearTimeout(timer);
  }, [isOpen, onClosed, backdropOpacity]);
  useBackHandler(isOpen, onRequestClose);

  return (
    <View
      collapsable={false}
      aria-hidden={!isOpen || isCovered}
      onAccessibilityEscape={onRequestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('dismiss')}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        animationConfigs={SLIDE}
        topInset={insets.top + spacing.lg}
        onClose={onRequestClose}
        style={sheetStyle}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}>
        {children}
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.card,
  },
  handle: { width: 40, backgroundColor: colors.border },
}));
