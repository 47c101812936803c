import { codeAttempt } from "@campfern/common/schemas/account";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useSchemaForm from "../../hooks/useSchemaForm";
import { leftToRight } from "../../utils/format";
import TextField from "../form/TextField";
import ResendButton from "./ResendButton";
import StepPage from "./StepPage";

export default function CodeStep({ email, onSubmit, onResend, onBack }) {
  const { t } = useTranslation();
  const form = useSchemaForm(codeAttempt, { defaultValues: { email, code: "" }, onSubmit });

  function sendWhenComplete(typed) {
    if (codeAttempt.shape.code.safeParse(typed).success) form.submit();
  }

  async function resend() {
    await onResend();
    form.resetField("code");
  }

  return (
    <StepPage
      icon="envelope-open-text"
      title={t("signIn.code.title")}
      text={t("signIn.code.text")}
      detail={leftToRight(email)}
      form={form}
      submitLabel={t("ui.continue")}
      onBack={onBack}
      below={<ResendButton onResend={resend} />}
    >
      <TextField
        form={form}
        name="code"
        label={t("signIn.code.label")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={sendWhenComplete}
        style={styles.digits}
      />
    </StepPage>
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: 26, fontWeight: "700", letterSpacing: 8, textAlign: "center" },
});
