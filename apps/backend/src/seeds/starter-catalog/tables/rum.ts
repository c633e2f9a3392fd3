// name | style | producer | country | region | ABV | age | popularity | tasting note
export const RUM = `
Bacardí Superior | white | Bacardí | PR | | 40 | | 99 | Light and clean with almond and vanilla.
Bacardí Gold | gold | Bacardí | PR | | 40 | | 85 | Mild caramel, vanilla and orange zest.
Bacardí Black | dark | Bacardí | PR | | 40 | | 73 | Molasses, liquorice and light smoke.
Bacardí Reserva Ocho | aged | Bacardí | PR | | 40 | 8 | 78 | Prune, apricot and nutmeg.
Don Q Cristal | white | Destilería Serrallés | PR | | 40 | | 76 | Crisp and dry with a touch of citrus.
Don Q Gold | gold | Destilería Serrallés | PR | | 40 | | 68 | Light oak, vanilla and cane.

Appleton Estate 12 Year Old Rare Casks | aged | Appleton Estate | JM | | 43 | 12 | 92 | Orange peel, cocoa and molasses with toasted oak.
Appleton Estate Signature | gold | Appleton Estate | JM | | 40 | | 84 | Apricot, banana and brown sugar.
Appleton Estate 8 Year Old Reserve | aged | Appleton Estate | JM | | 43 | 8 | 77 | Honey, spiced fruit and oak.
Appleton Estate 21 Year Old | aged | Appleton Estate | JM | | 43 | 21 | 70 | Coffee, nuts and dry marmalade.
Wray & Nephew White Overproof | overproof | J. Wray & Nephew | JM | | 63 | | 83 | Fiery overripe banana and pineapple.
Smith & Cross | overproof | Smith & Cross | JM | | 57 | | 77 | Pungent tropical fruit, leather and spice.
Myers's Original Dark | dark | Myers's | JM | | 40 | | 82 | Thick molasses, coffee and burnt sugar.
Hampden Estate 8 Year Old | aged | Hampden Estate | JM | | 46 | 8 | 73 | Intense pineapple, banana and varnish.

Mount Gay Eclipse | gold | Mount Gay | BB | | 40 | | 86 | Banana, apricot and vanilla.
Mount Gay Black Barrel | aged | Mount Gay | BB | | 43 | | 75 | Toasted oak, pepper and caramel.
Mount Gay XO | aged | Mount Gay | BB | | 43 | | 78 | Fig, salted caramel and baking spice.
Doorly's 12 Year Old | aged | Foursquare | BB | | | 12 | 70 | Dry oak, coconut and raisins.
Planteray XO 20th Anniversary | aged | Maison Ferrand | BB | | 40 | | 80 | Sweet coconut, vanilla and chocolate.

Havana Club Añejo 3 Años | white | Havana Club | CU | | 40 | 3 | 90 | Fresh cane, citrus and a little vanilla.
Havana Club Añejo 7 Años | aged | Havana Club | CU | | 40 | 7 | 91 | Cocoa, tobacco and caramelised fruit.
Havana Club Añejo Especial | gold | Havana Club | CU | | | | 76 | Honey, vanilla and cinnamon.
Havana Club Selección de Maestros | aged | Havana Club | CU | | 45 | | 69 | Toasted pecan, coffee and spice.

Diplomático Reserva Exclusiva | aged | Destilerías Unidas | VE | | 40 | | 92 | Sweet toffee, orange peel and chocolate fudge.
Diplomático Mantuano | aged | Destilerías Unidas | VE | | 40 | | 74 | Dried plum, vanilla and wood.
Diplomático Planas | white | Destilerías Unidas | VE | | 47 | | 66 | Creamy coconut and fresh coffee.
Santa Teresa 1796 | aged | Santa Teresa | VE | | 40 | | 78 | Leather, honey and dark chocolate.
Pampero Aniversario | aged | Pampero | VE | | 40 | | 70 | Raisins, tobacco and brown sugar.

Ron Zacapa 23 | aged | Zacapa | GT | | 40 | | 91 | Honeyed raisins, butterscotch and spiced oak.
Ron Zacapa XO | aged | Zacapa | GT | | 40 | | 76 | Dried cherry, chocolate and sweet spice.

El Dorado 12 Year Old | aged | Demerara Distillers | GY | Demerara | 40 | 12 | 83 | Dark sugar, honey and stewed fruit.
El Dorado 15 Year Old | aged | Demerara Distillers | GY | Demerara | 43 | 15 | 79 | Coffee, prune and liquorice.
El Dorado 21 Year Old | aged | Demerara Distillers | GY | Demerara | 43 | 21 | 69 | Treacle, tobacco and old oak.
El Dorado 3 Year Old | white | Demerara Distillers | GY | Demerara | 40 | 3 | 70 | Coconut, icing sugar and citrus.

Flor de Caña 12 Year Old | aged | Flor de Caña | NI | | 40 | 12 | 80 | Dry toasted nuts, baked apple and vanilla.
Flor de Caña 7 Year Old Gran Reserva | aged | Flor de Caña | NI | | 40 | 7 | 76 | Honey, fig and light chocolate.
Flor de Caña 4 Year Old Extra Seco | white | Flor de Caña | NI | | 40 | 4 | 72 | Very dry with almond and orange.
Flor de Caña 18 Year Old | aged | Flor de Caña | NI | | 40 | 18 | 71 | Cocoa, nuts and long oak.

Brugal 1888 | aged | Brugal | DO | | 40 | | 77 | Red fruit, toffee and dry wood.
Brugal Añejo | gold | Brugal | DO | | | | 75 | Light caramel with a dry, woody finish.
Barceló Imperial | aged | Barceló | DO | | | | 75 | Buttery toffee and dried cherry.

Goslings Black Seal | dark | Goslings | BM | | 40 | | 84 | Treacle, butterscotch and herbal spice.

Rhum Clément VSOP | agricole | Clément | MQ | | 40 | | 72 | Grassy cane, coconut and toasted oak.
Rhum J.M Blanc | agricole | Rhum J.M | MQ | | 50 | | 69 | Fresh-cut cane, lime and white pepper.

Rhum Barbancourt 8 Year Old | aged | Barbancourt | HT | | 43 | 8 | 73 | Dry cane, apricot and peppery oak.

Angostura 1919 | aged | Angostura | TT | | 40 | | 73 | Creamy vanilla, toffee and cocoa.

Don Papa | aged | Bleeding Heart Rum Company | PH | Negros | 40 | | 78 | Candied orange and heavy vanilla.

Captain Morgan Original Spiced | spiced | Captain Morgan | | | 35 | | 97 | Vanilla, brown sugar and warm spice.
Captain Morgan Private Stock | spiced | Captain Morgan | | | 40 | | 72 | Rich vanilla, molasses and cinnamon.
The Kraken Black Spiced | spiced | Proximo Spirits | | | 47 | | 88 | Dark caramel, clove and ginger.
Sailor Jerry Spiced | spiced | William Grant & Sons | | | 46 | | 84 | Vanilla and cinnamon with a dry finish.
Malibu Original | coconut | Malibu | | | 21 | | 93 | Sweet, creamy coconut.
Planteray 3 Stars | white | Maison Ferrand | | | 41.2 | | 81 | Ripe banana, cane sugar and lime.
Planteray Original Dark | dark | Maison Ferrand | | | 40 | | 75 | Banana, plum and clove.
Planteray O.F.T.D. | overproof | Maison Ferrand | | | 69 | | 72 | Powerful coffee, molasses and orange.
Bumbu The Original | spiced | Bumbu | | | 35 | | 81 | Banana sweets, caramel and cinnamon.
`;
