import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useCampsite, { isUnlisted } from "../../hooks/useCampsite";
import useMayEdit from "../../hooks/useMayEdit";
import Page from "../layout/Page";
import BlankState from "../ui/BlankState";
import QueryState from "../ui/QueryState";

/** Calls `children` with the route's campsite. Until it can, it is a page that says why not. */
export default function CampsiteGate({ title, editorsOnly, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { campsiteId } = useRoute().params;
  const query = useCampsite(campsiteId);
  const mayEdit = useMayEdit(query.data);
  if (query.data && (mayEdit || !editorsOnly)) return children(query.data);

  const claim = {
    label: t("claim.action"),
    onPress: () => navigation.replace("Claim", { campsiteId }),
  };
  return (
    <Page title={title}>
      {isUnlisted(query) ? (
        <BlankState
          icon="signs-post"
          title={t("campsite.gone.title")}
          text={t("campsite.gone.text")}
        />
      ) : (
        <QueryState query={query}>
          {() => <BlankState icon="lock" title={t("rules.ownersOnly")} action={claim} />}
        </QueryState>
      )}
    </Page>
  );
}
