import { patchCampsite, postClaim, postCorrection, postSuggestion } from "../../api/proposals";
import { queryClient } from "../../queryClient";

function withNewest(item, { pages: [first, ...older], pageParams }) {
  return { pages: [{ ...first, items: [item, ...first.items] }, ...older], pageParams };
}

/** A sent proposal joins its cached `list` at once, since on one bar the refresh may well fail. */
const listedIn = (list) => ({
  invalidates: () => [["contributions", list]],
  onSent(answer) {
    queryClient.setQueryData(["contributions", list], (data) => data && withNewest(answer, data));
  },
});

/** For a write that the server answers with the campsite's detail. */
export const CHANGES_CAMPSITE = {
  invalidates: () => [["campsites"]],
  onSent: (site) => queryClient.setQueryData(["campsites", "detail", site.id], site),
};

const editedOn =
  (screen) =>
  ({ campsiteId }) => [screen, { campsiteId }];

export default {
  suggestCampsite: {
    ...listedIn("suggestions"),
    title: "suggest.yours",
    icon: "location-dot",
    send: postSuggestion,
    editor: () => ["Suggest"],
  },
  correctCampsite: {
    ...listedIn("corrections"),
    title: "correct.yours",
    icon: "pen",
    send: postCorrection,
    editor: editedOn("ReportInfo"),
  },
  claimCampsite: {
    ...listedIn("claims"),
    title: "claim.yours",
    icon: "key",
    send: postClaim,
    editor: editedOn("Claim"),
  },
  editCampsite: {
    ...CHANGES_CAMPSITE,
    title: "owner.yours",
    icon: "pen-to-square",
    send: patchCampsite,
    editor: editedOn("OwnerEdit"),
  },
};
