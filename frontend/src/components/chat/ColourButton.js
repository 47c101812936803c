import { useState } from "react";
import { useTranslation } from "react-i18next";

import RoundButton from "../ui/RoundButton";
import ColourSheet from "./ColourSheet";

export default function ColourButton() {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <RoundButton
        icon="palette"
        variant="plain"
        label={t("chat.colour.title")}
        aria-haspopup="dialog"
        onPress={() => setChoosing(true)}
      />
      <ColourSheet visible={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
