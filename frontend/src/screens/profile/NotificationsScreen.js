import { useTranslation } from "react-i18next";

import Page from "../../components/layout/Page";
import PushNotice from "../../components/notifications/PushNotice";
import Card from "../../components/ui/Card";
import Notice from "../../components/ui/Notice";
import QueryState from "../../components/ui/QueryState";
import Section from "../../components/ui/Section";
import ToggleRow from "../../components/ui/ToggleRow";
import useNotificationPrefs from "../../hooks/useNotificationPrefs";
import { errorText } from "../../utils/errorText";

const TOGGLE_ICONS = { replies: "reply", mentions: "at" };

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const { query, prefs, change, failure, retry } = useNotificationPrefs();

  return (
    <Page title={t("notifications.title")}>
      <QueryState query={query}>
        {() => (
          <>
            <Section title={t("chat.title")}>
              <Card rows>
                {Object.entries(TOGGLE_ICONS).map(([name, icon]) => (
                  <ToggleRow
                    key={name}
                    icon={icon}
                    title={t(`notifications.toggles.${name}`)}
                    subtitle={t(`notifications.hints.${name}`)}
                    value={prefs[name]}
                    onChange={(on) => change({ [name]: on })}
                  />
                ))}
              </Card>
            </Section>
            {failure && (
              <Notice
                tone="danger"
                text={errorText(t, failure)}
                action={{ label: t("ui.retry"), onPress: retry }}
              />
            )}
            <PushNotice />
          </>
        )}
      </QueryState>
    </Page>
  );
}
