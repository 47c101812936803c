import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import usePlaceSearch from "../../hooks/usePlaceSearch";
import useRecentPlaces from "../../hooks/useRecentPlaces";
import { space } from "../../theme/tokens";
import PlaceResults from "../search/PlaceResults";
import MenuRow from "../ui/MenuRow";
import ModalSheet from "../ui/ModalSheet";
import SearchField from "../ui/SearchField";

/** Asks where a route starts. It answers with a place, or with null for where the user is. */
export default function StartSheet({ visible, onClose, ...choices }) {
  const { t } = useTranslation();
  return (
    <ModalSheet visible={visible} onClose={onClose} title={t("route.chooseStart")} scroll={false} style={styles.sheet}>
      <Choices {...choices} />
    </ModalSheet>
  );
}

function Choices({ near, onChoose }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const typed = text.trim();
  const { query, waiting } = usePlaceSearch(typed, near);
  const recent = useRecentPlaces();

  function pick(place) {
    recent.remember(place);
    onChoose(place);
  }
  const best = typed && !waiting && query.data?.items[0];

  return (
    <>
      <View style={styles.top}>
        <SearchField
          label={t("explore.search.label")}
          value={text}
          busy={waiting}
          autoFocus
          onChangeText={setText}
          onSubmitEditing={() => best && pick(best)}
        />
        {!typed && <MenuRow icon="location-crosshairs" title={t("map.myLocation")} onPress={() => onChoose(null)} />}
      </View>
      {(typed !== "" || recent.places.length > 0) && <PlaceResults query={typed ? query : null} recent={recent} onPick={pick} />}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { height: "100%" },
  top: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.xxs },
});
