import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { radius } from '../../theme';
import { zoomAround } from '../../utils/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;
const SWIPE_DISTANCE = 60;

/**
 * Pinch, drag and double-tap to zoom. While not zoomed, a sideways swipe calls `onSwipe` with 1 for
 * the next page or -1 for the previous. `ref.current.toggleZoom()` serves those who cannot pinch.
 */
export function ZoomableView({ ref, onSwipe, children }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function toggleZoomAt(point) {
    'worklet';
    const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
    transform.set(withTiming(zoomAround(transform.get(), frame.get(), point, scale)));
  }

  useImperativeHandle(ref, () => ({
    toggleZoom: () => toggleZoomAt({ x: frame.get().width / 2, y: frame.get().height / 2 }),
  }));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(zoomAround(transform.get(), frame.get(), { x: focalX, y: focalY }, scale));
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(zoomAround({ scale, x: x + changeX, y: y + changeY }, frame.get(), { x: 0, y: 0 }, scale));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = isCompleted && transform.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(12)
    .onEnd(({ x, y }) => toggleZoomAt({ x, y }));

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.field },
});
