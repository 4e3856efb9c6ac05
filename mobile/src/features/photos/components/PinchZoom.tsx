import { useMemo } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

type Props = PropsWithChildren<{ width: number; height: number }>;

/** Scales `children` around the pinch's focal point, and resets the scale when the pinch ends. */
export function PinchZoom({ width, height, children }: Props): ReactNode {
  const scale = useSharedValue(1);
  // Measured from the view's centre, which is the origin of the transform.
  const focalOffset = useSharedValue({ x: 0, y: 0 });
  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .onStart(({ focalX, focalY }) =>
          focalOffset.set({ x: focalX - width / 2, y: focalY - height / 2 }),
        )
        .onUpdate((event) => scale.set(Math.max(1, event.scale)))
        .onFinalize(() => scale.set(withTiming(1))),
    [focalOffset, height, scale, width],
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false}>
        <Animated.View style={[{ width, height }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
