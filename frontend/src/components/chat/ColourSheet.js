import { CHAT_COLOURS } from "@campfern/common/chat";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useAccount from "../../hooks/useAccount";
import usePlusPrompt from "../../hooks/usePlusPrompt";
import { updateProfile } from "../../services/account/session";
import { bubbleTone } from "../../theme/bubbleTone";
import { themed, useColors } from "../../theme/themed";
import { radius, space } from "../../theme/tokens";
import { errorText } from "../../utils/errorText";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import ModalSheet from "../ui/ModalSheet";
import Notice from "../ui/Notice";
import Tappable from "../ui/Tappable";
import Text from "../ui/Text";
import Bubble from "./Bubble";

/** Anyone can try the colours on. Keeping one needs Plus. */
export default function ColourSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, isPlus } = useAccount();
  const promptPlus = usePlusPrompt();
  const current = (isPlus && user.chatColour) || null;
  const [colour = current, tryOn] = useState();
  const saving = useMutation({ mutationFn: updateProfile, onSuccess: close });
  const [createdAt] = useState(Date.now);
  const locked = !isPlus && colour !== null;

  function close() {
    tryOn(undefined);
    onClose();
  }

  function keep() {
    if (isPlus && colour !== current) return saving.mutate({ chatColour: colour });
    close();
    if (locked) promptPlus("colours");
  }

  const action = locked
    ? { label: t("chat.colour.unlock"), icon: "lock", variant: "accent" }
    : { label: t("ui.save") };

  return (
    <ModalSheet
      visible={visible}
      onClose={close}
      title={t("chat.colour.title")}
      footer={
        <>
          {saving.isError && <Notice tone="danger" text={errorText(t, saving.error)} />}
          <Button {...action} busy={saving.isPending} onPress={keep} />
        </>
      }
    >
      <View style={styles.sample}>
        <Bubble isOwn message={{ text: t("chat.colour.sample"), colour, createdAt }} />
      </View>
      <View role="radiogroup" aria-label={t("chat.colour.title")} style={styles.swatches}>
        {[null, ...CHAT_COLOURS].map((one) => (
          <Swatch key={one} colour={one} chosen={one === colour} onPress={() => tryOn(one)} />
        ))}
      </View>
    </ModalSheet>
  );
}

function Swatch({ colour, chosen, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useColors()[colour ? bubbleTone(colour).ink : "surfaceSunken"];
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.swatch, chosen && styles.chosen]}
    >
      <View style={[styles.disc, { backgroundColor }]}>
        {chosen && <Icon name="check" color={colour ? "surface" : "text"} />}
      </View>
      <Text variant="small" center>
        {t(`chat.colour.${colour ?? "none"}`)}
      </Text>
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    sample: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.background },
    swatches: { flexDirection: "row", flexWrap: "wrap" },
    swatch: {
      width: "33.3%",
      alignItems: "center",
      gap: space.xxs,
      padding: space.xs,
      borderRadius: radius.sm,
      backgroundColor: colors.surface,
    },
    chosen: { backgroundColor: colors.accentSoft },
    disc: {
      width: 40,
      height: 40,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.pill,
    },
  }),
);
