import { useTranslation } from "react-i18next";

import CompareHeads from "../../components/compare/CompareHeads";
import CompareTable from "../../components/compare/CompareTable";
import Page from "../../components/layout/Page";
import BlankState from "../../components/ui/BlankState";
import QueryState from "../../components/ui/QueryState";
import RoundButton from "../../components/ui/RoundButton";
import useComparison from "../../hooks/useComparison";
import { FEWEST_COMPARED, MOST_COMPARED } from "../../services/comparison";

export default function CompareScreen({ navigation }) {
  const { t } = useTranslation();
  const { chosen, query } = useComparison();
  const enough = chosen.length >= FEWEST_COMPARED;

  const open = ({ id }) => navigation.push("Campsite", { id });
  const add = {
    label: t("compare.add"),
    icon: "plus",
    onPress: () => navigation.popTo("Tabs", { screen: "Explore", merge: true }),
  };

  return (
    <Page
      title={t("compare.title")}
      actions={
        enough && chosen.length < MOST_COMPARED && <RoundButton variant="onBrand" {...add} />
      }
      header={chosen.length > 0 && <CompareHeads sites={chosen} onOpen={open} />}
    >
      {enough ? (
        <QueryState query={query}>{(sites) => <CompareTable sites={sites} />}</QueryState>
      ) : (
        <BlankState
          icon="scale-balanced"
          title={chosen.length > 0 ? t("compare.pickAnother") : t("compare.empty.title")}
          text={t("compare.empty.text")}
          action={add}
        />
      )}
    </Page>
  );
}
