import { PAIRED_FACTS } from "@campfern/common/campsite";
import { ALL_YEAR, isAllYear } from "@campfern/common/season";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../../theme/tokens";
import SeasonBar from "../../campsite/detail/SeasonBar";
import Field from "../../form/Field";
import Segments from "../../ui/Segments";
import DayPicker from "./DayPicker";

const KINDS = {
  part: { label: "owner.season.part", season: { seasonStart: "04-01", seasonEnd: "10-31" } },
  allYear: { label: "ui.allYear", season: ALL_YEAR },
  notKnown: { label: "ui.notKnown", season: { seasonStart: null, seasonEnd: null } },
};

function kindOf(season) {
  if (!season.seasonStart || !season.seasonEnd) return "notKnown";
  return isAllYear(season) ? "allYear" : "part";
}

export default function SeasonField({ form, name, label }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const season = field.value;
  const kind = kindOf(season);
  // So that a slip onto "All year" does not lose the dates.
  const [lastDates, setLastDates] = useState(KINDS.part.season);

  function changeKind(next) {
    if (next === kind) return;
    if (kind === "part") setLastDates(season);
    field.onChange(next === "part" ? lastDates : KINDS[next].season);
  }

  const options = Object.entries(KINDS).map(([value, each]) => ({ value, label: t(each.label) }));
  return (
    <Field label={label} error={fieldState.error}>
      <Segments label={label} options={options} value={kind} onChange={changeKind} />
      {kind === "part" && (
        <>
          <View style={styles.days}>
            {PAIRED_FACTS.season.map((end) => (
              <DayPicker
                key={end}
                label={t(`owner.season.${end}`)}
                value={season[end]}
                onChange={(day) => field.onChange({ ...season, [end]: day })}
              />
            ))}
          </View>
          <View style={styles.bar}>
            <SeasonBar site={season} />
          </View>
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, paddingVertical: 6 },
  // The bar brings the padding of a card's row.
  bar: { marginHorizontal: -space.sm, marginBottom: -space.sm },
});
