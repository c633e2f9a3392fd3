import { list } from "./list";

/** Phrases that mean one thing, and so count as one word when names are compared. */
export const TERMS = list(`
  Single Malt, Blended Malt, Pure Malt, Single Grain, Single Pot Still, Pot Still, Sour Mash
  Small Batch, Single Barrel, Single Cask, Cask Strength, Barrel Proof, Barrel Strength
  Full Proof, High Proof, Bottled in Bond, High Rye, Limited Edition, Limited Release
  White Dog, New Make, London Dry, Extra Dry, Navy Strength, Old Tom, Extra Añejo
  Grande Champagne, Petite Champagne, Fine Champagne, Bas-Armagnac, Pays d'Auge, Hors d'Age
  Eau de Vie, Triple Sec, Triple Distilled, Irish Cream, Passion Fruit, Peanut Butter
  Root Beer, Cold Brew, Blue Agave, Grain Alcohol, Neutral Grain, New York, Puerto Rican
  Ultra Premium, Super Premium, Special Release, Special Edition, Pedro Ximénez
  Very Special, Extra Old, Kentucky Spirit, Crème Brûlée
`);

/** Words that plain title case gets wrong. */
export const SPELLINGS = list(`
  VS, VSOP, XO, XXO, VO, VSP, VVS, VVSOP, VEP, PX, XOP, XR, XS, OFC, OFTD, IPA, STR, AOC
  USA, UK, NYC, BC, TX, PDX, NW, NFL, NBA, NHL, MLB, PGA, UFC, FIFA, USS, BBQ, DIY, LMDW, BCL
  II, III, IV, VI, VII, VIII, IX, XI, XII, XIII, XIV, XV, XVI, XVII, XVIII, XIX, XX, XXI, XXV, XXX
  St., Dr., Mr., Mrs., Mt., Jr., Co., Vol.
  Añejo, Años, Espadín, Tobalá, Arroqueño, Jabalí, Selección, Edición, Colección, Clásico
  Auténtico, Orgánico, Único, Místico, Tradición, Corazón, Limón, Piña, Caña, Doña, Señor, Jalapeño
  Crème, Café, Château, Cuvée, Frères, Père, Pêche, Mûre, Brûlée, Génépy, Millésime, Supérieure
  Napoléon, Ambré, d'Or, d'Oro, d'Age, L'Orange, L'Or, L'Essence, L'Esprit, Curaçao, Cachaça
  Càirdeas, A'bunadh, Nàdurra, S'mores, O'Clock, PiggyBack, DoubleWood, PortWood
  CCD, HDC, HRD, HSE, RWB, DSP, ESP, GPS, KGB, KWV, MFM, RY3, VSQ, VXOP, CYPB, HLCF, TKS, WP
`);

/** Written small inside a name. */
export const SMALL_WORDS = list(`
  and, at, by, for, from, in, of, on, or, the, to, with, n
  al, alla, au, aux, con, da, das, de, dei, del, della, des, di, du, en, et, y, av, med, och, og
`);

/** Lists drop the apostrophe from these, and they are hardly ever plurals before another word. */
export const POSSESSIVES = list(`
  Angel's, Bartender's, Blender's, Brewer's, Captain's, Chairman's, Collector's, Cooper's, Devil's
  Director's, Farmer's, Father's, Founder's, Gentleman's, Hunter's, Maker's, Master's, Owner's
  President's, Queen's, Sailor's, Smuggler's, Winter's
`);
