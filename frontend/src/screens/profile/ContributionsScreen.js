import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import PostCard from "../../components/contributions/PostCard";
import ProposalCard from "../../components/contributions/ProposalCard";
import ChipStrip from "../../components/filters/ChipStrip";
import Page from "../../components/layout/Page";
import BlankState from "../../components/ui/BlankState";
import Chip from "../../components/ui/Chip";
import PagedList from "../../components/ui/PagedList";
import useChosenInView from "../../hooks/useChosenInView";
import useContributions from "../../hooks/useContributions";
import useMapAction from "../../hooks/useMapAction";
import { column, space } from "../../theme/tokens";
import { CONTRIBUTION_LISTS } from "../../utils/contributions";

const LISTS = Object.keys(CONTRIBUTION_LISTS);

export default function ContributionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const toMap = useMapAction();
  const list = LISTS.find((name) => name === route.params?.list) ?? LISTS[0];
  const { query, items } = useContributions(list);
  const { icon, postType } = CONTRIBUTION_LISTS[list];
  const ItemCard = postType ? PostCard : ProposalCard;
  const { strip, option } = useChosenInView(list);

  const firstStep =
    list === "suggestions"
      ? { label: t("suggest.title"), onPress: () => navigation.navigate("Suggest") }
      : toMap;

  const chips = (
    <ChipStrip role="radiogroup" aria-label={t("contributions.title")} {...strip}>
      {LISTS.map((name) => (
        <Chip
          key={name}
          role="radio"
          icon={CONTRIBUTION_LISTS[name].icon}
          label={t(`contributions.lists.${name}`)}
          selected={name === list}
          onPress={() => navigation.setParams({ list: name })}
          style={styles.chip}
          {...option(name)}
        />
      ))}
    </ChipStrip>
  );

  return (
    <Page title={t("contributions.title")} scroll={false}>
      <View style={styles.chips}>{chips}</View>
      <PagedList
        query={query}
        data={items}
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
  chips: { ...column, paddingTop: space.xs },
  chip: { flexGrow: 1, paddingHorizontal: space.xs },
});
