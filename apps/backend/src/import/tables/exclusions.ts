import { list } from "./list";

export const PACK_WORDS = list(`
  pack, packs, pk, pks, pak, dualpack, tripack, multipack, copack, vap, gift, giftset, giftpack, set, kit
  combo, sampler, variety, assorted, asst, assortment, bucket, calendar, advent, bundle, display
  shipper, glasses, gls, tumbler, shaker, mug, mugs, jigger, ornament, party box, party bag
  mixed case, candy cane tube, tasting collection, trial, carrier, dispenser, counter unit, bowl
  presentförpackning, presentask, provlåda, miniatyrer, kalender, gavepakke, gaveeske, med glass
  family of brands, cooler, tubes, trio, flight
  pourer, with flask, with shot, with cup, with tin
  mold, molds, socks, towel, coasters, juicer, coupe, marg mix, traypack, piglets, spout, 50mls
  bag, keg, stocking, wreath, ornaments, candy canes, disp, displ, party yard, window box, shot ski
  flavorites, 12 days, tasting experience, monsters of smoke
  tasting box, presentpack, trippelask, snapsar
`);

export const PRIVATE_BARREL_WORDS = list(`
  buy the barrel, buy the, buy, btb, barrel only, barrel pick, store pick, private barrel
  personal barrel, private pick, barrel program, private selection barrel, private single barrel
  single barrel private, single barrel personal, personal collection, personal selection
  hand selected, handpicked, hand picked, by the barrel, bcls, bcl, bcldb, olcc, hy vee, hyvee
  personal, personalized, bc liquor, barrel buy, barrel purchase, barrel selection program, ingredient
  barrel select program, sazerac barrel, longhorn steakhouse, top golf,  meijer
  single barrel no, single barrel bottled no, bottled barrel no, staff barrel, staff pick
`);

/** Enough to show that a bottle holds a mixed drink, whatever its strength. */
export const MIXED_DRINK_WORDS = list(`
  rtd, rtp, rts, cocktail whiskey, t & m, ready to drink, ready to serve, cans, seltzer, buzzballz, boxtails, jello
  on the rocks, & soda, & tonic, & cola
`);

/** Names of cocktails. A bottle at full strength is a spirit named after one. */
export const COCKTAIL_WORDS = list(`
  cocktail, cocktails, margarita, margaritas, martini, martinis, manhattan, negroni, mojito
  old fashioned, old fashion, cosmopolitan, daiquiri, mai tai, mule, paloma, spritz, sangria
  bloody mary, long island, highball, boulevardier, mudslide, gimlet, julep, sidecar, hurricane
`);

export const OTHER_DRINK_WORDS = list(`
  vermouth, non alcoholic, alcohol free, sanitizer, test item, do not use, delisted, pommeau, pineau
`);

/** Shelves that hold no single bottle of spirit. */
export const COCKTAIL_SHELVES = list(`
  prepared cocktails, cocktails rtd, ready to serve, ready to mix
`);
export const PACK_SHELVES = list("gift packs, sprit av flera typer");

/** How a label registration says that it covers a maker's whole range. */
export const RANGE_WORDS = list(`
  specialties, specialities, specialites, liquers, cordials, liqueurs, brandies, whiskies
  vodkas, rums, gins, flavors, products, cocktails
`);
