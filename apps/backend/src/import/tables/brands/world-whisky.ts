import type { BrandGroup } from "./brand";

export const WORLD_WHISKY: BrandGroup[] = [
  {
    country: "IE",
    kind: { type: "whisky" },
    houses: `
      Bushmills, Clonakilty, Dingle, Glendalough, J.J. Corry, Kilbeggan, Slane
      Teeling, Waterford, West Cork
    `,
    madeBy: {
      "Boann Distillery": "The Whistler",
      Cooley: "Connemara, The Tyrconnell",
      "Crolly Distillery": "Croithlí",
      "Echlinville Distillery": "Dunville's",
      "Irish Distillers": "Jameson, Method and Madness, Midleton, Powers",
      "Royal Oak Distillery": "The Busker",
      "St. Patrick's Distillery": "St. Patrick's",
      "The Shed Distillery": "Drumshanbo",
      "Walsh Whiskey": "The Irishman, Writers' Tears",
      "William Grant & Sons": "Tullamore D.E.W.",
    },
    others: `
      The Dubliner, Egan's, Knappogue Castle, Proper No. Twelve, The Quiet Man
      Roe & Co, The Sexton
    `,
  },
  {
    country: "IE",
    kind: { type: "whisky", style: "single pot still" },
    madeBy: {
      "Irish Distillers": `
        Blue Spot, Green Spot, Red Spot, Redbreast, Yellow Spot
      `,
    },
  },
  {
    country: "CA",
    kind: { type: "whisky" },
    houses: `
      Black Velvet, Canadian Club, Crown Royal, Forty Creek, Macaloney's
      Shelter Point, Wayne Gretzky
    `,
    madeBy: {
      "Alberta Distillers": "Alberta Premium",
      "Hiram Walker & Sons": "J.P. Wiser's, Lot No. 40, Pike Creek",
      "Phillips Distilling": "Revel Stoke",
      Sazerac: "Canadian Mist, Caribou Crossing, Fireball, Rich & Rare",
      "Still Waters Distillery": "Stalk & Barrel",
      "William Grant & Sons": "Gibson's Finest",
    },
    others: "Bearface, Ensign Red, Pendleton",
  },
  {
    country: "JP",
    kind: { type: "whisky" },
    houses: "Fukano, Kanosuke, Karuizawa, Nikka, Ohishi, Suntory",
    madeBy: {
      "Eigashima Shuzo": "Akashi",
      "Hombo Shuzo": "Iwai, Komagatake, Mars",
      "Matsui Shuzo": "Kurayoshi, Matsui, Tottori",
      "Sakurao Distillery": "Sakurao, Togouchi",
      Suntory: "Hakushu, Hibiki, Yamazaki",
      "Venture Whisky": "Chichibu, Ichiro's Malt",
    },
    others: "Hatozaki, Kaiyo, Kamiki, Kujira, Shinobu, Tenjaku, Yamato",
  },
  {
    country: "IN",
    kind: { type: "whisky", style: "single malt" },
    houses: "Amrut",
    madeBy: {
      "John Distilleries": "Paul John",
      "Piccadily Distilleries": "Indri",
      "Radico Khaitan": "Rampur",
    },
  },
  {
    country: "TW",
    kind: { type: "whisky", style: "single malt" },
    houses: "Kavalan",
  },
  {
    country: "SE",
    kind: { type: "whisky", style: "single malt" },
    houses: "High Coast, Mackmyra, Smögen",
  },
  {
    country: "AU",
    kind: { type: "whisky" },
    houses: "Hellyers Road, Starward, Sullivans Cove",
  },
  {
    country: "GB",
    region: "Wales",
    kind: { type: "whisky", style: "single malt" },
    houses: "Penderyn",
  },
  {
    country: "FR",
    kind: { type: "whisky" },
    houses: "Rozelieures",
    madeBy: { Warenghem: "Armorik" },
  },
];
