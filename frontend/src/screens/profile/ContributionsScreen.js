import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import PostCard from "../../components/contributions/PostCard";
import ProposalCard from "../../components/contributions/ProposalCard";
import Page from "../../components/layout/Page";
import BlankState from "../../components/ui/BlankState";
import Chip from "../../components/ui/Chip";
import PagedList from "../../components/ui/PagedList";
import useContributions from "../../hooks/useContributions";
import useMapAction from "../../hooks/useMapAction";
import { space } from "../../theme/tokens";
import { CONTRIBUTION_LISTS } from "../../utils/contributions";

const LISTS = Object.keys(CONTRIBUTION_LISTS);

export default function ContributionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const toMap = useMapAction();
  const list = LISTS.find((name) => name === route.params?.list) ?? LISTS[0];
  const { query, items } = useContributions(list);
  const { icon, postType } = CONTRIBUTION_LISTS[list];
  const ItemCard = postType ? PostCard : ProposalCard;

  const firstStep =
    list === "suggestions"
      ? { label: t("suggest.title"), onPress: () => navigation.navigate("Suggest") }
      : toMap;

  const chips = (
    <View role="radiogroup" aria-label={t("contributions.title")} style={styles.chips}>
      {LISTS.map((name) => (
        <Chip
          key={name}
          role="radio"
          icon={CONTRIBUTION_LISTS[name].icon}
          label={t(`contributions.lists.${name}`)}
          selected={name === list}
          onPress={() => navigation.setParams({ list: name })}
          style={styles.chip}
        />
      ))}
    </View>
  );

  return (
    <Page title={t("contributions.title")} scroll={false}>
      <PagedList
        query={query}
        data={items}
        ListHeaderComponent={chips}
        renderItem={({ item }) => <ItemCard list={list} item={item} />}
        empty={
          <BlankState
            icon={icon}
            title={t("contributions.empty")}
            text={t(`contributions.hints.${list}`)}
            action={firstStep}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingBottom: space.md },
  chip: { flexGrow: 1, paddingHorizontal: space.xs },
});
