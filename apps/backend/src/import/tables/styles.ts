import type { StyleOf } from "@copita/common/styles";
import type { SpiritType } from "@copita/validators/spirit";
import { CITRUS, FLAVOURS, FRUITS } from "./flavours";
import { list } from "./list";

/** A style, and the words that show it. With two lists, a name needs a word from each. */
export type StyleRule<Style = string> = [style: Style, ...needs: string[][]];

/** The first rule that fits is taken. */
export const STYLE_RULES: { [Type in SpiritType]: StyleRule<StyleOf<Type>>[] } =
  {
    whisky: [
      ["flavoured", FLAVOURS],
      ["Tennessee", ["tennessee"]],
      ["corn", ["corn"]],
      ["wheat", ["wheat"]],
      ["blended", ["blended", "blend"]],
    ],
    bourbon: [
      ["flavoured", FLAVOURS],
      ["wheated", ["wheated", "wheat"]],
      ["blended", ["blended"]],
      ["straight", ["straight", "bottled in bond"]],
    ],
    rum: [
      ["spiced", ["spiced", "spice"]],
      ["coconut", ["coconut", "coco"]],
      ["flavoured", FLAVOURS],
      ["agricole", ["agricole"]],
      ["overproof", ["overproof", "151"]],
      [
        "white",
        list(
          "white, silver, light, blanco, blanc, blanca, platinum, plata, cristal",
        ),
      ],
      ["dark", list("dark, black, blackstrap, negra")],
      ["gold", list("gold, golden, amber, oro, dorado")],
      ["aged", list("aged, añejo, extra añejo, xo, solera, reserva, vieux")],
    ],
    gin: [
      ["sloe", ["sloe"]],
      ["Old Tom", ["old tom"]],
      ["navy strength", ["navy strength", "navy"]],
      [
        "aged",
        list("aged, barrel, barreled, cask, oak, oaked, rested, fatlagrad"),
      ],
      ["flavoured", [...FRUITS, "pink"]],
      ["London dry", ["london dry", "london"]],
      ["dry", ["dry", "extra dry"]],
    ],
    cognac: [
      ["XO", ["xo", "xxo", "hors d'age"]],
      ["VSOP", ["vsop"]],
      ["Napoléon", ["napoléon"]],
      ["VS", ["vs"]],
    ],
    tequila: [
      ["flavoured", FLAVOURS],
      ["cristalino", ["cristalino"]],
      ["extra añejo", ["extra añejo"]],
      ["añejo", ["añejo"]],
      ["reposado", ["reposado"]],
      ["blanco", list("blanco, silver, plata, white, platinum, platino")],
      ["joven", ["joven", "gold", "oro"]],
    ],
    mezcal: [
      ["añejo", ["añejo", "extra añejo"]],
      ["reposado", ["reposado"]],
      ["joven", ["joven", "blanco", "silver"]],
    ],
    vodka: [
      ["citrus", CITRUS],
      ["vanilla", ["vanilla", "vanilia", "vanil"]],
      ["flavoured", FLAVOURS],
    ],
    other: [],
  };

export const BRANDY_RULES: StyleRule<StyleOf<"other">>[] = [
  ["apple brandy", ["apple", "pomme"]],
  ["brandy", ["grape"]],
  ["fruit brandy", FRUITS],
];

export const LIQUEUR_RULES: StyleRule<StyleOf<"other">>[] = [
  [
    "cream liqueur",
    list("cream, irish cream, creamy, kreme, eggnog, nog, advocaat, horchata"),
  ],
  ["cream liqueur", list("Amarula, Baileys, Carolans, RumChata, Tippy Cow")],
  ["triple sec", ["triple sec", "Cointreau", "Citrónge"]],
  ["blue curaçao", ["curaçao"], ["blue", "bleu"]],
  ["orange curaçao", ["curaçao", "Grand Marnier"]],
  ["maraschino", ["maraschino"]],
  ["limoncello", ["limoncello", "lemoncello", "limoncino"]],
  ["amaretto", ["amaretto"]],
  ["sambuca", ["sambuca"]],
  ["fernet", ["fernet"]],
  ["amaro", ["amaro", "amer", "rabarbaro"]],
  ["aperitivo", ["aperitivo", "aperitif"]],
  ["bitters", ["bitters"]],
  ["crème de cassis", ["cassis", "blackcurrant"]],
  ["crème de cacao", ["cacao", "cocoa"]],
  ["crème de menthe", ["menthe"]],
  ["crème de violette", ["violette", "violet"]],
  ["coffee liqueur", list("coffee, espresso, café, caffe, cold brew, kaffe")],
  ["elderflower liqueur", ["elderflower", "sureau", "fläder"]],
  ["ginger liqueur", ["ginger"]],
  [
    "nut liqueur",
    list("nut, hazelnut, walnut, almond, pecan, pistachio, nocino, macadamia"),
  ],
  ["whisky liqueur", list("whisky, whiskey, bourbon, scotch, rye")],
  ["cherry liqueur", list("cherry, cherries, cerise")],
  ["apricot liqueur", list("apricot, abricot, apry")],
  ["peach liqueur", list("peach, peaches, peachtree, pêche")],
  ["raspberry liqueur", list("raspberry, framboise, framboises")],
  ["blackberry liqueur", list("blackberry, blackberries, mûre, mûres")],
  ["banana liqueur", list("banana, bananas, banane, bananes")],
  ["melon liqueur", ["melon"]],
  ["passion fruit liqueur", ["passion fruit"]],
  ["fruit liqueur", FRUITS],
  ["anise spirit", list("anise, anisette, anis")],
  [
    "herbal liqueur",
    list("herbal, herb, herbs, bitter, génépy, gentian, kräuter"),
  ],
  ["herbal liqueur", list("Becherovka, Bénédictine, Chartreuse, Jägermeister")],
];
