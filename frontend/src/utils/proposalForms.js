import { asFields, FACILITIES, SUITABILITY } from "@campfern/common/campsite";
import { campsiteChanges, FACT_RULES, PAIR_RULES } from "@campfern/common/schemas/campsiteChanges";
import { chosenPhotos } from "@campfern/common/schemas/posts";
import { newClaim, newCorrection, note } from "@campfern/common/schemas/proposals";
import * as z from "zod";

import {
  changedFacts,
  factValue,
  isSameValue,
  typedFacts,
  withChanges,
  YES_OR_NO_FACTS,
} from "./editableFacts";

// A form's schema checks its values by the server's own rules, and turns them into what is sent.
// Its first values go the other way, from what the server has refused or from nothing.

const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

const NO_SUGGESTION = { name: "", facilities: [], missingFacilities: [] };

export const suggestionValues = (sent = NO_SUGGESTION) => ({
  position: "lat" in sent ? factValue(sent, "position") : null,
  name: sent.name,
  ...Object.fromEntries(YES_OR_NO_FACTS.map((fact) => [fact, factValue(sent, fact)])),
  note: sent.note ?? "",
});

export const suggestionForm = z
  .object({
    position: PAIR_RULES.position,
    ...pick(FACT_RULES, ["name", ...YES_OR_NO_FACTS]),
    note,
  })
  .transform((values) => ({
    ...values.position,
    ...pick(values, ["name", ...SUITABILITY, "note"]),
    facilities: FACILITIES.filter((name) => values[name] === true),
    missingFacilities: FACILITIES.filter((name) => values[name] === false),
  }));

export function correctionValues(site, sent, format) {
  const corrected = sent?.field ? withChanges(site, asFields(sent.field, sent.proposed)) : site;
  const about = sent ? (sent.field ?? "other") : null;
  return { about, note: sent?.note ?? "", ...typedFacts(corrected, format) };
}

/** Its `about` is a fact, whose proposed value the form holds by its name, "closed" or "other". */
export const correctionForm = (site) =>
  z.looseObject({}).transform(({ about, note, ...facts }, { issues }) => {
    const refuse = (name, message) => issues.push({ code: "custom", path: [name], message });
    const { data, error } = newCorrection.safeParse({
      campsiteId: site.id,
      field: about === "other" ? null : about,
      proposed: about === "closed" || facts[about],
      note,
    });
    for (const { path, message } of error?.issues ?? []) {
      refuse(path[0] === "proposed" ? about : path[0], message);
    }
    if (data?.field && isSameValue(data.proposed, factValue(site, about))) {
      refuse(about, "rules.unchanged");
    }
    return data;
  });

export function claimValues({ role = "owner", evidenceNote = "", photos = [] } = {}) {
  return { role, evidenceNote, photos };
}

export const claimForm = newClaim.pick({ role: true, evidenceNote: true }).extend({
  photos: z.array(chosenPhotos.shape.photos.element).min(1, "rules.evidencePhoto"),
});

/** Only what differs from `before` is checked and sent: an imported value need not fit our rules. */
export function editForm(before) {
  const changedFields = (values) =>
    Object.assign({}, ...changedFacts(before, values).map((fact) => asFields(fact, values[fact])));
  return z.preprocess(changedFields, campsiteChanges);
}
