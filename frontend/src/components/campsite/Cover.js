import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";

import { serverLink } from "../../services/api/serverLink";
import { themed } from "../../theme/themed";
import Landscape from "./Landscape";

/** A campsite's photo, or its drawn landscape if it has none or the photo fails. `style` sizes it. */
export default function Cover({ site, thumbnail = false, style }) {
  const styles = useStyles();
  const [failed, setFailed] = useState(null);
  const { id, lat, tents, caravans, motorhomes, cover } = site;
  const photo = thumbnail ? cover?.thumbnailUrl : cover?.url;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        {photo && photo !== failed ? (
          <Image
            source={{ uri: serverLink(photo) }}
            onError={() => setFailed(photo)}
            style={styles.photo}
          />
        ) : (
          <Landscape thumbnail={thumbnail} {...{ id, lat, tents, caravans, motorhomes }} />
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: { overflow: "hidden", backgroundColor: colors.surfaceSunken },
    photo: { flex: 1 },
  }),
);
