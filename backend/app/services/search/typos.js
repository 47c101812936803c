import { MIN_LETTERS_FOR_TYPO } from "@campfern/common/match";
import { uniqBy } from "es-toolkit";

import { parameter, preparedText } from "../../db/prepared.js";

// `branches` walks the index like a tree of letters: for each position in the typed term it skips
// from one letter that some term has there to the next. It keeps to the typed letter's block of
// Unicode, so that any alphabet works and none is listed. The work depends on the alphabet's size,
// and hardly on the number of terms.
const readCorrections = preparedText(
  "search_corrections",
  `
  with recursive cuts as (
    select typed, left(typed, at) as kept, substr(typed, at + 1) as rest,
      ascii(right(left(typed, at + 1), 1)) as typed_letter
    from unnest(${parameter(1, "text[]")}) as typed, generate_series(0, length(typed)) as at
  ),
  branches(typed, kept, rest, letter, beyond, is_stored) as (
    select typed, kept, rest, greatest(typed_letter & ~127, ascii('0')) - 1,
      kept || chr(typed_letter | 127) || chr(1114111), false
    from cuts
    union all
    select typed, kept, rest, ascii(substr(term, length(kept) + 1)), beyond, true
    from branches, lateral (
      select term from place_terms where term >= kept || chr(letter + 1) and term < beyond
      order by term limit 1
    ) as next
  ),
  guesses(typed, guess) as (
    select typed, kept || chr(letter) || substr(rest, 2) from branches where is_stored
    union all select typed, kept || chr(letter) || rest from branches where is_stored
    union all select typed, kept || substr(rest, 2) from cuts
    union all select typed, kept || reverse(left(rest, 2)) || substr(rest, 3) from cuts
  )
  select typed, guess
  from guesses, lateral (
    select term from place_terms where term >= guess and term < guess || chr(1114111)
    order by term limit 1
  ) as first
  where not starts_with(guess, typed)
    and (rtrim(term) = guess or length(typed) >= ${MIN_LETTERS_FOR_TYPO.unfinished})`,
);

/**
 * Resolves to a `{ typed, guess }` for each start of a stored term that differs from one of `terms`
 * by a wrong, missing, extra or swapped letter.
 */
export async function findCorrections(ctx, terms) {
  const longEnough = [...new Set(terms)].filter(
    (term) => term.length >= MIN_LETTERS_FOR_TYPO.whole,
  );
  if (longEnough.length === 0) return [];
  return uniqBy(
    await readCorrections(ctx, [longEnough]),
    ({ typed, guess }) => `${typed} ${guess}`,
  );
}
