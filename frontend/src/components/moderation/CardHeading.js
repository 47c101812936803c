import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import IconWell from "../ui/IconWell";
import Text from "../ui/Text";

export default function CardHeading({ icon, tone, title, subtitle, children }) {
  return (
    <View style={styles.heading}>
      <IconWell icon={icon} tone={tone} size={40} />
      <View style={styles.words}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textSoft">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
});
