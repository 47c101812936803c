import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import usePlaceSearch from "../../hooks/usePlaceSearch";
import useRecentPlaces from "../../hooks/useRecentPlaces";
import { space } from "../../theme/tokens";
import ModalSheet from "../ui/ModalSheet";
import SearchField from "../ui/SearchField";
import PlaceResults from "./PlaceResults";

/** Asks for a place. `children` show under the search field until something is typed. */
export default function PlaceSheet({ title, visible, onClose, ...choices }) {
  return (
    <ModalSheet
      visible={visible}
      onClose={onClose}
      title={title}
      scroll={false}
      style={styles.sheet}
    >
      <Choices {...choices} />
    </ModalSheet>
  );
}

function Choices({ near, onChoose, children }) {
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
        {!typed && children}
      </View>
      {(typed !== "" || recent.places.length > 0) && (
        <PlaceResults query={typed ? query : null} recent={recent} onPick={pick} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { height: "100%" },
  top: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.xxs },
});
