import { t } from "i18next";
import { useStore } from "zustand";

import { useDialogs } from "../context/DialogContext";
import {
  addToComparison,
  comparisonStore,
  MOST_COMPARED,
  removeFromComparison,
} from "../services/comparison";
import { campsiteName } from "../utils/campsiteName";

/** Whether a campsite is being compared, and a `toggle` that asks which one to drop when all places are taken. */
export default function useCompareToggle(site) {
  const dialogs = useDialogs();
  const compared = useStore(comparisonStore, ({ sites }) => sites.some(({ id }) => id === site.id));

  async function toggle() {
    if (compared) return removeFromComparison(site.id);
    const { sites } = comparisonStore.getState();
    if (sites.length === MOST_COMPARED) {
      const replaced = await dialogs.choose({
        title: t("compare.full.title"),
        text: t("compare.full.text"),
        options: sites.map((other) => ({ value: other.id, label: campsiteName(t, other) })),
      });
      if (!replaced) return;
      await removeFromComparison(replaced);
    }
    await addToComparison(site);
  }

  return { compared, toggle };
}
