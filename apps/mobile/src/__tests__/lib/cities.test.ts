import { largestCitiesIn, searchCities } from "@/lib/nearby/cities";

test.each([
  ["london", "London", "United Kingdom"],
  ["london canada", "London", "Canada"],
  ["Edinbrugh", "Edinburgh", "United Kingdom"],
  ["Łódź", "Lodz", "Poland"],
  ["Köln", "Koeln", "Germany"],
  ["malmo", "Malmoe", "Sweden"],
  ["havre", "Le Havre", "France"],
  ["york", "York", "United Kingdom"],
  ["New York, NY", "New York City", "United States"],
])("'%s' finds %s in %s first", (text, name, whereabouts) => {
  expect(searchCities(text)[0]).toMatchObject({ name, whereabouts });
});

test("namesakes in one country are told apart by a large city nearby", () => {
  expect(searchCities("portland").slice(0, 2)).toMatchObject([
    { whereabouts: "United States" },
    { whereabouts: "United States, near Boston" },
  ]);
});

test.each([",", "🍸", "qqqqqq"])("'%s' finds nothing", (text) => {
  expect(searchCities(text)).toEqual([]);
});

test("a country's list starts with its largest city", () => {
  expect(largestCitiesIn("FR")[0]).toEqual({
    name: "Paris",
    whereabouts: "France",
    position: { lat: 48.85, lng: 2.35 },
  });
});
