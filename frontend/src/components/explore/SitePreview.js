import { distanceM } from "@campfern/common/geo";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import useAnnouncement from "../../hooks/useAnnouncement";
import useCampsite from "../../hooks/useCampsite";
import useLocation from "../../hooks/useLocation";
import { space } from "../../theme/tokens";
import { campsiteName } from "../../utils/campsiteName";
import { siteOfPin } from "../../utils/map/markers";
import CampsiteCard from "../campsite/CampsiteCard";
import CompareToggle from "../compare/CompareToggle";
import Button from "../ui/Button";
import RoundButton from "../ui/RoundButton";
import Text from "../ui/Text";
import CoverHeart from "./CoverHeart";

/** The chosen one of the pins at a `spot`. What the pin knows shows at once; the rest follows. */
export default function SitePreview({ spot: { pins, index }, onNext, onClose, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position } = useLocation();
  const pin = pins[index];
  const site = {
    ...siteOfPin(pin),
    ...useCampsite(pin.id).data,
    distanceM: position && distanceM(position, pin),
  };
  const open = () => navigation.navigate("Campsite", { id: pin.id });
  useAnnouncement(campsiteName(t, pin));

  const frame = useRef(null);
  useEffect(() => {
    // A hundred pins can lie between the keyboard's focus and here.
    if (Platform.OS === "web") frame.current.focus({ preventScroll: true });
  }, [pins]);

  return (
    <View
      ref={frame}
      role="region"
      aria-label={t("explore.preview.label")}
      tabIndex={-1}
      // The keys pressed in a sheet that opens from here arrive too.
      onKeyDown={({ key, target }) =>
        key === "Escape" && frame.current.contains(target) && onClose()
      }
      style={[styles.preview, style]}
    >
      {pins.length > 1 && (
        <View style={styles.line}>
          <Text variant="smallStrong" color="textSoft" style={styles.place}>
            {t("explore.preview.place", { number: index + 1, total: pins.length })}
          </Text>
          <RoundButton
            icon="chevron-right"
            variant="sunken"
            label={t("explore.preview.next")}
            onPress={onNext}
            style={styles.next}
          />
        </View>
      )}
      <CampsiteCard
        site={site}
        onPress={open}
        onCover={<CoverHeart site={site} />}
        trailing={
          <RoundButton icon="xmark" variant="sunken" label={t("ui.close")} onPress={onClose} />
        }
      />
      <View style={styles.line}>
        <CompareToggle site={site} worded compact style={styles.action} />
        <Button label={t("explore.preview.open")} compact onPress={open} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.xs, outlineStyle: "solid", outlineWidth: 0 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  place: { flex: 1, paddingStart: space.xxs },
  next: { marginEnd: space.xs },
  action: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.sm },
});
