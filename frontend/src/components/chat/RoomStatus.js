import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useCountdown from "../../hooks/useCountdown";
import useOnline from "../../hooks/useOnline";
import useOutboxRows from "../../hooks/useOutboxRows";
import { space } from "../../theme/tokens";
import { unitsAttached } from "../../utils/format";
import Notice from "../ui/Notice";
import Tag from "../ui/Tag";

/** A link that comes back within this time is not worth a word. */
const PATIENCE_SECONDS = 3;

/** Says why messages are not moving, if they are not. */
export default function RoomStatus({ link }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [limited] = useOutboxRows((row) => row.kind === "chatMessage" && row.limited);

  if (!online)
    return (
      <Notice style={styles.notice} tone="warning" icon="link-slash" text={t("chat.offline")} />
    );
  if (limited) return <Countdown key={limited.retryAt} until={limited.retryAt} />;
  return link.state === "live" ? null : <Reconnecting link={link} />;
}

function Reconnecting({ link }) {
  const { t } = useTranslation();
  if (useCountdown(PATIENCE_SECONDS).left > 0) return null;
  const retry = {
    label: t("ui.retry"),
    disabled: link.state === "connecting",
    onPress: link.retry,
  };
  return (
    <Notice
      style={styles.notice}
      tone="warning"
      icon="tower-cell"
      text={t("chat.connecting")}
      action={retry}
    />
  );
}

function Countdown({ until }) {
  const { t } = useTranslation();
  const [seconds] = useState(() => Math.ceil((until - Date.now()) / 1000));
  const { left } = useCountdown(seconds);
  return (
    <View role="timer">
      <Tag
        tone="warning"
        icon="hourglass-half"
        label={unitsAttached(t("chat.countdown", { seconds: left }))}
        style={styles.countdown}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.md, marginBottom: space.xs },
  countdown: { alignSelf: "center", marginBottom: space.xs },
});
