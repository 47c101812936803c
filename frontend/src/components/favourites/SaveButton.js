import { lazy, Suspense, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../../context/DialogContext";
import useAccountAction from "../../hooks/useAccountAction";
import useCollections from "../../hooks/useCollections";
import useSaving from "../../hooks/useSaving";
import { loadPart } from "../../navigation/loadPart";
import { aNewCollection } from "../../services/favourites";
import Heart from "./Heart";

// Its form brings libraries that the map, which has hearts, should not wait for.
const ChooserSheet = lazy(() => loadPart("ChooserSheet"));

/** The heart. The first one makes a collection, and with several it asks which. */
export default function SaveButton({ site, ...props }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { collections } = useCollections();
  const setSaved = useSaving();
  const [choosing, setChoosing] = useState(null);
  const saved = collections.some(({ campsiteIds }) => campsiteIds.includes(site.id));

  // A guest's tap means "save", even if their account turns out to have the campsite already.
  const turn = useAccountAction(async (wanted) => {
    if (collections.length > 1) return setChoosing(true);
    const only = collections[0] ?? aNewCollection(t("favourites.firstCollection"));
    if ((await setSaved(only, site, wanted)) && wanted) toast(t("favourites.saved"));
  });

  return (
    <>
      <Heart site={site} saved={saved} onPress={() => turn(!saved)} {...props} />
      {choosing !== null && (
        <Suspense>
          <ChooserSheet
            visible={choosing}
            onClose={() => setChoosing(false)}
            site={site}
            collections={collections}
          />
        </Suspense>
      )}
    </>
  );
}
