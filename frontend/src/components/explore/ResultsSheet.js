import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import useBottomClearance from "../../hooks/useBottomClearance";
import useSheetDrag from "../../hooks/useSheetDrag";
import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import DragHandle from "../motion/DragHandle";
import MovingView from "../motion/MovingView";

/** What a lowered sheet shows above the tab bar, with one line of normal text in its header. */
export const SHEET_PEEK = 76;

function sized(height) {
  "worklet";
  return { height };
}

/**
 * Rests at one of three stops: "map" shows only the `header`, "list" takes all the room there is,
 * and "split" lies between. It keeps the moving value `height` up to date as it moves.
 */
export default function ResultsSheet({
  stop,
  onStopChange,
  height,
  header,
  gapAbove,
  splitShare = 0.62,
  children,
}) {
  const styles = useStyles();
  const clearance = useBottomClearance();
  const [room, setRoom] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(SHEET_PEEK);

  const map = headerHeight + clearance;
  const heights = { map, split: Math.max(map, room * splitShare), list: Math.max(map, room) };
  const { drag, raised } = useSheetDrag({ height, heights, stop, onStopChange });
  // Deferred, so that the sheet starts to move before its rows are built.
  const filled = useDeferredValue(raised);

  return (
    <View style={[styles.room, { marginTop: gapAbove }]} onLayout={measured(setRoom)}>
      <MovingView follows={height} styleAt={sized} style={styles.sheet}>
        <DragHandle
          {...drag}
          testID="results-handle"
          style={styles.header}
          onLayout={measured(setHeaderHeight)}
        >
          <View style={styles.grip} />
          {header}
        </DragHandle>
        {filled && children}
      </MovingView>
    </View>
  );
}

/** What is hidden measures nothing, and keeps its last height. */
const measured =
  (setHeight) =>
  ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setHeight(layout.height);

const useStyles = themed((colors) =>
  StyleSheet.create({
    room: { flex: 1, pointerEvents: "box-none" },
    sheet: {
      position: "absolute",
      start: 0,
      end: 0,
      bottom: 0,
      borderTopStartRadius: radius.xl,
      borderTopEndRadius: radius.xl,
      backgroundColor: colors.background,
      ...shadow.floating,
    },
    header: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs },
    grip: {
      alignSelf: "center",
      width: 40,
      height: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.outline,
      opacity: 0.5,
    },
  }),
);
