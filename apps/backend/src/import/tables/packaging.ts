import { list } from "./list";

/** Says how a bottle is packed or shelved, and is left out of its name. */
export const PACKAGING = list(`
  mini, minis, miniature, minature, miniatures, pet, plastic, flask, traveler, traveller, trav, tray, liter
  magnum, round bottle, round giftbox, round btl, square bottle, glass bottle, ceramic bottle, festive bottle, btl
  gift box, giftbox, gift tin, gift carton, gb, boxed, in tin, bag in box, canister, sleeve, wrap
  repack, lto, nas, nad, f26, new label, new pack, new package, old label, upgrade, custom label, ifc
  flavored, flavoured, flav, flvd, flvrd, naturally, imported, inc, llc, eko, ekologisk
  specialty, speciality, distilled spirits specialty, distilled spirit specialty, dss, fb, usb
  spclty, painted bottle, light wgt, light weight, gold bottle, limited edition bottle, special edition bottle, maltwhisky
  portable, shrink, aluminum, tin, special tin, commemorative bottle, sweater, sweater bottled, gluten free
`);

/** What lists put in brackets that is no part of a name. */
export const BRACKETED_NOTES = list(`
  irish, ire, ireland, fr, france, eng, england, it, italy, ger, germany, hol, holland, gr, greece
  fin, swe, sweden, pol, poland, rus, ukraine, den, sp, spain, scot, can, canada, mex, mexico, peru
  brazil, pr, vi, win, barb, ber, jam, oregon, colorado, tn, bc, us, usa
  round, square, aluminum, core, barrel, pappy, stagg, five, bsb
`);

/** Begins the name of a commemorative wrapping around the usual spirit. */
export const SPECIAL_WRAPPINGS = list(`
  lunar new, lunar ny, chinese new year, lny, cny, year of, yr of, eoy, fifa, world cup, nba, nfl, lebron
  dia de muertos, dia de los muertos, day of the dead, holiday bottle, pride bottle, pride edition
  ugly, big game, football, patriotic, detroit lions, pistons, red wings, party edition, usa 250
  major league soccer, major legal soccer
`);
