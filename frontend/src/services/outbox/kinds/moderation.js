import { deleteBlock, postReport, putBlock } from "../../api/safety";
import { noteSent } from "../../newBlocks";

const POSTS = [["reviews"], ["photos"], ["campsites"]];

// There is nothing left to do about a post or a person that has gone.
const aWrite = { deletes: true };

const blocking = (kind) => ({
  ...aWrite,
  invalidates: () => [["blocks"], ["chat"], ["inbox"], ...POSTS],
  onSent: (_, payload) => noteSent({ kind, payload }),
});

export default {
  report: {
    ...aWrite,
    title: "report.yours",
    icon: "flag",
    send: postReport,
    // It may be the one that hides the post.
    invalidates: () => POSTS,
  },
  block: { ...blocking("block"), title: "report.block", icon: "user-slash", send: putBlock },
  unblock: { ...blocking("unblock"), title: "report.unblock", icon: "user", send: deleteBlock },
};
