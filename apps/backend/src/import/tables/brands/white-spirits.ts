import type { BrandGroup } from "./brand";

export const WHITE_SPIRITS: BrandGroup[] = [
  {
    country: "GB",
    kind: { type: "gin" },
    houses: `
      Beefeater, Boodles, Brockmans, Broker's, Edinburgh Gin, Gordon's, Hayman's
      Martin Miller's, Sipsmith, Tanqueray, Warner's, Whitley Neill
    `,
    madeBy: {
      "Black Friars Distillery": "Plymouth",
      "Bombay Spirits": "Bombay",
      Bruichladdich: "The Botanist",
      "G&J Distillers": "Greenall's",
      "Southwestern Distillery": "Tarquin's",
      "William Grant & Sons": "Hendrick's",
    },
  },
  { country: "GB", houses: "Arbikie, Chase, Cotswolds, Pimm's" },
  {
    country: "FR",
    kind: { type: "gin" },
    madeBy: { "Maison Ferrand": "Citadelle", "Maison Villevert": "G'Vine" },
  },
  { country: "IT", kind: { type: "gin" }, houses: "Malfy" },
  {
    country: "DE",
    kind: { type: "gin" },
    madeBy: { "Black Forest Distillers": "Monkey 47" },
  },
  { country: "AU", kind: { type: "gin" }, houses: "Four Pillars" },
  { country: "SE", kind: { type: "gin" }, houses: "Hernö" },
  {
    country: "CA",
    houses: "Crystal Head, Dillon's, Sheringham",
    madeBy: { "Victoria Distillers": "Empress 1908" },
  },
  { kind: { type: "vodka" }, houses: "Pinnacle, Smirnoff, Svedka" },
  { country: "US", kind: { type: "vodka" }, houses: "Skyy" },
  {
    country: "GB",
    kind: { type: "vodka" },
    madeBy: { "Proximo Spirits": "Three Olives" },
  },
  {
    country: "SE",
    kind: { type: "vodka" },
    houses: "Purity",
    madeBy: { "The Absolut Company": "Absolut" },
  },
  { country: "FR", kind: { type: "vodka" }, houses: "Cîroc, Grey Goose" },
  {
    country: "PL",
    kind: { type: "vodka" },
    houses: "Chopin, Luksusowa, Sobieski, Wyborowa",
    madeBy: { "Polmos Białystok": "Żubrówka", "Polmos Żyrardów": "Belvedere" },
  },
  {
    country: "NL",
    kind: { type: "vodka" },
    houses: "Effen",
    madeBy: { "Nolet Distillery": "Ketel One", "Royal Dirkzwager": "Van Gogh" },
  },
  {
    country: "LV",
    kind: { type: "vodka" },
    madeBy: { "Stoli Group": "Stoli" },
  },
  { country: "FI", houses: "Finlandia, Koskenkorva, Kyrö, Teerenpeli" },
  { country: "RU", kind: { type: "vodka" }, houses: "Russian Standard" },
  { country: "UA", kind: { type: "vodka" }, houses: "Khortytsa, Nemiroff" },
  {
    country: "IN",
    kind: { type: "vodka" },
    madeBy: { "Radico Khaitan": "Magic Moments" },
  },
  {
    kind: { type: "other", style: "aquavit" },
    madeBy: { Anora: "Aalborg, Gilde, Linie, Løiten, O.P. Anderson" },
  },
  {
    country: "BR",
    kind: { type: "other", style: "cachaça" },
    houses: "Avuá, Leblon, Novo Fogo, Pitú, Ypióca",
  },
  {
    country: "KR",
    kind: { type: "other", style: "soju" },
    madeBy: {
      HiteJinro: "Jinro",
      "Lotte Chilsung": "Chum Churum, Soonhari",
      Muhak: "Good Day",
    },
  },
  {
    country: "JP",
    kind: { type: "other", style: "shochu" },
    madeBy: { "Sanwa Shurui": "Iichiko" },
  },
  {
    country: "CN",
    kind: { type: "other", style: "baijiu" },
    houses: `
      Kweichow Moutai, Luzhou Laojiao, Shui Jing Fang, Wuliangye, Yanghe
    `,
  },
];
