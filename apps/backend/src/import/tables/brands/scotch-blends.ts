import type { BrandGroup } from "./brand";

export const SCOTCH_BLENDS: BrandGroup[] = [
  {
    country: "GB",
    region: "Scotland",
    kind: { type: "whisky", style: "blended" },
    houses: "Cutty Sark, Whyte & Mackay",
    madeBy: {
      "Burn Stewart": "Black Bottle, Scottish Leader",
      "Chivas Brothers": "100 Pipers, Chivas Regal, Royal Salute",
      "Compass Box": "Great King Street",
      Diageo: "Bell's, Old Parr, Vat 69, White Horse",
      "George Ballantine & Son": "Ballantine's",
      "Ian Macleod Distillers": "Isle of Skye",
      "James Buchanan & Co.": "Buchanan's",
      "John Dewar & Sons": "Dewar's",
      "John Walker & Sons": "Johnnie Walker",
      "Justerini & Brooks": "J&B",
      "Macduff International": "Grand Macnish, Islay Mist, Lauder's",
      "Matthew Gloag & Son": "The Famous Grouse",
      "Whyte & Mackay": "John Barr",
      "William Grant & Sons": "Clan MacGregor, Grant's",
      "Wm. Teacher & Sons": "Teacher's",
    },
  },
  {
    country: "GB",
    region: "Scotland",
    kind: { type: "whisky", style: "blended malt" },
    madeBy: {
      "Douglas Laing": `
        Big Peat, The Epicurean, The Gauldrons, Rock Oyster, Scallywag
        Timorous Beastie
      `,
      "William Grant & Sons": "Monkey Shoulder",
    },
  },
  {
    country: "GB",
    region: "Scotland",
    kind: { type: "whisky", style: "single grain" },
    houses: `
      Cambus, Cameronbridge, Carsebridge, Girvan, Invergordon, North British
      Port Dundas, Strathclyde
    `,
  },
  {
    country: "GB",
    region: "Scotland",
    kind: { type: "whisky" },
    houses: `
      A.D. Rattray, Adelphi, Alexander Murray, Blackadder, Compass Box
      Douglas Laing, Duncan Taylor, Gordon & MacPhail, Hart Brothers
      House of Hazelwood, Hunter Laing, Mossburn, Murray McDavid, Signatory
      Wemyss Malts
    `,
    madeBy: {
      "Creative Whisky Company": "Exclusive Malts",
      "Douglas Laing": "Old Particular",
      "Gordon & MacPhail": "Spirit of Scotland",
      "Hunter Laing": `
        First Editions, Hepburn's Choice, Old Malt Cask, The Sovereign
      `,
      "Ian Macleod Distillers": "Chieftain's",
      Lombard: "Jewels of Scotland",
      "Morrison Scotch Whisky Distillers": "Càrn Mòr",
      "The Vintage Malt Whisky Company": "Cooper's Choice",
    },
    others: "Grangestone, Shieldaig, Usquaebach",
  },
  {
    houses: `
      Berry Bros. & Rudd, Cadenhead's, The Last Drop, Michel Couvreur
      Navazos Palazzi, Samaroli, Sansibar, Single Cask Nation, Svenska Eldvatten
    `,
    madeBy: { "The Scotch Malt Whisky Society": "SMWS" },
  },
  { country: "GB", kind: { type: "whisky" }, others: "Gordon Daniels" },
];
