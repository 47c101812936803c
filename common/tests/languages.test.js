import assert from "node:assert/strict";
import { test } from "node:test";

import { closestLanguage, LANGUAGES } from "../src/languages.js";

test("a device's language finds ours", () => {
  assert.equal(LANGUAGES.length, 30);
  const found = { "pt-BR": "pt", "zh-Hant-TW": "zh", no: "nb", nn_NO: "nb", "cy-GB": "en" };
  for (const [tag, language] of Object.entries(found)) {
    assert.equal(closestLanguage([tag]), language);
  }
  assert.equal(closestLanguage(["ca-ES", "es-ES", "en"]), "es");
});
