import { Image, View } from "react-native";

import mark from "../../../assets/mark.png";
import { useColors } from "../../theme/themed";

/** The app's mark on its fern tile, which merges with a fern header. */
export default function Mark({ size = 64 }) {
  const backgroundColor = useColors().brand;
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={[square, { borderRadius: size * 0.26, backgroundColor }]}>
      <Image source={mark} style={square} />
    </View>
  );
}
