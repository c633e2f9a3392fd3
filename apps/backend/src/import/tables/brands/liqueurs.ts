import type { BrandGroup } from "./brand";

export const LIQUEURS: BrandGroup[] = [
  {
    country: "FR",
    kind: { type: "other", style: "liqueur" },
    houses: `
      Alizé, Bénédictine, Chambord, Chartreuse, Cointreau, Combier, Drillaud
      Gabriel Boudier, Giffard, Joseph Cartron, Marie Brizard, Merlet
      St-Germain, Védrenne
    `,
    madeBy: {
      "Lejay-Lagoute": "Lejay",
      "Maison Ferrand": "Mathilde",
      "Marnier-Lapostolle": "Grand Marnier",
      "Pernod Ricard": "Pernod, Ricard, Suze",
    },
  },
  {
    country: "IT",
    kind: { type: "other", style: "liqueur" },
    houses: `
      Caffo, Campari, Fratelli Vincenzi, Lazzaroni, Lucano, Luxardo, Meletti
      Molinari, Pallini, Ramazzotti, Toschi, Varnelli, Villa Massa
    `,
    madeBy: {
      "Fratelli Branca": "Fernet-Branca",
      "Illva Saronno": "Disaronno, Tia Maria",
      "Lucas Bols": "Galliano",
    },
  },
  {
    kind: { type: "other", style: "liqueur" },
    houses: "De Kuyper",
    madeBy: { "Lucas Bols": "Bols" },
  },
  {
    country: "NL",
    houses: "Wenneker, Zuidam",
    madeBy: { Zuidam: "Millstone" },
  },
  {
    country: "IE",
    kind: { type: "other", style: "liqueur" },
    houses: "Carolans",
    madeBy: { "R. & A. Bailey": "Baileys" },
  },
  {
    country: "DE",
    kind: { type: "other", style: "liqueur" },
    houses: "Berentzen, The Bitter Truth",
    madeBy: { "Mast-Jägermeister": "Jägermeister" },
  },
  {
    country: "AT",
    houses: "Mozart, Prinz, Stroh",
    madeBy: { Purkhart: "Rothman & Winter" },
  },
  {
    country: "MX",
    kind: { type: "other", style: "liqueur" },
    houses: "Ancho Reyes, Kahlúa",
  },
  {
    country: "US",
    kind: { type: "other", style: "liqueur" },
    houses: "RumChata",
    others: "Kinky, Tippy Cow",
  },
  {
    country: "ES",
    kind: { type: "other", style: "liqueur" },
    madeBy: { "Zamora Company": "Licor 43" },
  },
  {
    country: "ZA",
    kind: { type: "other", style: "liqueur" },
    houses: "Amarula",
  },
  { country: "JP", kind: { type: "other", style: "liqueur" }, houses: "Choya" },
  { country: "HR", houses: "Badel, Maraska" },
  {
    country: "CZ",
    houses: "R. Jelínek",
    madeBy: { "Jan Becher": "Becherovka" },
  },
  { country: "HU", houses: "Zwack" },
];
