import { readableAddress } from "@campfern/common/mailAddress";
import { useState } from "react";

import usePreferences from "../../hooks/usePreferences";
import { isNewcomer, signIn, signUp } from "../../services/account/session";
import { requestCode, verifyCode } from "../../services/api/account";
import AddressStep from "./AddressStep";
import CodeStep from "./CodeStep";
import NewcomerStep from "./NewcomerStep";

/** Address, code and, the first time, name and terms. It ends by signing the account in. */
export default function SignInSteps() {
  const { language } = usePreferences();
  const [{ step, email, token }, setProgress] = useState({ step: "address", email: "" });

  const backToAddress = () => setProgress({ step: "address", email });

  async function sendCode(address) {
    await requestCode({ ...address, language });
    setProgress({ step: "code", email: readableAddress(address.email) });
  }

  async function tryCode(attempt) {
    const account = await verifyCode(attempt);
    if (isNewcomer(account.user)) setProgress({ step: "newcomer", email, token: account.token });
    else await signIn(account);
  }

  if (step === "address") return <AddressStep email={email} onSubmit={sendCode} />;
  if (step === "newcomer") {
    return <NewcomerStep onSubmit={(profile) => signUp(token, profile)} onBack={backToAddress} />;
  }
  return (
    <CodeStep
      email={email}
      onSubmit={tryCode}
      onResend={() => requestCode({ email, language })}
      onBack={backToAddress}
    />
  );
}
