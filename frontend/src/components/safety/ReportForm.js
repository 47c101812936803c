import { MAX_NOTE_LENGTH, REPORT_REASONS } from "@campfern/common/community";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import useAccount from "../../hooks/useAccount";
import useReportForm from "../../hooks/useReportForm";
import { reportSubject } from "../../services/reportSubject";
import CheckField from "../form/CheckField";
import ChoiceField from "../form/ChoiceField";
import ProseField from "../form/ProseField";
import SubmitButton from "../form/SubmitButton";
import Page from "../layout/Page";
import Notice from "../ui/Notice";
import PostExcerpt from "./PostExcerpt";

const ICONS = { spam: "bullhorn", abuse: "hand", sexual: "eye-slash", other: "ellipsis" };

export default function ReportForm({ target }) {
  const { t } = useTranslation();
  const { suspended } = useAccount().user;
  const [{ person, post }] = useState(() => reportSubject(target.targetId));
  const form = useReportForm(target, person);
  const reasons = REPORT_REASONS.map((value) => ({
    value,
    label: t(`report.reasons.${value}`),
    icon: ICONS[value],
  }));

  return (
    <Page
      title={t(`report.title.${target.targetType}`)}
      subtitle={t("report.private")}
      footer={<SubmitButton form={form} label={t("report.send")} disabled={suspended} />}
    >
      {suspended && <Notice tone="warning" icon="ban" text={t("rules.suspended")} />}
      {person && <PostExcerpt person={person} post={post} />}
      <ChoiceField form={form} name="reason" label={t("report.reason")} options={reasons} />
      <ProseField form={form} name="note" label={t("report.note")} max={MAX_NOTE_LENGTH} />
      {person && (
        <CheckField
          form={form}
          name="alsoBlock"
          label={t("report.alsoBlock", { name: person.displayName })}
          hint={t("report.blockEffect")}
        />
      )}
    </Page>
  );
}
