import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import Page from "../../components/layout/Page";
import forModerators from "../../components/moderation/forModerators";
import PrivateImage from "../../components/photos/PrivateImage";
import LoadFailure from "../../components/ui/LoadFailure";
import RoundButton from "../../components/ui/RoundButton";
import Spinner from "../../components/ui/Spinner";
import useViewerMotion from "../../hooks/useViewerMotion";
import { fullPhotoAddress } from "../../services/api/moderation";
import { themed } from "../../theme/themed";

/** A claim's evidence or a reported photo at full size, close enough to read small print. */
function QueuePhotoScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [stage, setStage] = useState(useWindowDimensions());
  const [attempt, setAttempt] = useState(0);
  const motion = useViewerMotion({ index: 0, count: 1, stage, photo: stage, pitch: stage.width });

  return (
    <Page
      title={t("photos.photo")}
      scroll={false}
      actions={
        <RoundButton
          variant="onBrand"
          icon={motion.zoomed ? "magnifying-glass-minus" : "magnifying-glass-plus"}
          label={t(motion.zoomed ? "photos.zoomOut" : "photos.zoomIn")}
          onPress={motion.toggleZoom}
        />
      }
    >
      <GestureDetector gesture={motion.gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setStage(layout)}
          style={styles.stage}
        >
          <Spinner aria-hidden size="large" style={StyleSheet.absoluteFill} />
          <Animated.View style={[styles.photo, motion.zoomStyle]}>
            <PrivateImage
              key={attempt}
              path={fullPhotoAddress(route.params.photoId)}
              label={t("photos.photo")}
              resizeMode="contain"
              fallback={
                <View style={[StyleSheet.absoluteFill, styles.failure]}>
                  <LoadFailure onRetry={() => setAttempt(attempt + 1)} />
                </View>
              }
              style={styles.photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Page>
  );
}

export default forModerators(QueuePhotoScreen);

const useStyles = themed((colors) =>
  StyleSheet.create({
    stage: { flex: 1, overflow: "hidden" },
    photo: { flex: 1, backgroundColor: "transparent" },
    failure: { backgroundColor: colors.background },
  }),
);
