import type { BrandGroup } from "./brand";

export const AMERICAN_INDEPENDENTS: BrandGroup[] = [
  {
    country: "US",
    houses: `
      Anvil Distillery, Apple Country Spirits, Arkadiya Distillery, Beak & Skiff
      Boardroom Spirits, Boyd & Blair, Brandywine Branch, Brooklyn Republic
      Cascade Alchemy, Clayton Distillery, Copper Fiddle, Corgi Spirits, Dark Island
      Daufuskie Island, Death's Door, Delaware Phoenix, Denning's Point, Dikindurt
      Don Ciccio & Figli, Eleven Wells, Falcon Spirits, Flag Hill, Four Fights
      French Distillers & Alchemists, Glenrose Spirits, Grazin Spirits, Greenhook Ginsmiths
      High Wire, John Emerald, Kymar Farm, Las Vegas Distillery, Lovell Brothers
      Murray's Fools, Niagara Craft, Old New Orleans, Orange County Distillery, Osocalis
      Peach Street, Privateer, Ranger Creek, Saint Lawrence, Southern Tier
      Spirits of Old Bennington, Spring 44, Stonecutter Spirits, Stroudwater Distillery
      Sukkah Hill, Triple Eight, Union Grove, Wood's High Mountain Distillery
      Bitter Tom's, Black Star Farms, Dehner Distillery, Grand Teton, Green Door
      Harmony Spirits, Maggie's Farm, Moon Drops, Pine Bluffs, Spirit Hound
    `,
    madeBy: {
      "Newport Craft": "Thomas Tew",
      "Prohibition Distillery": "Bootlegger 21",
      "The Noble Experiment": "Owney's",
    },
    others: `
      Adirondack, American Fruits, Art in the Age, Catskill, Cold River, Colkegan
      Crop, Crystal Palace, DSP CA 162, Devotion, Georgi, Kamchatka, Karkov
      Low Gap, Majorska, Montauk, New Southern Revival, Nikolai, Pickers, Roknar
      Rougaroux, Russell Henry, Skol, Square One, Taos Lightning, Virginia Lightning
      Foggy Mountain, Ice Hole, Knee High, Phantom V, Sip Shine, Travis Hasse
    `,
  },
];
