import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDialogs } from "../../context/DialogContext";
import useCountdown from "../../hooks/useCountdown";
import { errorText } from "../../utils/errorText";
import { unitsAttached } from "../../utils/format";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Text from "../ui/Text";

// A new code cancels the last, so the last gets time to arrive.
const PAUSE_SECONDS = 30;

export default function ResendButton({ onResend }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { left: seconds, restart } = useCountdown(PAUSE_SECONDS);
  const resending = useMutation({
    mutationFn: onResend,
    onSuccess() {
      restart();
      toast(t("signIn.code.resent"));
    },
  });

  return (
    <View>
      <Text variant="small" color="textSoft" center>
        {t("signIn.code.missing")}
      </Text>
      <Button
        variant="quiet"
        label={
          seconds > 0
            ? unitsAttached(t("signIn.code.resendIn", { seconds }))
            : t("signIn.code.resend")
        }
        disabled={seconds > 0}
        busy={resending.isPending}
        onPress={() => resending.mutate()}
      />
      {resending.isError && <Notice tone="danger" text={errorText(t, resending.error)} />}
    </View>
  );
}
