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

/** The offline store's thumbnail shows at once, and lies under the full photo while that loads. */
function Photo({ cover, thumbnail, drawing }) {
  const [failed, setFailed] = useState(false);
  const name = coverFile(cover.id);
  const { isKept, content: keptUri } = useOfflineFile(name, (files) => files.imageUri(name));
  if (failed && !isKept) return drawing;
  return (
    <>
      {keptUri && <Image source={{ uri: keptUri }} style={StyleSheet.absoluteFill} />}
      {!failed && !(thumbnail && isKept) && (
        <Image
          source={{ uri: serverLink(thumbnail ? cover.thumbnailUrl : cover.url) }}
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: { overflow: "hidden", backgroundColor: colors.surfaceSunken },
  }),
);
