import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { radius, space } from "../../theme/tokens";
import PrivateImage from "../photos/PrivateImage";
import IconWell from "../ui/IconWell";
import Tappable from "../ui/Tappable";

/** A photo with nothing cropped off, which opens at full size. */
export default function PhotoToCheck({ photo, label }) {
  const navigation = useNavigation();
  return (
    <Tappable
      role="link"
      aria-label={label}
      onPress={() => navigation.navigate("QueuePhoto", { photoId: photo.id })}
    >
      <PrivateImage path={photo.thumbnailUrl} resizeMode="contain" style={styles.photo} />
      <View style={styles.zoom}>
        <IconWell icon="magnifying-glass-plus" size={32} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  photo: { height: 220, borderRadius: radius.sm },
  zoom: { position: "absolute", end: space.xs, bottom: space.xs },
});
