import { putAnswer } from "../../api/campsites";
import { CHANGES_CAMPSITE } from "./proposals";

export default {
  answerFact: {
    ...CHANGES_CAMPSITE,
    title: "answers.yourAnswer",
    icon: "list-check",
    send: putAnswer,
  },
};
