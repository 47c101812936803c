import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../../context/DialogContext";
import useGpxExport from "../../hooks/useGpxExport";
import { removeCollection, renameCollection } from "../../services/favourites";
import { errorText } from "../../utils/errorText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import MenuRow from "../ui/MenuRow";
import ModalSheet from "../ui/ModalSheet";
import RoundButton from "../ui/RoundButton";
import NameForm from "./NameForm";

/** The round button that exports, renames or deletes a collection. */
export default function CollectionMenu({ collection, variant, onDeleted }) {
  const { t } = useTranslation();
  const { confirm, toast } = useDialogs();
  const gpx = useGpxExport(collection);
  const [{ visible, renaming }, setSheet] = useState({ visible: false });
  const { name } = collection;
  const close = () => setSheet({ visible: false, renaming });

  function exportGpx() {
    close();
    gpx.start();
  }

  async function rename(newName) {
    if (newName !== name) await renameCollection(collection, newName);
    close();
  }

  async function askToDelete() {
    close();
    const sure = await confirm({
      title: t("favourites.deleteQuestion", { name }),
      text: t("favourites.deleteHint"),
      confirmLabel: t("favourites.delete"),
      danger: true,
    });
    if (sure) removeCollection(collection).then(onDeleted, (error) => toast(errorText(t, error)));
  }

  const choices = (
    <Card rows>
      {collection.campsiteIds.length > 0 && (
        <MenuRow
          icon="file-export"
          title={t("gpx.export")}
          subtitle={gpx.locked ? t("errors.paid_required") : t("gpx.hint")}
          trailing={gpx.locked ? <Icon name="lock" size={14} color="textSoft" /> : undefined}
          onPress={exportGpx}
        />
      )}
      <MenuRow
        icon="pen"
        title={t("favourites.rename")}
        onPress={() => setSheet({ visible: true, renaming: true })}
      />
      <MenuRow icon="trash-can" danger title={t("favourites.delete")} onPress={askToDelete} />
    </Card>
  );

  return (
    <>
      <RoundButton
        icon="ellipsis"
        variant={variant}
        label={t("favourites.options", { name })}
        aria-haspopup="dialog"
        busy={gpx.busy}
        onPress={() => setSheet({ visible: true })}
      />
      <ModalSheet
        visible={visible}
        onClose={close}
        title={renaming ? t("favourites.rename") : name}
      >
        {renaming ? <NameForm collection={collection} onName={rename} /> : choices}
      </ModalSheet>
    </>
  );
}
