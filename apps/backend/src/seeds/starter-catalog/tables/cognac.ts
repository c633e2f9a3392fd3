// name | style | producer | country | region | ABV | age | popularity | tasting note
export const COGNAC = `
Hennessy VS | VS | Hennessy | FR | Cognac | 40 | | 99 | Toasted almond, fresh grape and lively oak.
Hennessy VSOP Privilège | VSOP | Hennessy | FR | Cognac | 40 | | 88 | Vanilla, clove and candied fruit.
Hennessy XO | XO | Hennessy | FR | Cognac | 40 | | 88 | Dried fig, cocoa and black pepper.
Hennessy Paradis | | Hennessy | FR | Cognac | 40 | | 70 | Dried rose, honey and silky spice.
Rémy Martin VSOP | VSOP | Rémy Martin | FR | Cognac | 40 | | 96 | Ripe apricot, vanilla and liquorice.
Rémy Martin 1738 Accord Royal | | Rémy Martin | FR | Cognac | 40 | | 87 | Butterscotch, plum and toasted bread.
Rémy Martin XO | XO | Rémy Martin | FR | Cognac | 40 | | 85 | Candied orange, fig and hazelnut.
Rémy Martin Louis XIII | | Rémy Martin | FR | Cognac | 40 | | 79 | Myrrh, honey, dried flowers and cigar box.
Courvoisier VS | VS | Courvoisier | FR | Cognac | 40 | | 90 | Young apple, pear and fresh oak.
Courvoisier VSOP | VSOP | Courvoisier | FR | Cognac | 40 | | 84 | Peach, toasted almond and jasmine.
Courvoisier XO | XO | Courvoisier | FR | Cognac | 40 | | 76 | Crème brûlée, candied orange and iris.
Martell VS | VS | Martell | FR | Cognac | 40 | | 86 | Plum, apricot and candied lemon.
Martell Cordon Bleu | XO | Martell | FR | Cognac | 40 | | 81 | Gingerbread, orange blossom and roasted coffee.
Martell XO | XO | Martell | FR | Cognac | 40 | | 74 | Fig, walnut and sandalwood.
D'Ussé VSOP | VSOP | Château de Cognac | FR | Cognac | 40 | | 83 | Bold wood, cinnamon and honey.
D'Ussé XO | XO | Château de Cognac | FR | Cognac | 40 | | 68 | Blackberry, walnut and dark chocolate.
Camus VSOP | VSOP | Camus | FR | Cognac | 40 | | 71 | Citrus, flowers and light vanilla.
Pierre Ferrand 1840 Original Formula | | Maison Ferrand | FR | Cognac | 45 | | 73 | Juicy grape, blossom and honey.
Pierre Ferrand Ambre | | Maison Ferrand | FR | Cognac | 40 | | 71 | Prune, apricot and pastry.
Hine Rare VSOP | VSOP | Hine | FR | Cognac | 40 | | 70 | Jasmine, melon and apricot.
Hine Antique XO | XO | Hine | FR | Cognac | 40 | | 65 | Baked fruit, liquorice and leather.
Delamain Pale & Dry XO | XO | Delamain | FR | Cognac | | | 67 | Delicate flowers, apricot and vanilla.
Frapin 1270 | | Frapin | FR | Cognac | 40 | | 64 | Lime blossom, vanilla and dried fruit.
Meukow VS | VS | Meukow | FR | Cognac | 40 | | 65 | Sweet oak, orange and nutmeg.
`;
