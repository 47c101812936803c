import { RATINGS } from "@campfern/common/community";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/tokens";
import Field from "../form/Field";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";

export default function RatingField({ form, name, label }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });

  return (
    <Field error={error}>
      <Card style={styles.card}>
        <View role="radiogroup" aria-label={label} style={styles.stars}>
          {RATINGS.map((rating, index) => (
            <Tappable
              key={rating}
              ref={index === 0 ? ref : undefined}
              role="radio"
              aria-label={t("reviews.stars", { count: rating })}
              aria-checked={rating === value}
              onPress={() => onChange(rating)}
              style={styles.star}
            >
              <Icon name="star" size={32} color="star" outline={rating > value} />
            </Tappable>
          ))}
        </View>
        <Text variant="heading" color={value ? "text" : "textSoft"} center>
          {value ? t(`reviews.verdicts.${value}`) : label}
        </Text>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xxs },
  stars: { flexDirection: "row", justifyContent: "center" },
  star: { flex: 1, maxWidth: 54, alignItems: "center", justifyContent: "center" },
});
