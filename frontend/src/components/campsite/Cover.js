import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";

import useOfflineFile from "../../hooks/useOfflineFile";
import { serverLink } from "../../services/api/serverLink";
import { coverFile } from "../../services/offline/store";
import { themed } from "../../theme/themed";
import Landscape from "./Landscape";

/** A campsite's photo, or its drawn landscape if it has none or the photo fails. `style` sizes it. */
export default function Cover({ site, thumbnail = false, style }) {
  const styles = useStyles();
  const { id, lat, tents, caravans, motorhomes, cover } = site;
  const drawing = <Landscape thumbnail={thumbnail} {...{ id, lat, tents, caravans, motorhomes }} />;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        {cover ? <Photo key={cover.url} {...{ cover, thumbnail, drawing }} /> : drawing}
      </View>
    </View>
  );
}

/** The thumbnail, from the offline store if it is there, lies under the full photo while that loads. */
function Photo({ cover, thumbnail, drawing }) {
  const [failedUri, setFailedUri] = useState(null);
  const name = coverFile(cover.id);
  const { isKept, content } = useOfflineFile(name, (files) => files.imageUri(name));
  const uri = isKept ? content : serverLink(cover.thumbnailUrl);
  if (uri === failedUri) return drawing;
  return (
    <>
      {uri && (
        <Image source={{ uri }} onError={() => setFailedUri(uri)} style={StyleSheet.absoluteFill} />
      )}
      {!thumbnail && (
        <Image source={{ uri: serverLink(cover.url) }} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: { overflow: "hidden", backgroundColor: colors.surfaceSunken },
  }),
);
