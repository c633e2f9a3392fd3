import type { BrandGroup } from "./brand";

export const RUM: BrandGroup[] = [
  {
    kind: { type: "rum" },
    houses: `
      Bacardí, Blue Chair Bay, Bumbu, Captain Morgan, Compagnie des Indes
      Holmes Cay, Malibu, Mezan, Papa's Pilar, Pusser's, Rum Nation
    `,
    madeBy: {
      "La Maison & Velier": "Transcontinental Rum Line",
      "Maison Ferrand": "Planteray",
      "Ministry of Rum": "Hamilton",
      "Proximo Spirits": "The Kraken",
      Velier: "Habitation Velier",
      "William Grant & Sons": "Sailor Jerry",
    },
  },
  {
    country: "BB",
    kind: { type: "rum" },
    houses: "Cockspur, Foursquare, Mount Gay",
    madeBy: { Foursquare: "Doorly's, R.L. Seale's, The Real McCoy" },
  },
  {
    country: "JM",
    kind: { type: "rum" },
    houses: `
      Appleton Estate, Hampden Estate, Long Pond, Monymusk, Myers's, Worthy Park
    `,
    madeBy: { "J. Wray & Nephew": "Wray & Nephew", "Worthy Park": "Rum-Bar" },
  },
  {
    country: "DO",
    kind: { type: "rum" },
    houses: "Barceló, Brugal, Matusalem",
    madeBy: { "Oliver & Oliver": "Cubaney, Opthimus, Quorhum" },
    others: "Kirk and Sweeney",
  },
  {
    country: "MQ",
    kind: { type: "rum", style: "agricole" },
    houses: "HSE, La Favorite, Neisson, Rhum J.M, Saint James, Trois Rivières",
    madeBy: { Clément: "Rhum Clément" },
  },
  {
    country: "VE",
    kind: { type: "rum" },
    houses: "Pampero, Santa Teresa",
    madeBy: { "Destilerías Unidas": "Diplomático" },
  },
  {
    country: "GT",
    kind: { type: "rum" },
    houses: "Botran",
    madeBy: { Zacapa: "Ron Zacapa" },
  },
  {
    country: "PR",
    kind: { type: "rum" },
    houses: "Ron del Barrilito",
    madeBy: { "Destilería Serrallés": "Don Q" },
  },
  { country: "VI", kind: { type: "rum" }, houses: "Cruzan" },
  { country: "NI", kind: { type: "rum" }, houses: "Flor de Caña" },
  {
    country: "GY",
    kind: { type: "rum" },
    madeBy: { "Demerara Distillers": "El Dorado" },
  },
  { country: "CU", kind: { type: "rum" }, houses: "Havana Club" },
  { country: "CO", kind: { type: "rum" }, houses: "Dictador" },
  {
    country: "PA",
    kind: { type: "rum" },
    madeBy: { "Varela Hermanos": "Ron Abuelo" },
  },
  {
    country: "CR",
    kind: { type: "rum" },
    madeBy: { "Centenario Internacional": "Ron Centenario" },
  },
  { country: "BM", kind: { type: "rum" }, houses: "Goslings" },
  {
    country: "HT",
    kind: { type: "rum" },
    madeBy: { Barbancourt: "Rhum Barbancourt" },
  },
  {
    country: "LC",
    kind: { type: "rum" },
    madeBy: {
      "St. Lucia Distillers": "Admiral Rodney, Bounty, Chairman's Reserve",
    },
  },
  {
    country: "PH",
    kind: { type: "rum" },
    houses: "Tanduay",
    madeBy: { "Bleeding Heart Rum Company": "Don Papa" },
  },
  {
    country: "IN",
    kind: { type: "rum" },
    madeBy: { "Mohan Meakin": "Old Monk" },
  },
  { country: "TT", houses: "Angostura" },
];
