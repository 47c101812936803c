import { StyleSheet } from "react-native";

import { space } from "../../../theme/tokens";
import { YES_OR_NO_FACTS } from "../../../utils/editableFacts";
import Card from "../../ui/Card";
import Section from "../../ui/Section";
import FactField from "./FactField";

/** A card of fields, one for each of `facts`. `pin` is usePinField's, for the position. */
export default function FactGroup({ form, pin, title, facts }) {
  const rows = YES_OR_NO_FACTS.includes(facts[0]);
  return (
    <Section title={title}>
      <Card rows={rows} style={!rows && styles.fields}>
        {facts.map((fact) => (
          <FactField key={fact} form={form} pin={pin} fact={fact} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg },
});
