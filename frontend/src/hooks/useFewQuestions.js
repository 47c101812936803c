import { ASKED_FACTS } from "@campfern/common/answers";
import { useState } from "react";

import useAnswers from "./useAnswers";

const AT_A_TIME = 3;

/**
 * `useAnswers` with the few facts that are `asked` now, and those answered `earlier`. From the first
 * tap the questions hold still, so that a slip of the thumb can be seen and put right.
 */
export default function useFewQuestions(site) {
  const { questions, mine, unsent, answer, isAsked } = useAnswers(site);
  const [held, hold] = useState(null);
  const asked = isAsked ? (held ?? questions.slice(0, AT_A_TIME)) : [];
  const isNotAsked = (fact) => !asked.includes(fact);
  const next = questions.filter(isNotAsked).slice(0, AT_A_TIME);

  return {
    isAsked,
    asked,
    earlier: ASKED_FACTS.filter((fact) => fact in mine && isNotAsked(fact)),
    mine,
    unsent,
    askMore: next.length > 0 ? () => hold([...asked, ...next]) : null,
    answer(fact, value) {
      hold(asked);
      answer(fact, value);
    },
  };
}
