import { list } from "./list";

export const CITRUS = list(`
  citrus, citron, citroen, lemon, lime, limon, limone, orange, l'orange, oranje, ohranj, mandarin
  mandrin, tangerine, clementine, grapefruit, pamplemousse, yuzu, bergamot, naranja, arancia
`);

export const FRUITS = [
  ...CITRUS,
  ...list(`
    apple, apples, apricot, banana, bananas, berry, berries, blackberry, blackcurrant, blueberry
    cherry, cherries, coconut, cranberry, fig, fruit, grape, guava, huckleberry, kiwi, lychee
    mango, marionberry, melon, passion fruit, peach, peaches, pear, pineapple, plum, pomegranate
    quince, raspberry, rhubarb, strawberry, tamarind, tamarindo, tropical, watermelon, acai
    poire, pomme, framboise, fraise, cerise, pêche, mirabelle, prune, williams, razz, coco
  `),
];

export const FLAVOURS = [
  ...FRUITS,
  ...list(`
    almond, hazelnut, peanut butter, pecan, pistachio, praline, walnut, butterscotch, cake, candy
    caramel, chocolate, cookie, cookies, cream, honey, maple, marshmallow, pie, s'mores, toffee
    vanilla, vanilia, vanil, whipped, coffee, espresso, mocha, cold brew, café, tea, chai, cola
    lemonade, limeade, punch, root beer, eggnog, cinnamon, fire, ginger, gingerbread, mint
    peppermint, pumpkin, basil, cucumber, elderflower, hibiscus, lavender, lemongrass, bacon
    chile, chili, chipotle, habanero, horseradish, jalapeño, pepper, peppar, pickle
  `),
];
