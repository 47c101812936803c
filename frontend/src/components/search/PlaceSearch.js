import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useBackPress from "../../hooks/useBackPress";
import usePlaceSearch from "../../hooks/usePlaceSearch";
import useRecentPlaces from "../../hooks/useRecentPlaces";
import { themed } from "../../theme/themed";
import { space } from "../../theme/tokens";
import RoundButton from "../ui/RoundButton";
import SearchField from "../ui/SearchField";
import PlaceResults from "./PlaceResults";

/** A search bar that, while `open`, fills its parent with places. Nearer ones to `near` come first. */
export default function PlaceSearch({ open, onOpenChange, near, onPick, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const field = useRef(null);
  const [text, setText] = useState("");
  const { query, waiting } = usePlaceSearch(text.trim(), near);
  const recent = useRecentPlaces();

  function close() {
    setText("");
    field.current.blur();
    onOpenChange(false);
  }
  useBackPress(open, close);

  function pick(place) {
    recent.remember(place);
    close();
    onPick(place);
  }

  // The search key takes the best match, and waits for it if it is still on its way.
  const submitted = useRef(null);
  function submit() {
    submitted.current = waiting ? text : null;
    const best = query.data?.items[0];
    if (text.trim() && !waiting && best) pick(best);
  }
  const answered = useEffectEvent(() => {
    if (submitted.current === text) submit();
    submitted.current = null;
  });
  useEffect(() => {
    if (!waiting) answered();
  }, [waiting]);

  function answerKey({ nativeEvent: { key, shiftKey } }) {
    // With nothing listed, Tab is only passing through.
    const isLeaving = key === "Tab" && !shiftKey && !text && recent.places.length === 0;
    if (key === "Escape" || isLeaving) close();
  }

  return (
    <View role="search" onKeyDown={answerKey} style={[open ? styles.open : styles.closed, style]}>
      <View style={[styles.bar, open && styles.openBar]}>
        {open && (
          <RoundButton icon="arrow-left" variant="plain" label={t("ui.back")} onPress={close} />
        )}
        <SearchField
          ref={field}
          label={t("explore.search.label")}
          value={text}
          floating={!open}
          busy={waiting}
          onChangeText={setText}
          onFocus={() => onOpenChange(true)}
          onKeyPress={answerKey}
          onSubmitEditing={submit}
          style={styles.field}
        />
      </View>
      {open && <PlaceResults query={text.trim() ? query : null} recent={recent} onPick={pick} />}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    closed: { pointerEvents: "box-none" },
    open: { flex: 1, backgroundColor: colors.background },
    bar: { flexDirection: "row", alignItems: "center", marginHorizontal: space.md },
    openBar: { gap: space.xxs, marginStart: space.xs, marginBottom: space.xxs },
    field: { flex: 1 },
  }),
);
