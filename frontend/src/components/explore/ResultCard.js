import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import CampsiteCard from "../campsite/CampsiteCard";
import CompareToggle from "../compare/CompareToggle";

function ResultCard({ site }) {
  const navigation = useNavigation();
  return (
    <CampsiteCard
      site={site}
      onPress={() => navigation.navigate("Campsite", { id: site.id })}
      trailing={<CompareToggle site={site} />}
    />
  );
}

export default memo(ResultCard);
