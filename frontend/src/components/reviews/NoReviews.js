import { useTranslation } from "react-i18next";

import BlankState from "../ui/BlankState";

/** Only someone who is `invited` to review is asked to be the first. */
export default function NoReviews({ invited, ...props }) {
  const { t } = useTranslation();
  const words = invited
    ? { title: t("reviews.first"), text: t("reviews.firstHint") }
    : { title: t("campsite.noReviews") };
  return <BlankState icon="star" {...words} {...props} />;
}
