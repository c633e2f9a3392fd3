import type { BrandGroup } from "./brand";

export const KENTUCKY_AND_TENNESSEE: BrandGroup[] = [
  {
    country: "US",
    region: "Kentucky",
    kind: { type: "bourbon" },
    houses: `
      15 Stars, 2XO, Angel's Envy, Bardstown, Blue Run, Bulleit, Buzzard's Roost
      Castle & Key, Four Roses, Green River, Heaven Hill, Jefferson's
      Kentucky Owl, Luca Mariano, Maker's Mark, New Riff, Old Forester
      Rabbit Hole, RD1, Wild Turkey, Wilderness Trail, Willett, Woodford Reserve
    `,
    madeBy: {
      "Barton 1792": "1792, Thomas S. Moore, Very Old Barton",
      "Buffalo Trace Distillery": `
        Ancient Age, Benchmark, Blanton's, Buffalo Trace, E.H. Taylor
        Eagle Rare, Elmer T. Lee, George T. Stagg, Stagg, Weller
        William Larue Weller
      `,
      Diageo: "Blade and Bow, I.W. Harper",
      "Heaven Hill": `
        Elijah Craig, Evan Williams, Henry McKenna, Larceny, Old Fitzgerald
      `,
      "James B. Beam Distilling Co.": `
        Baker's, Basil Hayden, Booker's, Jim Beam, Knob Creek, Legent, Old Crow
        Old Grand-Dad
      `,
      "Kentucky Peerless": "Peerless",
      "Limestone Branch": "Yellowstone",
      "Lux Row Distillers": `
        Blood Oath, David Nicholson, Daviess County, Ezra Brooks, Old Ezra
        Rebel
      `,
      "Old Rip Van Winkle": `
        Old Rip Van Winkle, Pappy Van Winkle's, Van Winkle
      `,
      "Western Spirits": "Calumet Farm",
      "Wild Turkey": "Russell's Reserve",
    },
  },
  {
    country: "US",
    region: "Kentucky",
    houses: "Casey Jones, James E. Pepper, Michter's, Town Branch",
    madeBy: {
      "Buffalo Trace Distillery": "Thomas H. Handy",
      "Grain & Barrel Spirits": "Chicken Cock",
      "Heaven Hill": `
        Bernheim, Georgia Moon, Parker's Heritage, Pikesville, Rittenhouse
      `,
      "James B. Beam Distilling Co.": `
        Hardin's Creek, Little Book, Old Overholt
      `,
      "James E. Pepper": "Old Pepper",
    },
  },
  {
    country: "US",
    region: "Tennessee",
    kind: { type: "whisky", style: "Tennessee" },
    houses: "Uncle Nearest",
    madeBy: {
      "Cascade Hollow": "George Dickel",
      "Jack Daniel Distillery": "Gentleman Jack, Jack Daniel's",
    },
  },
  {
    country: "US",
    region: "Tennessee",
    houses: `
      Chattanooga, Corsair, Leiper's Fork, Ole Smoky, Peg Leg Porker, Prichard's
      Sugarlands
    `,
    madeBy: {
      "Nelson's Green Brier": `
        Belle Meade, Nelson Brothers, Nelson's Green Brier
      `,
    },
  },
];
