import { useState } from "react";
import { useTranslation } from "react-i18next";

import useNewCollection from "../../hooks/useNewCollection";
import { createCollection } from "../../services/favourites";
import ModalSheet from "../ui/ModalSheet";
import RoundButton from "../ui/RoundButton";
import NameForm from "./NameForm";

export default function NewCollectionButton({ collections }) {
  const { t } = useTranslation();
  const [naming, setNaming] = useState(false);
  const { start } = useNewCollection(collections, () => setNaming(true));
  const title = t("favourites.newCollection");

  async function create(name) {
    // The form can still be sent a second time while its sheet slides away.
    if (naming) await createCollection(name);
    setNaming(false);
  }

  return (
    <>
      <RoundButton icon="plus" variant="accent" label={title} onPress={start} />
      <ModalSheet visible={naming} onClose={() => setNaming(false)} title={title}>
        <NameForm onName={create} />
      </ModalSheet>
    </>
  );
}
