import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import CampsiteCard from "../campsite/CampsiteCard";
import CompareToggle from "../compare/CompareToggle";
import CoverHeart from "./CoverHeart";

function ResultCard({ site }) {
  const navigation = useNavigation();
  return (
    <CampsiteCard
      site={site}
      onPress={() => navigation.navigate("Campsite", { id: site.id })}
      onCover={<CoverHeart site={site} />}
      trailing={<CompareToggle site={site} />}
    />
  );
}

export default memo(ResultCard);
