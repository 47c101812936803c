import { addSites } from "@campfern/backend/testing/campsites";

/** Four made-up campsites: one that states everything, two that state a little, and one nothing. */
export async function addSampleSites(server, patch) {
  const [full, stopover, winter, sparse] = await addSites(server, [
    {
      name: "Larch Meadow",
      ...patch.at(3, 4),
      description:
        "Level pitches under old larches, with a stream along one side. The village is a ten-minute walk away.",
      ratings: [5, 4, 5, 4, 5],
      ...{ tents: true, caravans: true, motorhomes: false },
      ...{ water: true, toilets: true, showers: true, electricity: true, dogs: true },
      ...{ wifi: false, shop: false },
      priceBand: 2,
      charge: "18 EUR",
      seasonStart: "04-01",
      seasonEnd: "10-31",
      openingHours: "Mo-Su 08:00-22:00",
      stars: 3,
      phone: "+44 1632 960 123",
      website: "https://www.example.org/larch-meadow",
    },
    {
      name: "Aire de camping-cars de Saint-Exemple-sur-la-Rivière",
      ...patch.at(-6, 9),
      ratings: [3, 4],
      ...{ tents: false, motorhomes: true, water: true, toilets: true, disposal: true },
      priceBand: 0,
      seasonStart: "01-01",
      seasonEnd: "12-31",
      maxStay: "48 hours",
      maxHeightM: 3.2,
      maxWeightT: 3.5,
    },
    {
      name: "Fir & Fern <North>",
      ...patch.at(12, -2),
      ...{ tents: true, water: true, toilets: true, dogs: false },
      seasonStart: "11-01",
      seasonEnd: "04-30",
      restrictions: ["members", "naturist"],
    },
    { ...patch.at(-1, -1), tents: true },
  ]);
  return { full, stopover, winter, sparse };
}

/** Ticks Compare on each campsite's own screen, and stays on the last. */
export async function chooseToCompare(page, t, sites) {
  for (const { id } of sites) {
    if (!page.url().endsWith(id)) await page.goto(`/campsites/${id}`);
    await page.getByRole("checkbox", { name: t("compare.title"), exact: true }).check();
  }
}

/** Brings a section of Campsite Detail to just below the bar, and gives the page back. */
export async function scrollToSection(page, name) {
  await page.getByRole("heading", { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = "90px";
    heading.scrollIntoView();
  });
  return page;
}
