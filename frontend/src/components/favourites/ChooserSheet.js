import { useState } from "react";
import { useTranslation } from "react-i18next";

import useNewCollection from "../../hooks/useNewCollection";
import useSaving from "../../hooks/useSaving";
import { createCollection } from "../../services/favourites";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import MenuRow from "../ui/MenuRow";
import ModalSheet from "../ui/ModalSheet";
import NameForm from "./NameForm";

/** Ticks the collections that hold `site`. Each tick takes effect at once. */
export default function ChooserSheet({ visible, onClose, site, collections }) {
  const { t } = useTranslation();
  const setSaved = useSaving();
  const [naming, setNaming] = useState(false);
  const another = useNewCollection(collections, () => setNaming(true));

  function close() {
    setNaming(false);
    onClose();
  }

  function startAnother() {
    if (another.locked) close();
    another.start();
  }

  async function saveToNew(name) {
    await setSaved(await createCollection(name), site, true);
    setNaming(false);
  }

  function rowOf(collection) {
    const saved = collection.campsiteIds.includes(site.id);
    const tick = saved
      ? { name: "circle-check", color: "primary" }
      : { name: "circle", color: "outline", outline: true };
    return (
      <MenuRow
        key={collection.id}
        role="checkbox"
        aria-checked={saved}
        title={collection.name}
        subtitle={t("map.campsites", { count: collection.campsiteIds.length })}
        trailing={<Icon size={24} {...tick} />}
        onPress={() => setSaved(collection, site, !saved)}
      />
    );
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        icon={another.locked ? "lock" : "plus"}
        label={t("favourites.newCollection")}
        onPress={startAnother}
      />
      <Button label={t("ui.done")} onPress={close} />
    </>
  );

  return (
    <ModalSheet
      visible={visible}
      onClose={close}
      title={naming ? t("favourites.newCollection") : t("favourites.saveTo")}
      footer={!naming && footer}
    >
      {naming ? <NameForm onName={saveToNew} /> : <Card rows>{collections.map(rowOf)}</Card>}
    </ModalSheet>
  );
}
