import Question from "@campfern/frontend/src/components/ui/Question";
import { useImperativeHandle, useState } from "react";

const OUTCOMES = [
  { value: "succeed", label: "Pay", variant: "primary" },
  { value: "fail", label: "Decline the card" },
];

/** Stands where a store's payment sheet would. `ref.decide(offer)` resolves to the outcome chosen. */
export default function TestStore({ ref }) {
  const [sale, setSale] = useState(null);
  useImperativeHandle(ref, () => ({
    decide: (offer) => new Promise((settle) => setSale({ ...offer, settle, visible: true })),
  }));

  function answer(outcome) {
    setSale({ ...sale, visible: false });
    sale.settle(outcome);
  }

  if (!sale) return null;
  return (
    <Question
      visible={sale.visible}
      title="Test store"
      text={`Campfern Plus, ${sale.plan}, for ${sale.price}. No one is charged.`}
      options={OUTCOMES}
      onAnswer={answer}
    />
  );
}
