import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import CampsiteCard from "../campsite/CampsiteCard";
import CompareToggle from "../compare/CompareToggle";
import Deferred from "../ui/Deferred";
import CoverHeart from "./CoverHeart";

function ResultCard({ site }) {
  const navigation = useNavigation();
  return (
    <CampsiteCard
      site={site}
      onPress={() => navigation.navigate("Campsite", { id: site.id })}
      onCover={
        <Deferred>
          <CoverHeart site={site} />
        </Deferred>
      }
      trailing={
        <Deferred>
          <CompareToggle site={site} />
        </Deferred>
      }
    />
  );
}

export default memo(ResultCard);
