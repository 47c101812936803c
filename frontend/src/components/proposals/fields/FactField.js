import { PRICE_BANDS, RESTRICTIONS } from "@campfern/common/campsite";
import { MAX_DESCRIPTION_LENGTH } from "@campfern/common/community";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormat from "../../../hooks/useFormat";
import { space } from "../../../theme/tokens";
import ChoiceField from "../../form/ChoiceField";
import ProseField from "../../form/ProseField";
import TextField from "../../form/TextField";
import Text from "../../ui/Text";
import { factLabel, valueText } from "../factWords";
import AnswerField from "./AnswerField";
import PinField from "./PinField";
import SeasonField from "./SeasonField";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false, style: { writingDirection: "ltr" } };

/** The field of each fact that is more than yes or no, and its props. */
const FIELDS = {
  name: [LineField, { autoCapitalize: "words", autoCorrect: false }],
  position: [PinField],
  description: [ProseField, { max: MAX_DESCRIPTION_LENGTH }],
  season: [SeasonField],
  priceBand: [OneOfField, { values: PRICE_BANDS }],
  charge: [LineField, { example: "owner.examples.charge" }],
  openingHours: [LineField, { example: "owner.examples.openingHours" }],
  maxStay: [LineField, { example: "owner.examples.maxStay" }],
  stars: [OneOfField, { values: [1, 2, 3, 4, 5], icon: "star" }],
  restrictions: [RestrictionsField],
  phone: [LineField, { ...VERBATIM, inputMode: "tel" }],
  website: [LineField, { ...VERBATIM, inputMode: "url" }],
  maxHeightM: [LimitField, { unit: "m" }],
  maxWidthM: [LimitField, { unit: "m" }],
  maxLengthM: [LimitField, { unit: "m" }],
  maxWeightT: [LimitField, { unit: "t" }],
};

/** Edits any `fact`, which the form holds under that name. */
export default function FactField({ form, pin, fact }) {
  const { t } = useTranslation();
  const [Editor, props] = FIELDS[fact] ?? [AnswerField];
  const given = Editor === PinField ? { onMove: pin.move } : props;
  return <Editor form={form} name={fact} label={factLabel(t, fact)} {...given} />;
}

// In so long a form, Enter only puts the keyboard away.
function LineField({ example, ...field }) {
  const { t } = useTranslation();
  const placeholder = example && t(example);
  return (
    <TextField autoComplete="off" placeholder={placeholder} onSubmitEditing={null} {...field} />
  );
}

function LimitField({ unit, ...field }) {
  const { t } = useTranslation();
  const symbol = (
    <Text color="textSoft" style={styles.unit}>
      {t(`vehicle.symbols.${unit}`)}
    </Text>
  );
  return <LineField inputMode="decimal" after={symbol} {...field} />;
}

function OneOfField({ values, icon, ...field }) {
  const { t } = useTranslation();
  const format = useFormat();
  const option = (value) => ({ value, label: valueText(field.name, value, { t, format }) });
  const known = values.map((value) => ({ ...option(value), icon }));
  return <ChoiceField options={[...known, option(null)]} {...field} />;
}

function RestrictionsField(field) {
  const { t } = useTranslation();
  const option = (value) => ({ value, label: t(`campsite.restrictions.${value}`) });
  return <ChoiceField multiple options={RESTRICTIONS.map(option)} {...field} />;
}

const styles = StyleSheet.create({
  unit: { paddingEnd: space.md },
});
