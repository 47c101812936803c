import * as z from "zod";

import { SUITABILITY } from "../campsite.js";
import { CLAIM_ROLES, MAX_NOTE_LENGTH } from "../community.js";
import {
  campsiteName,
  facilityList,
  FACT_RULES,
  NOT_BOTH_WAYS,
  PAIR_RULES,
  yesOrNo,
} from "./campsiteChanges.js";
import { id, newRecord, position, prose } from "./fields.js";

export const note = prose({ max: MAX_NOTE_LENGTH, error: "rules.note" }).nullish();

export const newSuggestion = newRecord({
  ...position.shape,
  name: campsiteName,
  ...Object.fromEntries(SUITABILITY.map((name) => [name, yesOrNo.default(null)])),
  facilities: facilityList.default([]),
  missingFacilities: facilityList.default([]),
  note,
}).check(NOT_BOTH_WAYS);

/** What `proposed` must be for each `field`. */
const CORRECTION_RULES = { ...FACT_RULES, ...PAIR_RULES, closed: z.literal(true) };

export const newCorrection = newRecord({
  campsiteId: id,
  field: z.enum(Object.keys(CORRECTION_RULES)).nullish(),
  proposed: z.unknown().optional(),
  note,
}).transform(({ proposed, ...correction }, { issues }) => {
  const refuse = (path, message) => issues.push({ code: "custom", path: [path], message });
  if (!correction.field) {
    if (!correction.note) refuse("note", "validation.required");
    return correction;
  }
  const { data, error } = CORRECTION_RULES[correction.field].safeParse(proposed);
  if (error) refuse("proposed", error.issues[0].message);
  return { ...correction, proposed: data };
});

export const newClaim = newRecord({
  campsiteId: id,
  role: z.enum(CLAIM_ROLES),
  evidenceNote: prose({ min: 1, max: MAX_NOTE_LENGTH, error: "rules.evidenceNote" }),
  evidencePhotoId: id,
});
