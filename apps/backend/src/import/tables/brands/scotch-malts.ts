import type { BrandGroup } from "./brand";

export const SCOTCH_MALTS: BrandGroup[] = [
  {
    country: "GB",
    region: "Islay, Scotland",
    kind: { type: "whisky", style: "single malt" },
    houses: `
      Ardbeg, Ardnahoe, Bowmore, Bruichladdich, Bunnahabhain, Caol Ila
      Kilchoman, Lagavulin, Laphroaig, Port Ellen
    `,
    madeBy: {
      Bruichladdich: "Octomore, Port Charlotte",
      "Elixir Distillers": "Elements of Islay, Port Askaig",
      "Hunter Laing": "Scarabus",
      "Ian Macleod Distillers": "Smokehead",
      "The Vintage Malt Whisky Company": "Finlaggan, The Ileach",
    },
  },
  {
    country: "GB",
    region: "Speyside, Scotland",
    kind: { type: "whisky", style: "single malt" },
    houses: `
      Aberlour, Allt-a-Bhainne, Auchroisk, Aultmore, Balmenach, Benriach
      Benrinnes, Benromach, Braeval, Caperdonich, Cardhu, Cragganmore
      Craigellachie, Dailuaine, Dalmunach, Dufftown, Glen Elgin, Glen Grant
      Glen Keith, Glen Moray, Glen Spey, The GlenAllachie, Glenburgie
      Glendullan, The Glenlivet, Glenlossie, The Glenrothes, Glentauchers
      Inchgower, Knockando, Linkwood, Longmorn, The Macallan, Mannochmore
      Miltonduff, Mortlach, Pittyvaich, Roseisle, Speyburn, Strathisla
      Strathmill, Tamdhu, Tamnavulin, Tomintoul, Tormore
    `,
    madeBy: {
      "J. & G. Grant": "Glenfarclas",
      "William Grant & Sons": "The Balvenie, Glenfiddich, Kininvie",
    },
  },
  {
    country: "GB",
    region: "Highlands, Scotland",
    kind: { type: "whisky", style: "single malt" },
    houses: `
      Aberfeldy, Ardmore, Ardnamurchan, Balblair, Ben Nevis, Blair Athol, Brora
      Clynelish, The Dalmore, Dalwhinnie, Deanston, Edradour, Fettercairn
      Glen Garioch, Glen Ord, Glencadam, The GlenDronach, Glenglassaugh
      Glengoyne, Glenmorangie, The Glenturret, Loch Lomond, Macduff, Nc'nean
      Oban, Royal Brackla, Royal Lochnagar, Teaninich, Tomatin, Tullibardine
      Wolfburn
    `,
    madeBy: {
      Edradour: "Ballechin",
      Knockdhu: "anCnoc",
      "Loch Lomond": "Inchmurrin",
      Macduff: "The Deveron",
      Pulteney: "Old Pulteney",
      Tomatin: "Cù Bòcan",
    },
  },
  {
    country: "GB",
    region: "Islands, Scotland",
    kind: { type: "whisky", style: "single malt" },
    houses: `
      Highland Park, Isle of Raasay, Jura, Scapa, Talisker, Tobermory, Torabhaig
    `,
    madeBy: {
      "Isle of Arran Distillers": "Arran, Machrie Moor",
      Tobermory: "Ledaig",
    },
  },
  {
    country: "GB",
    region: "Lowlands, Scotland",
    kind: { type: "whisky", style: "single malt" },
    houses: `
      Auchentoshan, Bladnoch, Glenkinchie, Kingsbarns, Lindores Abbey
      Littlemill, Lochlea, Rosebank
    `,
  },
  {
    country: "GB",
    region: "Campbeltown, Scotland",
    kind: { type: "whisky", style: "single malt" },
    houses: "Glen Scotia, Springbank",
    madeBy: { Glengyle: "Kilkerran", Springbank: "Hazelburn, Longrow" },
  },
  {
    country: "GB",
    region: "Scotland",
    kind: { type: "whisky", style: "single malt" },
    madeBy: { Diageo: "The Singleton", "Morrison Bowmore": "McClelland's" },
    others: "Battlehill, Glen Fohdry",
  },
];
