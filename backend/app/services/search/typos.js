import { MIN_LETTERS_FOR_TYPO } from "@campfern/common/match";

import { parameter, preparedText } from "../../db/prepared.js";

// `branches` walks the index like a tree of letters: for each position in the typed term it skips
// from one letter that some term has there to the next. It keeps to the typed letter's block of
// Unicode, so that any alphabet works and none is listed. The work depends on the alphabet's size,
// and hardly on the number of terms.
const readCorrections = preparedText(
  "search_corrections",
  `
  with recursive branches(typed, kept, rest, letter, last) as (
    select typed, left(typed, at), substr(typed, at + 1),
      greatest(typed_letter & ~127, ascii('0')) - 1, typed_letter | 127
    from unnest(${parameter(1, "text[]")}) as typed,
      generate_series(0, length(typed)) as at,
      ascii(right(left(typed, at + 1), 1)) as typed_letter
    union all
    select typed, kept, rest, next.letter, last
    from branches, lateral (
      select ascii(substr(term, length(kept) + 1)) as letter from place_terms
      where term >= kept || chr(branches.letter + 1) and term < kept || chr(last) || chr(1114111)
      order by term limit 1
    ) as next
  ),
  guesses as (
    select distinct typed, guess
    from branches, unnest(array[
      kept || chr(letter) || substr(rest, 2),
      kept || chr(letter) || rest,
      kept || substr(rest, 2),
      kept || reverse(left(rest, 2)) || substr(rest, 3)
    ]) as guess
    where not starts_with(guess, typed)
  )
  select typed, guess
  from guesses, lateral (
    select term from place_terms where term >= guess and term < guess || chr(1114111)
    order by term limit 1
  ) as first
  where rtrim(term) = guess or length(typed) >= ${MIN_LETTERS_FOR_TYPO.unfinished}`,
);

/**
 * Resolves to a `{ typed, guess }` for each start of a stored term that differs from one of `terms`
 * by a wrong, missing, extra or swapped letter.
 */
export async function findCorrections(ctx, terms) {
  const longEnough = [...new Set(terms)].filter(
    (term) => term.length >= MIN_LETTERS_FOR_TYPO.whole,
  );
  return longEnough.length > 0 ? readCorrections(ctx, [longEnough]) : [];
}
