import { countryName } from "@copita/common/countries";
import { foldedWords, foldText } from "@copita/common/fold";
import { distanceKm, roundPosition } from "@copita/common/position";
import type { Position } from "@copita/validators/position";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { createFuzzySearch } from "@/lib/fuzzy-search";

const CITIES_SHOWN = 30;
const LANDMARK_POPULATION = 300_000;

export interface City {
  name: string;
  /** "France", or "United States, near Boston" where the country has several of that name. */
  whereabouts: string;
  position: Position;
}

interface Town extends Position {
  name: string;
  country: string;
  population: number;
}

type TownRow = [
  lat: number,
  lng: number,
  name: string,
  country: string,
  population: number,
];

/** The largest first. Required in here, so that an app that never picks a city never reads them. */
const allTowns = weakMapMemoize((): Town[] => {
  const rows: TownRow[] = require("worldcities/data/cities.json");
  return rows
    .map(([lat, lng, name, country, population]) => ({
      lat,
      lng,
      name,
      country,
      population,
    }))
    .sort((left, right) => right.population - left.population);
});

/** Looking for typos in 23,000 names would stall typing, so the first letter has to be right. */
const searchAmongInitial = weakMapMemoize((initial: string) =>
  createFuzzySearch(townsByInitial().get(initial) ?? [], ({ name, country }) =>
    [...spellingsOf(name), countryName(country)].join(" "),
  ),
);

const townsByInitial = weakMapMemoize(() => {
  const groups = new Map<string, Town[]>();
  for (const town of allTowns()) {
    for (const initial of new Set(
      foldedWords(town.name).map((word) => word.charAt(0)),
    )) {
      const group = groups.get(initial) ?? [];
      group.push(town);
      groups.set(initial, group);
    }
  }
  return groups;
});

const townsIn = weakMapMemoize((country: string) =>
  allTowns().filter((town) => town.country === country),
);

export function largestCitiesIn(country: string): City[] {
  return townsIn(country).slice(0, CITIES_SHOWN).map(toCity);
}

/** An exact name comes first, then the largest. What follows a comma, such as a state, is left out. */
export function searchCities(text: string): City[] {
  const wanted = foldText(text.replace(/,.*/, ""));
  const found = searchAmongInitial(wanted.charAt(0))(wanted);
  const exact = found.filter(({ name }) => spellingsOf(name).includes(wanted));
  return [...new Set([...exact, ...found])].slice(0, CITIES_SHOWN).map(toCity);
}

/** The list writes "Malmoe", where a member types "Malmö" or "Malmo". */
function spellingsOf(name: string): string[] {
  const folded = foldText(name);
  return [...new Set([folded, folded.replace(/([aou])e/g, "$1")])];
}

function toCity(town: Town): City {
  const country = countryName(town.country);
  const landmark = isEasilyConfused(town) ? landmarkNear(town) : undefined;
  return {
    name: town.name,
    whereabouts: landmark ? `${country}, near ${landmark.name}` : country,
    position: roundPosition(town),
  };
}

function isEasilyConfused(town: Town): boolean {
  if (town.population >= LANDMARK_POPULATION) return false;
  return townsIn(town.country).some(
    (other) => other !== town && other.name === town.name,
  );
}

function landmarkNear(town: Town): Town | undefined {
  return townsIn(town.country)
    .filter(
      ({ name, population }) =>
        population >= LANDMARK_POPULATION && name !== town.name,
    )
    .sort((left, right) => distanceKm(town, left) - distanceKm(town, right))[0];
}
