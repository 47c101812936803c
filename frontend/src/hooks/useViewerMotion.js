import { useEffect, useState } from "react";
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const WHOLE = { scale: 1, x: 0, y: 0 };
const CLOSE_UP = 2.5;
const CLOSEST = 5;
const GLIDE = { duration: 220 };
const FLICK_SECONDS = 0.15;

/**
 * The viewer's gestures: swipe between photos, pinch or double-tap to zoom, and drag a zoomed one.
 * `stage` and `photo` are sizes. `pitch` is how far along the next photo lies, negative in Arabic.
 */
export default function useViewerMotion({ index, count, stage, photo, pitch, onShow }) {
  const position = useSharedValue(index);
  const view = useSharedValue(WHOLE);
  const [zoomedAt, setZoomedAt] = useState(null);
  if (zoomedAt !== null && zoomedAt !== index) setZoomedAt(null);

  useEffect(() => {
    position.set(withTiming(index, GLIDE));
    view.set({ ...WHOLE });
  }, [index, position, view]);

  const fit = Math.min(stage.width / photo.width, stage.height / photo.height);
  const fitted = { width: photo.width * fit, height: photo.height * fit };

  const keptOnStage = ({ scale, x, y }) => {
    "worklet";
    const spareX = Math.max(0, fitted.width * scale - stage.width) / 2;
    const spareY = Math.max(0, fitted.height * scale - stage.height) / 2;
    return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
  };

  /** The part of the photo under the fingers stays under them. */
  const zoomedAbout = (scale, stageX, stageY) => {
    "worklet";
    const before = view.get();
    const [x, y] = [stageX - stage.width / 2, stageY - stage.height / 2];
    const growth = scale / before.scale;
    return keptOnStage({ scale, x: x - (x - before.x) * growth, y: y - (y - before.y) * growth });
  };

  const toggleZoom = (x, y) => {
    "worklet";
    const zoomsIn = view.get().scale === 1;
    view.set(withTiming(zoomedAbout(zoomsIn ? CLOSE_UP : 1, x, y), GLIDE));
    scheduleOnRN(setZoomedAt, zoomsIn ? index : null);
  };

  const drag = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ translationX, changeX, changeY }) => {
      const { scale, x, y } = view.get();
      if (scale > 1) view.set(keptOnStage({ scale, x: x + changeX, y: y + changeY }));
      else position.set(clamp(index - translationX / pitch, -0.1, count - 0.9));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const isSwipe = view.get().scale === 1 && !canceled;
      const reach = isSwipe ? -(translationX + velocityX * FLICK_SECONDS) / pitch : 0;
      const next = clamp(index + (Math.abs(reach) > 0.25 ? Math.sign(reach) : 0), 0, count - 1);
      position.set(withTiming(next, GLIDE));
      if (next !== index) scheduleOnRN(onShow, next);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      view.set(zoomedAbout(clamp(view.get().scale * scaleChange, 1, CLOSEST), focalX, focalY));
    },
    onDeactivate: () => {
      scheduleOnRN(setZoomedAt, view.get().scale > 1 ? index : null);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      toggleZoom(x, y);
    },
  });

  return {
    gesture: useCompetingGestures(pinch, drag, doubleTap),
    zoomed: zoomedAt !== null,
    toggleZoom: () => toggleZoom(stage.width / 2, stage.height / 2),
    rowStyle: useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * pitch }] })),
    zoomStyle: useAnimatedStyle(() => {
      const { scale, x, y } = view.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
}
