import { useIsFocused, useLocale } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { SafeAreaView } from "react-native-safe-area-context";

import usePostActions from "../../hooks/usePostActions";
import useViewerMotion from "../../hooks/useViewerMotion";
import { palettes, space } from "../../theme/tokens";
import PostMenu from "../posts/PostMenu";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";
import ViewerCaption from "./ViewerCaption";
import ViewerSlide from "./ViewerSlide";

const Control = (props) => <RoundButton variant="onBrand" {...props} />;

/** `photos[index]` on the whole screen. `onShow(index)` asks for another. */
export default function Viewer({ site, photos, total, index, onShow, onClose }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const forward = useLocale().direction === "rtl" ? -1 : 1;
  const [stage, setStage] = useState(useWindowDimensions());
  const frame = useRef(null);
  const photo = photos[index];
  const actions = usePostActions(site, "photo", photo);
  const pitch = (stage.width + space.md) * forward;
  const motion = useViewerMotion({ index, count: photos.length, stage, photo, pitch, onShow });
  const [isFirst, isLast] = [index === 0, index === photos.length - 1];

  useEffect(() => {
    // Keys need the focus to be in here, and a button loses it when it is disabled at either end.
    if (Platform.OS === "web" && focused) frame.current.focus();
  }, [focused, isFirst, isLast]);

  const step = (by) => photos[index + by] && onShow(index + by);
  const keys = {
    ArrowLeft: () => step(-forward),
    ArrowRight: () => step(forward),
    [motion.zoomed ? "-" : "+"]: motion.toggleZoom,
    Escape: onClose,
  };

  function answerKey({ key, altKey, ctrlKey, metaKey }) {
    if (!altKey && !ctrlKey && !metaKey) keys[key]?.();
  }

  return (
    <View ref={frame} role="main" tabIndex={-1} onKeyDown={answerKey} style={styles.viewer}>
      {focused && <StatusBar style="light" />}
      <SafeAreaView style={styles.fill}>
        <View style={styles.bar}>
          <Control icon="xmark" label={t("ui.close")} onPress={onClose} />
          <Text role="status" variant="strong" color="onBrand" style={styles.fill}>
            {t("photos.position", { number: index + 1, total })}
          </Text>
          <Control
            icon={motion.zoomed ? "magnifying-glass-minus" : "magnifying-glass-plus"}
            label={t(motion.zoomed ? "photos.zoomOut" : "photos.zoomIn")}
            onPress={motion.toggleZoom}
          />
          <PostMenu post={photo} actions={actions} variant="onBrand" />
        </View>
        <GestureDetector gesture={motion.gesture}>
          <View
            collapsable={false}
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setStage(layout)}
            style={styles.stage}
          >
            <Animated.View style={[styles.untouched, motion.zoomStyle]}>
              <Animated.View style={[styles.fill, motion.rowStyle]}>
                {photos.map(
                  (shown, at) =>
                    Math.abs(at - index) <= 1 && (
                      <ViewerSlide
                        key={shown.id}
                        photo={shown}
                        current={at === index}
                        offset={at * pitch}
                      />
                    ),
                )}
              </Animated.View>
            </Animated.View>
          </View>
        </GestureDetector>
        <ViewerCaption photo={photo} style={styles.caption}>
          <Control
            icon="chevron-left"
            label={t("photos.previous")}
            disabled={isFirst}
            onPress={() => step(-1)}
          />
          <Control
            icon="chevron-right"
            label={t("photos.next")}
            disabled={isLast}
            onPress={() => step(1)}
          />
        </ViewerCaption>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Photos are shown on black by day too.
  viewer: {
    flex: 1,
    backgroundColor: palettes.dark.backgroundSunken,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  fill: { flex: 1 },
  bar: { flexDirection: "row", alignItems: "center", gap: space.sm, padding: space.md },
  stage: { flex: 1, overflow: "hidden" },
  untouched: { flex: 1, pointerEvents: "none" },
  caption: { padding: space.md },
});
