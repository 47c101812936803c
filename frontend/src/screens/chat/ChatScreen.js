import { COUNTRIES } from "@campfern/common/countries";
import { useTranslation } from "react-i18next";

import ChatRoom from "../../components/chat/ChatRoom";
import Page from "../../components/layout/Page";
import BlankState from "../../components/ui/BlankState";
import useAccount from "../../hooks/useAccount";
import usePreferences from "../../hooks/usePreferences";
import { setPreferences } from "../../services/preferences";

export default function ChatScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { homeCountry, chatCountry = homeCountry } = usePreferences();
  const country = COUNTRIES.find((code) => code === params.country?.toUpperCase()) ?? chatCountry;

  function changeRoom(chosen) {
    navigation.setParams({ country: chosen, messageId: undefined });
    setPreferences({ chatCountry: chosen });
  }

  if (!user) {
    const signIn = { label: t("signIn.title"), onPress: () => navigation.navigate("SignIn") };
    return (
      <Page title={t("chat.title")}>
        <BlankState
          icon="comments"
          title={t("chat.guest.title")}
          text={t("chat.guest.text")}
          action={signIn}
        />
      </Page>
    );
  }

  return (
    <ChatRoom
      key={`${user.id} ${country}`}
      user={user}
      country={country}
      onChangeRoom={changeRoom}
      soughtId={params.messageId}
      onSought={() => navigation.setParams({ messageId: undefined })}
    />
  );
}
