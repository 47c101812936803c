import Card from "@campfern/frontend/src/components/ui/Card";
import MenuRow from "@campfern/frontend/src/components/ui/MenuRow";
import Notice from "@campfern/frontend/src/components/ui/Notice";
import Section from "@campfern/frontend/src/components/ui/Section";
import Spinner from "@campfern/frontend/src/components/ui/Spinner";
import { signIn } from "@campfern/frontend/src/services/account/session";
import { api } from "@campfern/frontend/src/services/api/client";
import { errorText } from "@campfern/frontend/src/utils/errorText";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { TEST_ACCOUNTS } from "../logins/testAccounts";

export default function TestLogins() {
  const { t } = useTranslation();
  const login = useMutation({
    mutationFn: async (name) => signIn(await api.post(`/dev/logins/${name}`, {})),
  });

  return (
    <Section title="Test logins">
      {login.isError && <Notice tone="danger" text={errorText(t, login.error)} />}
      <Card rows>
        {Object.entries(TEST_ACCOUNTS).map(([name, { label, displayName, icon }]) => (
          <MenuRow
            key={name}
            icon={icon}
            title={label}
            subtitle={displayName}
            disabled={login.isPending}
            trailing={login.isPending && login.variables === name ? <Spinner /> : undefined}
            onPress={() => login.mutate(name)}
          />
        ))}
      </Card>
    </Section>
  );
}
