import type { BrandGroup } from "./brand";

export const UNITED_STATES: BrandGroup[] = [
  {
    country: "US",
    region: "California",
    houses: `
      Charbay, Cutwater, Germain-Robin, Hangar 1, Hanson of Sonoma, Korbel
      Lost Spirits, Redwood Empire, Savage & Cooke, Spirit Works, St. George
    `,
    madeBy: {
      "E. & J. Gallo": "E&J, New Amsterdam",
      "Hotaling & Co.": "Junipero, Old Potrero",
    },
  },
  {
    country: "US",
    region: "Colorado",
    houses: `
      10th Mountain, Breckenridge, CopperMuse, Golden Moon, Laws Whiskey House
      Leopold Bros., Montanya, Stranahan's, Woody Creek
    `,
  },
  {
    country: "US",
    region: "Iowa",
    houses: `
      Cedar Ridge, Century Farms, Iowa Legendary Rye, Revelton, Templeton
    `,
    madeBy: {
      "Cedar Ridge": "The QuintEssential",
      "Lonely Oak Distillery": "Steeple Ridge",
      "Mississippi River Distilling": "Cody Road, Iowish",
    },
  },
  {
    country: "US",
    region: "Michigan",
    houses: `
      Burl & Sprig, Coppercraft, Detroit City, Eastern Kille, Ethanology
      Grand Traverse, Iron Fish, Journeyman, Long Road, Mammoth, Motor City Gas
      New Holland, St. Julian, Traverse City, Two James, Valentine
    `,
    madeBy: { "New Holland": "Dragon's Milk", Valentine: "Mayor Pingree" },
  },
  {
    country: "US",
    region: "New York",
    houses: `
      Black Button, Black Dirt, Breuckelen, Coppersea, Finger Lakes, Five & 20
      Gristmill, Hillrock, Honeoye Falls, Hudson Valley Distillers, Interboro
      Kings County, Krooked Tusker, Lockhouse, Myer Farm, Neversink
      Old Home Distillers, Stoutridge, Taconic, Tommyrotter, Tuthilltown
      Van Brunt Stillhouse, Widow Jane, Yankee Distillers
    `,
    madeBy: { "Finger Lakes": "McKenzie" },
  },
  {
    country: "US",
    region: "Oregon",
    houses: `
      4 Spirits, Aimsir, Big Bottom, Branch Point, Brixeur, Bull Run
      Cannon Beach, Clear Creek, Eastside, Ewing Young, Freeland, Glacier 45
      Immortal Spirits, Killdeer, Marcotte, New Deal, Oregon Spirit, Ransom
      Rogue, Rolling River, Spiritopia, Stillwagon, Stone Barn, Swallowtail
      Thinking Tree, Vinn, Vivacity, Wanderback, Westward, Wild Roots
    `,
    madeBy: {
      Bendistillery: "Crater Lake",
      "Clear Creek": "McCarthy's",
      Eastside: "Burnside",
    },
  },
  {
    country: "US",
    region: "Texas",
    houses: `
      Balcones, Deep Eddy, Garrison Brothers, Ironroot, Milam & Greene
      Still Austin, Western Son
    `,
    madeBy: { "Fifth Generation": "Tito's" },
  },
  {
    country: "US",
    region: "Washington",
    houses: "3 Howls, Dry Fly, Oola, Westland, Woodinville",
  },
  {
    country: "US",
    houses: `
      13th Colony, Barrell, Berkshire Mountain, Broken Barrel, Browne Family
      Cardinal Spirits, Catoctin Creek, Clyde May's, Copper & Kings, Copper Fox
      Dad's Hat, Dampfwerk, Dancing Goat, Dark Arts, Doc Swinson's
      Driftless Glen, Faccia Brutto, Far North, FEW, Filibuster, Firefly
      Fordham Lee, Frey Ranch, Hard Truth, Heaven's Door, High Bank, High West
      Hotel Tango, J. Rieger & Co., J.F. Haden's, Jackson Morgan, Joseph Magnus
      Koval, Kuleana, Kōloa, Larrikin, Letherbee, Litchfield, Lost Lantern
      Mad River, Middle West, MurLarkey, Noble Cut, Oak & Eden, Old Elk
      Penelope, Rhine Hall, Rock Town, Sagamore, Smooth Ambler, Smugglers' Notch
      Standard Proof, Starlight, Tamworth, Tattersall, Three Chord, Ugly Dog
      Vikre, Virgil Kaine, Virginia Distillery Co., Watershed, Whiskey Del Bac
      WhistlePig, Wigle, Wyoming Whiskey, Yahara Bay
    `,
    madeBy: {
      "A. Smith Bowman": "Bowman Brothers, Isaac Bowman, John J. Bowman",
      "B.R. Distilling": "Blue Note",
      Barrell: "Stellum",
      "Caledonia Spirits": "Barr Hill",
      "Charles Jacquin et Cie": "Jacquin's, Pennsylvania Dutch",
      "Drum Circle Distilling": "Siesta Key",
      "Heaven Hill": "Burnett's, Christian Brothers, DuBouchett",
      "Laird & Company": "Laird's",
      "Louisiana Spirits": "Bayou",
      "McCormick Distilling": "360, Ben Holladay, Holladay, Platte Valley",
      "Middle West": "OYO",
      "Nevada H&C Distilling": "Smoke Wagon",
      "Philadelphia Distilling": "Bluecoat",
      "Phillips Distilling": "Prairie Organic, UV",
      "Piedmont Distillers": "Midnight Moon",
      "Ross & Squibb": "Remus, Rossville Union",
      Sazerac: `
        99, Fleischmann's, Paul Masson, Peychaud's, Southern Comfort, Taaka
      `,
      "Sweet Amber Distilling": "Blackened",
      "Western Spirits": "Bird Dog",
    },
    others: `
      Ballotin, Bib & Tucker, Brother's Bond, Hochstadter's, Horse Soldier
      Jeremiah Weed, Leroux, Llord's, Mr. Stacks, Puncher's Chance, Redemption
      Skrewball, Thatcher's, Tincup, Tipp's, Uncle Val's
    `,
  },
  {
    houses: "Bhakta, Hiram Walker, Tempus Fugit, World Whiskey Society",
    madeBy: {
      Diageo: "Orphan Barrel",
      "Heaven Hill": "Admiral Nelson's, Aristocrat, Whaler's",
      "Hood River Distillers": "HRD, Monarch, Sinfire",
      Luxco: "Arrow, Everclear, Paramount, Pearl",
      "McCormick Distilling": "McCormick",
      "Phillips Distilling": "Phillips",
      Sazerac: `
        Barton, Dr. McGillicuddy's, Goldschläger, Mr. Boston, Parrot Bay
        Yukon Jack
      `,
    },
    others: `
      Keeper's Heart, Kirkland Signature, Member's Mark, Potter's, Seagram's
      Trader Vic's
    `,
  },
];
