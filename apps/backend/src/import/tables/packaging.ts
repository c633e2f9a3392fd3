import { list } from "./list";

/** Says how a bottle is packed or shelved, and is left out of its name. */
export const PACKAGING = list(`
  mini, minis, miniature, miniatures, pet, plastic, glass, flask, traveler, trav, tray, liter
  magnum, round bottle, round btl, square bottle, glass bottle, ceramic bottle, festive bottle, btl
  gift box, giftbox, gift tin, gift carton, gb, boxed, in tin, bag in box, canister, sleeve, wrap
  repack, lto, nas, new label, new pack, new package, old label, upgrade, custom label, ifc
  flavored, flavoured, flav, flvd, flvrd, naturally, imported, inc, llc, eko, ekologisk
`);

/** What lists put in brackets that is no part of a name. */
export const BRACKETED_NOTES = list(`
  irish, ire, ireland, fr, france, eng, england, it, italy, ger, germany, hol, holland, gr, greece
  fin, swe, sweden, pol, poland, rus, ukraine, den, sp, spain, scot, can, canada, mex, mexico, peru
  brazil, pr, vi, win, barb, ber, jam, oregon, colorado, tn, bc, us, usa
  repack, round, square, aluminum, core, barrel, pappy, stagg, five, bsb
`);
