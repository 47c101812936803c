import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useSheetMotion, { SLIDE_MS } from "../../hooks/useSheetMotion";
import useWideScreen from "../../hooks/useWideScreen";
import { themed } from "../../theme/themed";
import { radius, shadow, space } from "../../theme/tokens";
import DragHandle from "../motion/DragHandle";
import GestureRoot from "../motion/GestureRoot";
import MovingView from "../motion/MovingView";
import Button from "./Button";
import RoundButton from "./RoundButton";
import Text from "./Text";
import TopLayer from "./TopLayer";

/**
 * A sheet from the bottom edge, or a centred panel on a wide screen. It covers every screen, so
 * close it when navigating. Turn `scroll` off for content that scrolls by itself.
 */
export default function ModalSheet({ visible, ...props }) {
  const [mounted, setMounted] = useState(visible);
  if (visible && !mounted) setMounted(true);

  useEffect(() => {
    if (visible || !mounted) return;
    const timer = setTimeout(setMounted, SLIDE_MS, false);
    return () => clearTimeout(timer);
  }, [visible, mounted]);

  if (!mounted) return null;
  return (
    <TopLayer label={props.title} onClose={props.onClose}>
      <Sheet visible={visible} {...props} />
    </TopLayer>
  );
}

function Sheet({ visible, onClose, title, action, footer, scroll = true, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWideScreen();
  const { fade, slide, pull, drag } = useSheetMotion({ visible, wide, onClose });
  const homeBar = wide ? 0 : insets.bottom;

  useEffect(() => {
    // A keyboard left open by the screen beneath would cover the sheet. Browsers move the focus themselves.
    if (Platform.OS !== "web") Keyboard.dismiss();
  }, []);

  return (
    <GestureRoot style={styles.fill}>
      <MovingView
        {...fade}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <MovingView {...slide} style={styles.slider}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-homeBar}
          style={[styles.stage, wide && styles.wideStage, { paddingTop: insets.top + space.xl }]}
        >
          <MovingView
            {...pull}
            tabIndex={-1}
            style={[
              styles.sheet,
              wide && styles.panel,
              { paddingBottom: homeBar, marginHorizontal: Math.max(insets.left, insets.right) },
              style,
            ]}
          >
            <DragHandle {...drag} testID="sheet-handle">
              <View style={[styles.grip, wide && styles.noGrip]} />
              <View style={styles.head}>
                <Text variant="title" level={2} style={styles.fill}>
                  {title}
                </Text>
                {action && <Button variant="quiet" compact {...action} />}
                <RoundButton
                  icon="xmark"
                  variant="sunken"
                  label={t("ui.close")}
                  onPress={() => onClose()}
                />
              </View>
            </DragHandle>
            {scroll ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </MovingView>
        </KeyboardAvoidingView>
      </MovingView>
    </GestureRoot>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    scrim: { backgroundColor: colors.scrim },
    slider: { flex: 1, pointerEvents: "box-none" },
    stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
    wideStage: { alignItems: "center", justifyContent: "center" },
    sheet: {
      flexShrink: 1,
      overflow: "hidden",
      borderTopStartRadius: radius.xl,
      borderTopEndRadius: radius.xl,
      backgroundColor: colors.surface,
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    panel: { width: 500, maxHeight: "86%", borderRadius: radius.xl, ...shadow.floating },
    grip: {
      alignSelf: "center",
      width: 40,
      height: 4,
      marginTop: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    noGrip: { opacity: 0 },
    head: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.xxs,
      paddingStart: space.lg,
      paddingEnd: space.md,
      paddingTop: space.xxs,
      paddingBottom: space.xs,
    },
    content: { gap: space.lg, padding: space.lg, paddingTop: space.xxs },
    footer: {
      gap: space.xs,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  }),
);
