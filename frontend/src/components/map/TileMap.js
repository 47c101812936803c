import { isRightToLeft } from "@campfern/common/languages";
import {
  startTransition,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { themed } from "../../theme/themed";
import { space } from "../../theme/tokens";
import { cameraFor, viewOf } from "../../utils/map/camera";
import { useMovingValue, useReducedMotion } from "../motion/movingValue";
import MovingView from "../motion/MovingView";
import MapCredit from "./MapCredit";
import MapSurface from "./MapSurface";
import TileLayer from "./TileLayer";

function lifted(height) {
  "worklet";
  return { transform: [{ translateY: -height }] };
}

/**
 * The map, with markers as its children. It opens on `initialTarget`, and `ref.show(target)` moves
 * it. Targets, and the views that `onViewChange` gets, are described in utils/map/camera.js.
 *
 * `insets` says how much of each edge is covered. The credit and `controls` sit above the bottom
 * inset, or above `cover`, a moving value, when what covers the map moves.
 */
export default function TileMap({
  initialTarget,
  insets: { top = 0, end = 0, bottom = 0, start = 0 } = {},
  cover,
  controls,
  still = false,
  onViewChange,
  onPress,
  style,
  children,
  ref,
}) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [size, setSize] = useState(null);
  const [goal, setGoal] = useState(null);
  const [camera, setCamera] = useState(null);
  const opensOn = useRef(initialTarget);
  const noCover = useMovingValue(0);

  const [left, right] = isRightToLeft(i18n.language) ? [end, start] : [start, end];
  const frame = useMemo(
    () => ({ ...size, top, right, bottom, left }),
    [size, top, right, bottom, left],
  );

  useImperativeHandle(ref, () => ({
    show(target) {
      if (size) setGoal(cameraFor(target, frame));
      else opensOn.current = target;
    },
  }));

  function measure({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen under another one measures nothing in browsers.
    if (!width || !height) return;
    if (width !== size?.width || height !== size?.height) setSize({ width, height });
    if (size) return;
    const first = cameraFor(opensOn.current, { ...frame, width, height });
    setGoal(first);
    setCamera(first);
  }

  const report = useEffectEvent((view) => onViewChange?.(view));
  useEffect(() => {
    if (camera) report(viewOf(camera, frame));
  }, [camera, frame]);

  return (
    <View role="region" aria-label={t("map.label")} style={[styles.map, style]} onLayout={measure}>
      {size && (
        <MapSurface
          size={size}
          covered={{ right, bottom, left }}
          cover={cover}
          goal={goal}
          still={still}
          animated={!reducedMotion}
          onCameraChange={(next) => startTransition(() => setCamera(next))}
          onPress={onPress}
        >
          <TileLayer />
          {children}
        </MapSurface>
      )}
      <View style={[StyleSheet.absoluteFill, styles.dusk]} />
      <MovingView
        follows={cover ?? noCover}
        styleAt={lifted}
        style={[styles.foot, { start, end, bottom: cover ? 0 : bottom }]}
      >
        {controls}
        <MapCredit />
      </MovingView>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    map: { overflow: "hidden", backgroundColor: colors.mapBlank },
    dusk: { pointerEvents: "none", backgroundColor: colors.mapDusk },
    foot: {
      position: "absolute",
      alignItems: "flex-end",
      gap: space.xxs,
      paddingHorizontal: space.md,
      pointerEvents: "box-none",
    },
  }),
);
