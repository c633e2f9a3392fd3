import { arrangeSpirits } from "@/lib/arrange-spirits";

const SPIRITS = [
  {
    name: "Unknown",
    type: "gin",
    country: null,
    ageYears: null,
    ratingAvg: null,
    ratingCount: 0,
    communityAroma: {},
  },
  {
    name: "Peaty",
    type: "whisky",
    country: "GB",
    ageYears: 16,
    ratingAvg: 3.5,
    ratingCount: 3,
    communityAroma: { peaty: 5 },
  },
  {
    name: "Élevé",
    type: "rum",
    country: "MQ",
    ageYears: 8,
    ratingAvg: 4.5,
    ratingCount: 3,
    communityAroma: { sweet: 5 },
  },
];

const namesAfter = (arrangement) =>
  arrangeSpirits(SPIRITS, arrangement, { peaty: 5 }).map(({ name }) => name);

test.each([
  [{ type: "gin" }, "Unknown"],
  [{ country: "GB" }, "Peaty"],
  [{ minAge: 16 }, "Peaty"],
  [{ maxAge: 9 }, "Élevé"],
  [{ minRating: 4.5 }, "Élevé"],
])("the filter %j leaves only %s", (filters, name) => {
  expect(namesAfter({ filters })).toEqual([name]);
});

test.each([
  ["name", ["Élevé", "Peaty", "Unknown"]],
  ["rating", ["Élevé", "Peaty", "Unknown"]],
  ["match", ["Peaty", "Élevé", "Unknown"]],
])("sorting by %s gives %j", (sort, names) => {
  expect(namesAfter({ sort })).toEqual(names);
});
