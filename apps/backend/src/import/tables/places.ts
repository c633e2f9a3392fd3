/** Names of countries that the runtime's English, Swedish and Norwegian ones do not cover. */
export const COUNTRY_SPELLINGS: Record<string, string> = {
  BS: "Bahamas",
  CN: "Folkrepubliken Kina",
  CO: "Columbia",
  CZ: "Czech Republic",
  DO: "Dominik. rep.",
  GB: "Scotland, Skottland, England, Wales",
  IE: "Republic of Ireland",
  KN: "Saint Kitts & Nevis",
  KR: "Korea - South",
  LC: "Saint Lucia",
  PF: "French Polynesia (Tahiti)",
  RU: "Russia (USSR)",
  SE: "Sweeden",
  TR: "Turkey",
  TT: "Trinidad, Trinidad and Tobago, Trinidad Tobago",
  US: "United States of America",
  VI: "St. Croix",
};

/** Each region as we write it, with its country and the names that lists give it. */
export const REGIONS: [region: string, country: string, listedAs: string][] = [
  ["Islay, Scotland", "GB", "Islay"],
  ["Speyside, Scotland", "GB", "Speyside"],
  [
    "Highlands, Scotland",
    "GB",
    "Highland, North Highland, West Highland, Central Highland",
  ],
  ["Lowlands, Scotland", "GB", "Lowland"],
  ["Islands, Scotland", "GB", "Orkney Island, Arran, Skye, Mull"],
  // Vinmonopolet files a bottler's whiskies under the bottler's own town.
  ["Scotland", "GB", "Scotland, Skottland, Campbeltown"],
  ["England", "GB", "England"],
  ["Kentucky", "US", "Kentucky"],
  ["Tennessee", "US", "Tennessee"],
  ["Cognac", "FR", "Cognac, Cognac Tradisjonell, Cognac Brut"],
  ["Gascony", "FR", "Armagnac"],
  ["Normandy", "FR", "Normandie, Calvados"],
  ["Brittany", "FR", "Bretagne"],
  ["Burgundy", "FR", "Bourgogne"],
  ["Alsace", "FR", "Alsace"],
  ["Jalisco", "MX", "Jalisco"],
  ["Oaxaca", "MX", "Oaxaca"],
  ["Piedmont", "IT", "Piemonte"],
  ["Veneto", "IT", "Veneto, Venetien"],
  ["Tuscany", "IT", "Toscana"],
  ["Andalusia", "ES", "Andalusien"],
  ["Canary Islands", "ES", "Kanarieöarna"],
  ["Skåne", "SE", "Skåne län"],
  ["Gotland", "SE", "Gotlands län"],
  ["Tasmania", "AU", "Tasmanien"],
];

export interface Origin {
  country: string;
  region?: string;
}

/** Where the law says that a type or style is made. */
export const LEGAL_ORIGINS: Partial<Record<string, Origin>> = {
  bourbon: { country: "US" },
  Tennessee: { country: "US", region: "Tennessee" },
  cognac: { country: "FR", region: "Cognac" },
  armagnac: { country: "FR", region: "Gascony" },
  calvados: { country: "FR", region: "Normandy" },
  tequila: { country: "MX" },
  mezcal: { country: "MX" },
  cachaça: { country: "BR" },
};

/** Words in a whisky's name, or on its shelf, that say where it is from. */
export const WHISKY_ORIGINS: [words: string, origin: Origin][] = [
  ["islay", { country: "GB", region: "Islay, Scotland" }],
  ["speyside", { country: "GB", region: "Speyside, Scotland" }],
  ["scotch", { country: "GB", region: "Scotland" }],
  ["irish", { country: "IE" }],
  ["canadian", { country: "CA" }],
  ["japanese", { country: "JP" }],
  ["indian", { country: "IN" }],
  ["kentucky", { country: "US", region: "Kentucky" }],
  ["tennessee", { country: "US", region: "Tennessee" }],
  ["texas", { country: "US", region: "Texas" }],
  ["american, straight, bottled in bond", { country: "US" }],
];
