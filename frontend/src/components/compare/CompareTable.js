import { useState } from "react";
import { useTranslation } from "react-i18next";

import useFormat from "../../hooks/useFormat";
import { campsiteName } from "../../utils/campsiteName";
import { compareRows } from "../../utils/compareRows";
import BlankState from "../ui/BlankState";
import Card from "../ui/Card";
import Section from "../ui/Section";
import Segments from "../ui/Segments";
import CompareRow from "./CompareRow";

export default function CompareTable({ sites }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [differencesOnly, setDifferencesOnly] = useState(false);
  const groups = compareRows(sites, { t, format, differencesOnly });
  const names = sites.map((site) => campsiteName(t, site));
  const views = [
    { value: false, label: t("compare.everything") },
    { value: true, label: t("compare.differences") },
  ];

  return (
    <>
      <Segments
        label={t("compare.rows")}
        options={views}
        value={differencesOnly}
        onChange={setDifferencesOnly}
      />
      {groups.length === 0 && <BlankState icon="equals" title={t("compare.noDifferences")} />}
      {groups.map(({ name, rows }) => (
        <Section key={name} title={t(`campsite.sections.${name}`)}>
          <Card rows>
            {rows.map((row) => (
              <CompareRow key={row.fact} names={names} {...row} />
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}
