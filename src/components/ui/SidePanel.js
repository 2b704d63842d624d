import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, radius, sizes } from '../../theme';
import { useBackHandler } from './useBackHandler';

const SLIDE = { duration: 180 };
const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_CLOSE_DISTANCE = 64;

/**
 * A panel that slides over its parent from one side. A tap outside, a swipe or Back closes it.
 * Make it a sibling after the Screen, so that it covers the insets too. Content handles the bottom
 * inset.
 * @param {object} props
 * @param {'left' | 'right'} props.side
 * @param {number} props.width Grows with the font scale.
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} props.children Mounted only while the panel is visible.
 */
export function SidePanel(props) {
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (props.isOpen) return undefined;
    const timer = setTimeout(() => setIsMounted(false), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [props.isOpen]);

  return isMounted ? <SlidingPanel {...props} /> : null;
}

function SlidingPanel({ side, width: preferredWidth, isOpen, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(
    preferredWidth * Math.max(fontScale, 1) + insets[side],
    windowWidth - sizes.touchTarget
  );
  const closeDirection = side === 'left' ? -1 : 1;
  const openRatio = useSharedValue(0);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
    openRatio.set(withTiming(isOpen ? 1 : 0, SLIDE));
  }, [isOpen, openRatio]);
  useBackHandler(isOpen, onClose);

  const swipe = Gesture.Pan()
    .activeOffsetX(closeDirection * SWIPE_ACTIVATION_DISTANCE)
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      openRatio.set(Math.min(1, 1 - (closeDirection * translationX) / width));
    })
    .onEnd(({ translationX }) => {
      if (closeDirection * translationX > SWIPE_CLOSE_DISTANCE) scheduleOnRN(onClose);
      else openRatio.set(withTiming(1, SLIDE));
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openRatio.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: closeDirection * width * (1 - openRatio.get()) }],
  }));

  return (
    <View
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.container, !isOpen && styles.closing]}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('dismiss')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <GestureDetector gesture={swipe}>
        <Animated.View
          style={[
            styles.panel,
            styles[side],
            { width, paddingTop: insets.top },
            { [side === 'left' ? 'paddingLeft' : 'paddingRight']: insets[side] },
            slideStyle,
          ]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.backdrop,
  },
  panel: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.background },
  left: { left: 0, borderTopRightRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  right: { right: 0, borderTopLeftRadius: radius.sheet, borderBottomLeftRadius: radius.sheet },
}));
