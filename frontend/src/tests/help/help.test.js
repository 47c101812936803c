import { render, screen } from "@testing-library/react-native";
import fc from "fast-check";

import Article from "../../components/ui/Article";
import i18next from "../../i18n";
import { helpArticles } from "../../utils/helpArticles";
import { searchArticles } from "../../utils/searchArticles";

const articles = helpArticles(i18next.t);
const find = (typed, among = articles) => searchArticles(among, typed).map(({ id }) => id);

test("every button and screen that a long text names has a text of its own", () => {
  const { help, legal } = i18next.getResourceBundle("en");
  const named = [...JSON.stringify([help, legal]).matchAll(/\$t\((.*?)\)/g)].map(([, key]) => key);
  expect(named).not.toEqual([]);
  expect(named.filter((key) => !i18next.exists(key) || i18next.t(key).includes("{{"))).toEqual([]);
});

test("a name stands out also with no space beside it", async () => {
  await render(<Article markdown="まず`「不明」を含める`をオンにします。" />);
  expect(screen.getByText("「不明」を含める")).toHaveStyle({ fontWeight: "600" });
});

test.each([
  ["gpx", "favourites"],
  [" ÓFFLINE ", "offline"],
  ["ofline", "offline"],
  ["transl", "chat"],
  ["caravan height", "routes"],
  ["How do I cancel my subscription?", "plus"],
  ["delete account", "account"],
])("%j first finds the article %s", (typed, id) => {
  expect(find(typed)[0]).toBe(id);
});

test("a word that is there is not also taken for a typo, and shows in its sentence", () => {
  expect(find("grey")).toEqual(["offline"]);
  expect(find("map")).not.toContain("reviews");
  expect(searchArticles(articles, "grey")[0].excerpt).toBe("Other areas are grey.");
  expect(find("xylophone")).toEqual([]);
});

test.each([
  ["オフライン", "ja"],
  ["おふらいん 地図", "ja"],
  ["オフラクン", "ja"],
  ["お気に入り", "ja"],
  ["离线", "zh"],
  ["خريطة", "ar"],
  ["karte", "de"],
])("%j is found with no space before it", (typed, id) => {
  const written = [
    { id: "ja", title: "圏外", body: "地図とお気に入りはオフラインでも使えます。" },
    { id: "zh", title: "没有信号", body: "收藏的营地可以离线使用。" },
    { id: "ar", title: "دون إشارة", body: "تعمل المفضلة والخريطة دون اتصال." },
    { id: "de", title: "Ohne Empfang", body: "Die Offlinekarte bleibt." },
  ];
  expect(find(typed, written)).toEqual([id]);
});

test("whatever is typed finds each article at most once", () => {
  const findsEachOnce = (typed) => new Set(find(typed)).size === find(typed).length;
  fc.assert(fc.property(fc.string({ unit: "binary" }), findsEachOnce), { seed: 6, numRuns: 30 });
});
