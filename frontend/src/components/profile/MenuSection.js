import { useTranslation } from "react-i18next";

import useAccount from "../../hooks/useAccount";
import useUnsentRows from "../../hooks/useUnsentRows";
import Card from "../ui/Card";
import Section from "../ui/Section";
import ScreenRow from "./ScreenRow";

/**
 * Each of `rows` is the props of a `ScreenRow`, or names a `Row` component of its own. Its `shownTo`
 * is given `{ user, isPlus, hasUnsent }`. A section with no rows to show is left out.
 */
export default function MenuSection({ title, rows }) {
  const { t } = useTranslation();
  const viewer = { ...useAccount(), hasUnsent: useUnsentRows().length > 0 };
  const shown = rows.flatMap(({ shownTo = () => true, Row = ScreenRow, ...row }, index) =>
    shownTo(viewer) ? <Row key={index} {...row} /> : [],
  );

  if (shown.length === 0) return null;
  const card = <Card rows>{shown}</Card>;
  return title ? <Section title={t(title)}>{card}</Section> : card;
}
