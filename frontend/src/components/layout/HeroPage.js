import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useScreenTitle from "../../hooks/useScreenTitle";
import { themed, useColors } from "../../theme/themed";
import { column, radius, space, TOUCH } from "../../theme/tokens";
import Text from "../ui/Text";
import BackButton from "./BackButton";

const BAR_HEIGHT = TOUCH + 2 * space.sm;
const FLOATING_ROOM = 88;

/** Grows with a wide window, but leaves half of a low one to the words. */
const pictureHeight = ({ width, height }) => Math.min(Math.max(280, width * 0.28), height / 2);

/**
 * A screen that opens on a `picture`, with round `actions` on it. Once the picture has scrolled away
 * they sit on a fern bar with the `title`. Whatever is `floating` rides above the bottom edge.
 */
export default function HeroPage({ title, picture, actions, floating, children }) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const height = pictureHeight(useWindowDimensions());
  const [pastPicture, setPastPicture] = useState(false);
  useScreenTitle(title);

  return (
    <View role="main" style={styles.page}>
      {focused && <StatusBar style="light" />}
      <View style={[styles.bar, pastPicture && styles.solidBar]}>
        {/* Keeps the clock readable on a pale sky. */}
        <LinearGradient
          colors={[colors.scrim, "transparent"]}
          style={{ height: insets.top, opacity: Number(!pastPicture) }}
        />
        <View style={styles.buttons}>
          <BackButton />
          <View aria-hidden style={styles.title}>
            {pastPicture && (
              <Text variant="heading" color="onBrand" numberOfLines={1}>
                {title}
              </Text>
            )}
          </View>
          {actions}
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) =>
          setPastPicture(event.nativeEvent.contentOffset.y > height - radius.xl - BAR_HEIGHT)
        }
      >
        <View style={{ height: height + insets.top }}>{picture}</View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + FLOATING_ROOM }]}>
          <View style={styles.content}>{children}</View>
        </View>
      </ScrollView>
      <View style={[styles.floating, { bottom: insets.bottom + space.sm }]}>{floating}</View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    bar: { position: "absolute", top: 0, start: 0, end: 0, zIndex: 1, pointerEvents: "box-none" },
    solidBar: {
      borderBottomStartRadius: radius.xl,
      borderBottomEndRadius: radius.xl,
      backgroundColor: colors.brand,
      pointerEvents: "auto",
    },
    buttons: {
      ...column,
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      minHeight: BAR_HEIGHT,
      paddingHorizontal: space.md,
      pointerEvents: "box-none",
    },
    title: { flex: 1, pointerEvents: "none" },
    sheet: {
      marginTop: -radius.xl,
      borderTopStartRadius: radius.xl,
      borderTopEndRadius: radius.xl,
      backgroundColor: colors.background,
    },
    content: { ...column, gap: space.xl, paddingHorizontal: space.md, paddingTop: space.lg },
    floating: { position: "absolute", start: space.md, end: space.md, pointerEvents: "box-none" },
  }),
);
