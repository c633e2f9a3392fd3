import type { StyleOf } from "@copita/common/styles";
import type { SpiritType } from "@copita/validators/spirit";

export type Kind = {
  [Type in SpiritType]: { type: Type; style?: StyleOf<Type> };
}[SpiritType];

type KindWords = [kind: Kind, words: string][];

/** Words that say what is in a bottle, in its name or on its shelf. The most telling come first. */
export const KIND_WORDS: KindWords = [
  [{ type: "gin", style: "sloe" }, "sloe"],
  [
    { type: "other", style: "liqueur" },
    "liqueur, schnapps, cordial, licor, liquore, likör, crème, irish cream",
  ],
  [
    { type: "other", style: "liqueur" },
    "amaretto, amaro, fernet, aperitivo, bitters, limoncello, sambuca",
  ],
  [
    { type: "other", style: "liqueur" },
    "triple sec, curaçao, anisette, punsch, eggnog, nocino",
  ],

  [{ type: "other", style: "absinthe" }, "absinthe, absinth, absint"],
  [{ type: "other", style: "anise spirit" }, "ouzo, arak, raki, pastis, anis"],
  [{ type: "other", style: "aquavit" }, "aquavit, akvavit, akevitt, aquavitt"],
  [{ type: "other", style: "genever" }, "genever, jenever"],
  [{ type: "other", style: "baijiu" }, "baijiu, chiew, jiu, laojiao, moutai"],
  [{ type: "other", style: "shochu" }, "shochu, awamori"],
  [{ type: "other", style: "soju" }, "soju"],
  [{ type: "other", style: "cachaça" }, "cachaça"],
  [{ type: "vodka" }, "vodka"],
  [{ type: "gin" }, "gin, london dry, old tom"],
  [{ type: "rum" }, "rum, rhum, ron, clairin"],
  [{ type: "other", style: "agave spirit" }, "sotol, raicilla, bacanora"],
  [
    { type: "mezcal" },
    "mezcal, espadín, tobalá, tepeztate, cuishe, pechuga, ensamble, cupreata",
  ],
  [{ type: "tequila" }, "tequila"],
  [
    { type: "mezcal" },
    "maguey, arroqueño, madrecuishe, cuixe, tepextate, cenizo, salmiana, jabalí",
  ],
  [{ type: "other", style: "armagnac" }, "armagnac, bas-armagnac"],
  [{ type: "other", style: "calvados" }, "calvados, pays d'auge"],
  [{ type: "other", style: "grappa" }, "grappa"],
  [{ type: "other", style: "pisco" }, "pisco"],
  [{ type: "other", style: "apple brandy" }, "applejack"],
  [
    { type: "other", style: "fruit brandy" },
    "eau de vie, slivovitz, kirsch, kirschwasser, rakija, rakia, palinka",
  ],
  [
    { type: "cognac" },
    "cognac, grande champagne, petite champagne, fine champagne",
  ],
  [{ type: "bourbon" }, "bourbon"],
  [
    { type: "other", style: "moonshine" },
    "moonshine, shine, poitin, white dog",
  ],
  [{ type: "whisky", style: "rye" }, "rye"],
  [{ type: "whisky", style: "single malt" }, "single malt"],
  [{ type: "whisky", style: "blended malt" }, "blended malt, pure malt"],
  [{ type: "whisky", style: "single grain" }, "single grain"],
  [{ type: "whisky", style: "single pot still" }, "single pot still"],
  [{ type: "whisky" }, "whisky, whiskey, scotch"],
  [{ type: "other", style: "brandy" }, "brandy"],
  [{ type: "other", style: "neutral spirit" }, "grain alcohol, neutral grain"],
];

/** Publishers' shelves whose names need more than the words above. The first that fits is taken. */
export const SHELVES: KindWords = [
  [
    { type: "whisky", style: "flavoured" },
    "whiskey liqueur, flavoured whisky, flavored whiskey",
  ],
  [{ type: "other" }, "neutral grain spirits flavored, schnapps and akvavit"],
  [
    { type: "other", style: "liqueur" },
    "liqueurs, cordials, cream, coffee, bitter, fruktlikör, bärlikör, örtlikör",
  ],
  [
    { type: "other", style: "liqueur" },
    "gräddlikör, kryddlikör, chokladlikör, kaffelikör, nötlikör, ägglikör",
  ],
  [
    { type: "whisky", style: "single malt" },
    "scotch malt, maltwhisky, malt scotch whiskey",
  ],
  [
    { type: "whisky", style: "blended" },
    "american blend, scotch blend, blended scotch, blended whisky",
  ],
  [{ type: "whisky", style: "single grain" }, "grainwhisky"],
  [{ type: "whisky", style: "Tennessee" }, "tennessee"],
  [
    { type: "whisky", style: "corn" },
    "straight corn, corn whiskies, cornwhisky",
  ],
  [{ type: "whisky", style: "wheat" }, "wheatwhisky"],
  [{ type: "whisky", style: "rye" }, "straight rye, ryewhisky"],
  [{ type: "bourbon", style: "straight" }, "straight bourbon, bottled in bond"],
  [{ type: "bourbon" }, "bourbon whiskies"],
  [{ type: "whisky" }, "canadian, whiskies, miscellaneous whiske"],
  [
    { type: "vodka", style: "flavoured" },
    "flavored vodka, flavoured vodka, smaksatt vodka",
  ],
  [{ type: "other", style: "aquavit" }, "kryddat brännvin"],
  [{ type: "vodka" }, "vodkas, brännvin"],
  [{ type: "gin", style: "flavoured" }, "flavored gin, flavoured gin"],
  [{ type: "gin", style: "dry" }, "dry gins, dry gin"],
  [{ type: "rum", style: "spiced" }, "spiced rum"],
  [
    { type: "rum", style: "flavoured" },
    "flavored rum, flavoured rum, smaksatt sprit av rom",
  ],
  [{ type: "rum", style: "white" }, "white rum, rum white, ljus rom"],
  [{ type: "rum", style: "gold" }, "gold rum, rum gold, rum amber"],
  [{ type: "rum", style: "aged" }, "aged dark rum, mörk rom"],
  [{ type: "rum", style: "dark" }, "rum dark"],
  [{ type: "rum" }, "rom"],
  [{ type: "other", style: "fruit brandy" }, "fruktsprit, eaux de vie"],
  [{ type: "cognac" }, "fruit brandy cognac"],
  [
    { type: "other", style: "brandy" },
    "brandy cognac, brandies, marc, druvsprit, druvrester, druebrennevin øvrige",
  ],
  [{ type: "other", style: "baijiu" }, "china spirits"],
  [{ type: "other", style: "soju" }, "korea spirits"],
];

/** The last resort, for a bottle whose name, shelf and brand give no kind. */
export const KIND_HINTS: KindWords = [
  [
    { type: "tequila" },
    "blanco, reposado, añejo, extra añejo, cristalino, plata",
  ],
  [{ type: "other", style: "brandy" }, "vs, vsop, marc"],
  [{ type: "other", style: "moonshine" }, "lightning"],
  [{ type: "other", style: "agave spirit" }, "agave"],
  [{ type: "other", style: "liqueur" }, "cream, crema, bitter, nog, aperitif"],
  [{ type: "whisky" }, "bottled in bond, malt, sour mash"],
];
