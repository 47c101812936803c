import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import { block } from "../services/blocking";
import { setReportSubject } from "../services/reportSubject";
import { errorText } from "../utils/errorText";
import useAccount from "./useAccount";
import useAccountAction from "./useAccountAction";
import useIsModerator from "./useIsModerator";
import useModeratorTools from "./useModeratorTools";

/**
 * What the reader can do about someone else's post, and about the person, as lists of actions for
 * a menu. Both are empty for their own. A guest signs in on the way.
 */
export default function useSafetyActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useDialogs();
  const { user } = useAccount();
  const isModerator = useIsModerator();
  const tools = useModeratorTools();

  const askToBlock = useAccountAction(async (person) => {
    // A guest may turn out to be the author.
    if (person.id === user.id) return;
    const name = person.displayName;
    const agreed = await confirm({
      title: t("report.blockQuestion", { name }),
      text: t("report.blockEffect"),
      confirmLabel: t("report.block"),
      danger: true,
    });
    if (!agreed) return;
    await block(person).then(
      () => toast(t("report.blocked", { name })),
      (error) => toast(errorText(t, error)),
    );
  });

  const report = (targetType, subject) => ({
    label: t(`report.title.${targetType}`),
    icon: "flag",
    onPress() {
      setReportSubject(subject);
      navigation.navigate("Report", { targetType, targetId: subject.targetId });
    },
  });

  const forModerator = (action) => (isModerator ? [{ ...action, variant: "danger" }] : []);

  return {
    /** `type` is review, reply, photo or message. */
    forPost(type, post) {
      if (post.userId === user?.id) return [];
      return [
        report(type, { targetId: post.id, person: post.author, post }),
        ...forModerator(tools.hidePost(type, post)),
      ];
    },

    forPerson(person) {
      if (person.id === user?.id) return [];
      return [
        report("user", { targetId: person.id, person }),
        { label: t("report.block"), icon: "user-slash", onPress: () => askToBlock(person) },
        ...forModerator(tools.suspend(person)),
      ];
    },
  };
}
