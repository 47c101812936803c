import { useState } from "react";

import FactSheet from "../../answers/FactSheet";
import QuestionsSection from "../../answers/QuestionsSection";
import FacilitiesSection from "./FacilitiesSection";
import StaySection from "./StaySection";
import SuitabilitySection from "./SuitabilitySection";

/** What is known of a campsite, and questions about the rest. A tap on a fact opens its sheet. */
export default function FactSections({ site }) {
  const [sheet, setSheet] = useState(null);
  const open = (fact) => setSheet({ fact, visible: true });
  const close = () => setSheet({ ...sheet, visible: false });
  return (
    <>
      <SuitabilitySection site={site} onOpen={open} />
      <FacilitiesSection site={site} onOpen={open} />
      <StaySection site={site} onOpen={open} />
      <QuestionsSection site={site} />
      {sheet && <FactSheet site={site} {...sheet} onClose={close} />}
    </>
  );
}
