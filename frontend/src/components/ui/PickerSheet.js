import { filterByText } from "@campfern/common/match";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { themed } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import BlankState from "./BlankState";
import Icon from "./Icon";
import ModalSheet from "./ModalSheet";
import Row from "./Row";
import SearchField from "./SearchField";
import Tappable from "./Tappable";

const SEARCH_FROM = 10;

/**
 * Picks one of `options`, each `{ value, label, hint?, icon?, keywords? }`, and closes.
 * A long list can be searched, and starts with the current choice.
 */
export default function PickerSheet({ visible, onClose, title, options, value, onChange }) {
  const styles = useStyles();
  const long = options.length >= SEARCH_FROM;

  function pick(picked) {
    onClose();
    onChange(picked);
  }

  return (
    <ModalSheet
      visible={visible}
      onClose={onClose}
      title={title}
      scroll={false}
      style={long && styles.tall}
    >
      <Options label={title} options={options} value={value} long={long} onPick={pick} />
    </ModalSheet>
  );
}

function Options({ label, options, value, long, onPick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState("");
  const [first] = useState(value);

  const leads = (option) => Number(long && option.value === first);
  const shown = typed.trim()
    ? filterByText(options, typed, (option) => [
        option.label,
        option.hint ?? "",
        ...(option.keywords ?? []),
      ])
    : [...options].sort((a, b) => leads(b) - leads(a));

  function renderOption({ item }) {
    const chosen = item.value === value;
    return (
      <Tappable
        role="radio"
        aria-checked={chosen}
        onPress={() => onPick(item.value)}
        style={[styles.option, chosen && styles.chosen]}
      >
        <Row icon={item.icon} title={item.label} subtitle={item.hint} style={styles.row}>
          {chosen && <Icon name="check" color="primary" />}
        </Row>
      </Tappable>
    );
  }

  return (
    <>
      {long && (
        <SearchField
          label={t("ui.search")}
          value={typed}
          onChangeText={setTyped}
          style={styles.search}
        />
      )}
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={shown}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <BlankState
            icon="magnifying-glass"
            title={t("ui.noMatches")}
            text={t("ui.checkSpelling")}
          />
        }
      />
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    // The sheet keeps its height while the list narrows under the typing.
    tall: { height: "88%" },
    search: { marginHorizontal: space.md, marginTop: space.xxs, marginBottom: space.xs },
    list: { paddingHorizontal: space.xs, paddingBottom: space.md },
    option: { borderRadius: radius.sm },
    chosen: { backgroundColor: colors.accentSoft },
    row: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  }),
);
