import { endsSoon } from "@campfern/common/entitlement";
import { useTranslation } from "react-i18next";

import useFormat from "../../hooks/useFormat";
import { dotted } from "../../utils/format";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Notice from "../ui/Notice";
import Row from "../ui/Row";

export default function ActivePlan({ entitlement }) {
  const { t } = useTranslation();
  const date = useFormat().date(entitlement.expiresAt);
  const term = dotted(t(`plus.plans.${entitlement.plan}`), t("plus.until", { date }));
  return (
    <>
      <Card rows>
        <Row icon="crown" title={t("plus.active")} subtitle={term}>
          <Icon name="circle-check" size={20} color="success" />
        </Row>
      </Card>
      {endsSoon(entitlement) && <Notice tone="warning" text={t("plus.endsSoon", { date })} />}
    </>
  );
}
