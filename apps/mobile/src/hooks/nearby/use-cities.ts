import { useMemo } from "react";
import { type City, largestCitiesIn, searchCities } from "@/lib/nearby/cities";
import { selectUser } from "@/store/account/slice";
import { useAppSelector } from "@/store/hooks";
import { selectLastCity } from "@/store/nearby/slice";

/** The cities that match `text`. With none typed, the last one picked and the largest at home. */
export function useCities(text: string): City[] {
  const country = useAppSelector((state) => selectUser(state)?.country);
  const lastCity = useAppSelector(selectLastCity);

  return useMemo(() => {
    if (text !== "") return searchCities(text);

    const largest = country ? largestCitiesIn(country) : [];
    if (!lastCity) return largest;
    return [lastCity, ...largest.filter(({ name }) => name !== lastCity.name)];
  }, [text, country, lastCity]);
}
