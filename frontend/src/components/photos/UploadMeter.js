import { useTranslation } from "react-i18next";

import Meter from "../ui/Meter";

/** How far an outbox `row` has got. A failed attempt starts again from nothing. */
export default function UploadMeter({ row: { state, progress = 0 } }) {
  const { t } = useTranslation();
  const share = state === "sending" ? progress : 0;
  return (
    <Meter
      accessible
      role="progressbar"
      aria-label={t("outbox.sending")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      share={share}
    />
  );
}
