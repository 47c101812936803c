import { getTableColumns, sql } from "drizzle-orm";

import { settledAnswers } from "../../models/answers.js";
import { campsites } from "../../models/campsites.js";

/** A campsite's columns with what campers `answered`: every layer that `deriveFacts` reads. */
export const WITH_LAYERS = {
  ...getTableColumns(campsites),
  answered: sql`(
    select ${settledAnswers.answered} from ${settledAnswers}
    where ${settledAnswers.campsiteId} = ${campsites.id}
  )`,
};
