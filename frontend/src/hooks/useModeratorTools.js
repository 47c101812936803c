import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import {
  deleteOwner,
  deleteSuspension,
  hidePost,
  patchCampsiteStatus,
  postUndo,
  putSuspension,
} from "../services/api/moderation";
import { refreshModerated } from "../services/moderated";
import { errorText } from "../utils/errorText";
import useOnline from "./useOnline";

/**
 * What a moderator can do outside the queues. Each tool gives an action for a menu or a button,
 * which asks first where a slip would matter, and then says how it went.
 */
export default function useModeratorTools() {
  const { t } = useTranslation();
  const { confirm, toast } = useDialogs();
  const online = useOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ call }) => call(),
    onSuccess: (_, { done }) => toast(t(done)),
    onError: (error) => toast(errorText(t, error)),
    onSettled: refreshModerated,
  });

  function tool({ label, icon, question, ...task }) {
    const danger = { confirmLabel: t(label), danger: true };
    async function onPress() {
      if (!question || (await confirm({ ...question, ...danger }))) mutate(task);
    }
    return { label: t(label), icon, onPress, busy: isPending, disabled: !online };
  }

  return {
    hidePost: (type, { id }) =>
      tool({
        label: "moderation.hideContent",
        icon: "eye-slash",
        question: { title: t("moderation.hideQuestion"), text: t("moderation.hideEffect") },
        call: () => hidePost(type, id),
        done: "moderation.actions.content_hidden",
      }),

    suspend: (person) =>
      tool({
        label: "moderation.suspend",
        icon: "ban",
        question: {
          title: t("moderation.suspendQuestion", { name: person.displayName }),
          text: t("moderation.suspendEffect"),
        },
        call: () => putSuspension(person),
        done: "moderation.actions.user_suspended",
      }),

    unsuspend: (person) =>
      tool({
        label: "moderation.unsuspend",
        call: () => deleteSuspension(person),
        done: "moderation.actions.user_unsuspended",
      }),

    hideCampsite: (site) =>
      tool({
        label: "moderation.hideCampsite",
        icon: "eye-slash",
        question: { title: t("moderation.hideQuestion"), text: t("moderation.hideCampsiteEffect") },
        call: () => patchCampsiteStatus(site, "hidden"),
        done: "moderation.actions.campsite_hidden",
      }),

    showCampsite: (site) =>
      tool({
        label: "moderation.showCampsite",
        icon: "eye",
        call: () => patchCampsiteStatus(site, "active"),
        done: "moderation.actions.campsite_shown",
      }),

    removeOwner: (site, owner) =>
      tool({
        label: "moderation.removeOwner",
        question: {
          title: t("moderation.removeOwnerQuestion", { name: owner.displayName }),
          text: t("moderation.ownerEffect"),
        },
        call: () => deleteOwner(site, owner),
        done: "moderation.actions.owner_removed",
      }),

    /** `entry` is of the audit log, or of a campsite's edit log. */
    undo: (entry) =>
      tool({
        label: "moderation.undo",
        icon: "rotate-left",
        question: { title: t("moderation.undoQuestion") },
        call: () => postUndo(entry),
        done: "moderation.undone",
      }),
  };
}
