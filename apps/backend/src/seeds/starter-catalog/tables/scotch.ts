// name | style | producer | country | region | ABV | age | popularity | tasting note
export const SCOTCH = `
Lagavulin 16 Year Old | single malt | Lagavulin | GB | Islay, Scotland | 43 | 16 | 100 | Deep peat smoke and iodine, then dried fruit and a long, salty finish.
Lagavulin 8 Year Old | single malt | Lagavulin | GB | Islay, Scotland | 48 | 8 | 78 | Bright ashy smoke with lemon peel and sweet malt.
Lagavulin Distillers Edition | single malt | Lagavulin | GB | Islay, Scotland | 43 | | 74 | Peat smoke wrapped in raisins and dark sherry sweetness.
Laphroaig 10 Year Old | single malt | Laphroaig | GB | Islay, Scotland | 43 | 10 | 95 | Medicinal smoke, seaweed and salt over a little vanilla.
Laphroaig Quarter Cask | single malt | Laphroaig | GB | Islay, Scotland | 48 | | 80 | Glowing peat embers softened by coconut and sweet oak.
Laphroaig Select | single malt | Laphroaig | GB | Islay, Scotland | 40 | | 70 | Gentler peat with red fruit and vanilla.
Laphroaig Lore | single malt | Laphroaig | GB | Islay, Scotland | 48 | | 68 | Thick smoke, bitter chocolate and sea spray.
Ardbeg 10 Year Old | single malt | Ardbeg | GB | Islay, Scotland | 46 | 10 | 93 | Sooty smoke cut by lemon, lime and black pepper.
Ardbeg Uigeadail | single malt | Ardbeg | GB | Islay, Scotland | 54.2 | | 84 | Tar and bonfire smoke with treacle and fruitcake.
Ardbeg Corryvreckan | single malt | Ardbeg | GB | Islay, Scotland | 57.1 | | 77 | Peppery peat, black coffee and dark berries.
Ardbeg An Oa | single malt | Ardbeg | GB | Islay, Scotland | 46.6 | | 73 | Rounded smoke with toffee, aniseed and dates.
Ardbeg Wee Beastie 5 Year Old | single malt | Ardbeg | GB | Islay, Scotland | 47.4 | 5 | 72 | Young, tarry smoke with cracked pepper and pine.
Bowmore 12 Year Old | single malt | Bowmore | GB | Islay, Scotland | 40 | 12 | 84 | Soft smoke with lemon, honey and sea air.
Bowmore 15 Year Old | single malt | Bowmore | GB | Islay, Scotland | 43 | 15 | 75 | Raisins and dark chocolate under a drift of smoke.
Bowmore 18 Year Old | single malt | Bowmore | GB | Islay, Scotland | 43 | 18 | 71 | Ripe fruit, caramel and mellow smoke.
Caol Ila 12 Year Old | single malt | Caol Ila | GB | Islay, Scotland | 43 | 12 | 82 | Clean, oily smoke with lemon and cut grass.
Bruichladdich The Classic Laddie | single malt | Bruichladdich | GB | Islay, Scotland | 50 | | 81 | Unpeated barley sugar, green apple and a salty edge.
Port Charlotte 10 Year Old | single malt | Bruichladdich | GB | Islay, Scotland | 50 | 10 | 77 | Dry barbecue smoke with custard and citrus.
Bunnahabhain 12 Year Old | single malt | Bunnahabhain | GB | Islay, Scotland | 46.3 | 12 | 80 | Nutty sherry and dried fruit with a light coastal tang.
Bunnahabhain 18 Year Old | single malt | Bunnahabhain | GB | Islay, Scotland | 46.3 | 18 | 68 | Salted toffee, roasted nuts and old leather.
Kilchoman Machir Bay | single malt | Kilchoman | GB | Islay, Scotland | 46 | | 78 | Fresh peat smoke with citrus, vanilla and tropical fruit.
Kilchoman Sanaig | single malt | Kilchoman | GB | Islay, Scotland | 46 | | 70 | Earthy peat with cooked fruit and cocoa.

Glenfiddich 12 Year Old | single malt | William Grant & Sons | GB | Speyside, Scotland | 40 | 12 | 97 | Fresh pear and cream with light oak.
Glenfiddich 15 Year Old Solera | single malt | William Grant & Sons | GB | Speyside, Scotland | 40 | 15 | 83 | Honey, raisins and warm baking spice.
Glenfiddich 18 Year Old | single malt | William Grant & Sons | GB | Speyside, Scotland | 40 | 18 | 80 | Baked apple, cinnamon and firm oak.
Glenfiddich 14 Year Old Bourbon Barrel Reserve | single malt | William Grant & Sons | GB | Speyside, Scotland | 43 | 14 | 73 | Brown sugar and toasted oak over orchard fruit.
Glenfiddich 21 Year Old Gran Reserva | single malt | William Grant & Sons | GB | Speyside, Scotland | 40 | 21 | 72 | Toffee, fig and banana from a rum cask finish.
The Glenlivet 12 Year Old | single malt | The Glenlivet | GB | Speyside, Scotland | 40 | 12 | 96 | Pineapple, blossom and vanilla with a smooth, nutty close.
The Glenlivet Founder's Reserve | single malt | The Glenlivet | GB | Speyside, Scotland | 40 | | 78 | Sweet orange, pear and toffee apple.
The Glenlivet 15 Year Old French Oak Reserve | single malt | The Glenlivet | GB | Speyside, Scotland | 40 | 15 | 76 | Buttery almond and fruit with gentle spice.
The Glenlivet 18 Year Old | single malt | The Glenlivet | GB | Speyside, Scotland | 40 | 18 | 77 | Ripe orange, toffee and spiced raisins.
The Glenlivet Caribbean Reserve | single malt | The Glenlivet | GB | Speyside, Scotland | 40 | | 68 | Banana and caramel over soft orchard fruit.
The Macallan 12 Year Old Sherry Oak | single malt | The Macallan | GB | Speyside, Scotland | 43 | 12 | 97 | Dried fruit, ginger and polished sherry oak.
The Macallan 12 Year Old Double Cask | single malt | The Macallan | GB | Speyside, Scotland | 43 | 12 | 92 | Butterscotch, candied orange and mild spice.
The Macallan 15 Year Old Double Cask | single malt | The Macallan | GB | Speyside, Scotland | 43 | 15 | 79 | Sultanas, baked apple and milk chocolate.
The Macallan 18 Year Old Sherry Oak | single malt | The Macallan | GB | Speyside, Scotland | 43 | 18 | 85 | Rich dates, clove and orange with long, mature oak.
The Macallan 18 Year Old Double Cask | single malt | The Macallan | GB | Speyside, Scotland | 43 | 18 | 76 | Toffee, raisins and nutmeg with a citrus lift.
The Macallan Rare Cask | single malt | The Macallan | GB | Speyside, Scotland | 43 | | 72 | Plump raisins, vanilla and chocolate.
The Balvenie DoubleWood 12 Year Old | single malt | William Grant & Sons | GB | Speyside, Scotland | 43 | 12 | 92 | Honey and vanilla layered with nutty sherry and cinnamon.
The Balvenie Caribbean Cask 14 Year Old | single malt | William Grant & Sons | GB | Speyside, Scotland | 43 | 14 | 83 | Creamy toffee and tropical fruit.
The Balvenie PortWood 21 Year Old | single malt | William Grant & Sons | GB | Speyside, Scotland | 43 | 21 | 71 | Silky red fruit, honey and hazelnut.
Aberlour 12 Year Old | single malt | Aberlour | GB | Speyside, Scotland | 40 | 12 | 80 | Red apple, chocolate and soft sherry spice.
Aberlour 16 Year Old | single malt | Aberlour | GB | Speyside, Scotland | 40 | 16 | 70 | Plums, honey and sweet oak.
Aberlour A'bunadh | single malt | Aberlour | GB | Speyside, Scotland | | | 78 | Cask-strength sherry with cherry, ginger and dark chocolate.
Glenfarclas 12 Year Old | single malt | J. & G. Grant | GB | Speyside, Scotland | 43 | 12 | 76 | Fresh sherried fruit with malt and light spice.
Glenfarclas 15 Year Old | single malt | J. & G. Grant | GB | Speyside, Scotland | 46 | 15 | 74 | Fruitcake, butterscotch and walnuts.
Glenfarclas 25 Year Old | single malt | J. & G. Grant | GB | Speyside, Scotland | 43 | 25 | 68 | Marmalade, coffee and dry old sherry.
Glenfarclas 105 | single malt | J. & G. Grant | GB | Speyside, Scotland | 60 | | 73 | Powerful dried fruit, toffee and pepper.
Cragganmore 12 Year Old | single malt | Cragganmore | GB | Speyside, Scotland | 40 | 12 | 72 | Floral malt with honey and a wisp of wood smoke.
Cardhu 12 Year Old | single malt | Cardhu | GB | Speyside, Scotland | 40 | 12 | 76 | Soft pear, heather and honey.
Craigellachie 13 Year Old | single malt | Craigellachie | GB | Speyside, Scotland | 46 | 13 | 71 | Weighty, savoury malt with grilled pineapple.
Benriach The Original Ten | single malt | Benriach | GB | Speyside, Scotland | 43 | 10 | 69 | Orchard fruit, honeyed malt and pastry.
Benromach 10 Year Old | single malt | Benromach | GB | Speyside, Scotland | 43 | 10 | 70 | Sherry and malt biscuit with light smoke.
The GlenAllachie 12 Year Old | single malt | The GlenAllachie | GB | Speyside, Scotland | 46 | 12 | 73 | Mocha, raisins and heather honey.
Glen Grant 12 Year Old | single malt | Glen Grant | GB | Speyside, Scotland | 43 | 12 | 70 | Apple pie, almond and vanilla.
Mortlach 12 Year Old | single malt | Mortlach | GB | Speyside, Scotland | 43.4 | 12 | 68 | Meaty malt with cherry jam and toasted wood.
Tamdhu 12 Year Old | single malt | Tamdhu | GB | Speyside, Scotland | 43 | 12 | 68 | Cinnamon bun, orange and sherry oak.

Glenmorangie The Original 10 Year Old | single malt | Glenmorangie | GB | Highlands, Scotland | 43 | 10 | 93 | Peach, mandarin and creamy vanilla.
Glenmorangie Lasanta 12 Year Old | single malt | Glenmorangie | GB | Highlands, Scotland | 43 | 12 | 76 | Sultanas, honeycomb and hazelnut.
Glenmorangie Quinta Ruban 14 Year Old | single malt | Glenmorangie | GB | Highlands, Scotland | 46 | 14 | 77 | Mint chocolate and berries from port casks.
Glenmorangie 18 Year Old | single malt | Glenmorangie | GB | Highlands, Scotland | 43 | 18 | 71 | Honeyed apricot, fig and flowers.
Glenmorangie Signet | single malt | Glenmorangie | GB | Highlands, Scotland | 46 | | 72 | Espresso, dark chocolate and orange peel.
Oban 14 Year Old | single malt | Oban | GB | Highlands, Scotland | 43 | 14 | 89 | Orange, honey and sea salt with a trace of smoke.
Oban Little Bay | single malt | Oban | GB | Highlands, Scotland | 43 | | 69 | Spiced apple, citrus and a pinch of salt.
The Dalmore 12 Year Old | single malt | The Dalmore | GB | Highlands, Scotland | 40 | 12 | 86 | Marmalade, chocolate and sherry spice.
The Dalmore 15 Year Old | single malt | The Dalmore | GB | Highlands, Scotland | 40 | 15 | 76 | Mandarin, ginger and dried fruit.
The Dalmore Cigar Malt Reserve | single malt | The Dalmore | GB | Highlands, Scotland | 44 | | 70 | Toffee, cinnamon and orange zest.
The Dalmore King Alexander III | single malt | The Dalmore | GB | Highlands, Scotland | 40 | | 70 | Red berries, almond and crème caramel.
Dalwhinnie 15 Year Old | single malt | Dalwhinnie | GB | Highlands, Scotland | 43 | 15 | 81 | Heather honey and vanilla with faint smoke.
The GlenDronach 12 Year Old | single malt | The GlenDronach | GB | Highlands, Scotland | 43 | 12 | 82 | Creamy sherry, raisins and ginger.
The GlenDronach Revival 15 Year Old | single malt | The GlenDronach | GB | Highlands, Scotland | 46 | 15 | 76 | Dark cherry, walnut and chocolate.
The GlenDronach Allardice 18 Year Old | single malt | The GlenDronach | GB | Highlands, Scotland | 46 | 18 | 72 | Stewed fruit, allspice and deep oloroso.
Clynelish 14 Year Old | single malt | Clynelish | GB | Highlands, Scotland | 46 | 14 | 77 | Waxy citrus and honey with a coastal edge.
Old Pulteney 12 Year Old | single malt | Pulteney | GB | Highlands, Scotland | 40 | 12 | 76 | Honey and apple with a briny finish.
Aberfeldy 12 Year Old | single malt | Aberfeldy | GB | Highlands, Scotland | 40 | 12 | 75 | Runny honey, pineapple and toast.
Glengoyne 12 Year Old | single malt | Glengoyne | GB | Highlands, Scotland | 43 | 12 | 70 | Toffee apple, coconut and lemon zest.
Deanston 12 Year Old | single malt | Deanston | GB | Highlands, Scotland | 46.3 | 12 | 68 | Malt biscuit, honey and ginger.
Tomatin 12 Year Old | single malt | Tomatin | GB | Highlands, Scotland | 43 | 12 | 68 | Pear and sweet malt with a touch of sherry.

Talisker 10 Year Old | single malt | Talisker | GB | Islands, Scotland | 45.8 | 10 | 92 | Maritime smoke and dried fruit with a burst of black pepper.
Talisker Storm | single malt | Talisker | GB | Islands, Scotland | 45.8 | | 74 | Brine, smoke and hot spice over honey.
Talisker 18 Year Old | single malt | Talisker | GB | Islands, Scotland | 45.8 | 18 | 72 | Mellow smoke, plums and peppery toffee.
Highland Park 12 Year Old | single malt | Highland Park | GB | Islands, Scotland | 43 | 12 | 90 | Heather honey and orange with soft, fragrant peat.
Highland Park 18 Year Old | single malt | Highland Park | GB | Islands, Scotland | 43 | 18 | 79 | Cherry, chocolate and honeycomb with floral smoke.
Jura 10 Year Old | single malt | Jura | GB | Islands, Scotland | 40 | 10 | 75 | Nectarine, ginger and a hint of smoke.
Arran 10 Year Old | single malt | Isle of Arran Distillers | GB | Islands, Scotland | 46 | 10 | 75 | Bright citrus, apple and honeyed barley.
Ledaig 10 Year Old | single malt | Tobermory | GB | Islands, Scotland | 46.3 | 10 | 70 | Earthy, briny peat with pepper and liquorice.

Springbank 10 Year Old | single malt | Springbank | GB | Campbeltown, Scotland | 46 | 10 | 85 | Oily malt, pear and salt with earthy peat.
Springbank 15 Year Old | single malt | Springbank | GB | Campbeltown, Scotland | 46 | 15 | 76 | Figs, leather and tobacco with light smoke.
Kilkerran 12 Year Old | single malt | Glengyle | GB | Campbeltown, Scotland | 46 | 12 | 70 | Lemon, butterscotch and mineral smoke.
Glen Scotia 15 Year Old | single malt | Glen Scotia | GB | Campbeltown, Scotland | 46 | 15 | 68 | Apricot, ginger biscuit and sea air.

Auchentoshan Three Wood | single malt | Auchentoshan | GB | Lowlands, Scotland | 43 | | 75 | Blackcurrant, brown sugar and hazelnut.
Auchentoshan American Oak | single malt | Auchentoshan | GB | Lowlands, Scotland | 40 | | 72 | Light vanilla, coconut and citrus.
Glenkinchie 12 Year Old | single malt | Glenkinchie | GB | Lowlands, Scotland | 43 | 12 | 71 | Cut flowers, grass and lemon cream.

Johnnie Walker Black Label | blended | John Walker & Sons | GB | Scotland | 40 | 12 | 99 | Dark fruit and vanilla with an even thread of smoke.
Johnnie Walker Red Label | blended | John Walker & Sons | GB | Scotland | 40 | | 94 | Lively pepper and cinnamon with a smoky finish.
Johnnie Walker Blue Label | blended | John Walker & Sons | GB | Scotland | 40 | | 92 | Velvety honey, hazelnut and rose with soft smoke.
Johnnie Walker Green Label | blended malt | John Walker & Sons | GB | Scotland | 43 | 15 | 82 | Cut grass, fresh fruit and sandalwood smoke.
Johnnie Walker Double Black | blended | John Walker & Sons | GB | Scotland | 40 | | 80 | Charred oak and peat over raisins.
Johnnie Walker Gold Label Reserve | blended | John Walker & Sons | GB | Scotland | 40 | | 79 | Creamy honey and gentle fruit.
Johnnie Walker 18 Year Old | blended | John Walker & Sons | GB | Scotland | 40 | 18 | 73 | Caramel, almond and tangerine.
Chivas Regal 12 Year Old | blended | Chivas Brothers | GB | Scotland | 40 | 12 | 94 | Honey, ripe apple and hazelnut.
Chivas Regal 18 Year Old | blended | Chivas Brothers | GB | Scotland | 40 | 18 | 79 | Dried fruit, toffee and dark chocolate.
Royal Salute 21 Year Old | blended | Chivas Brothers | GB | Scotland | 40 | 21 | 71 | Pear, marmalade and a trace of smoke.
Dewar's White Label | blended | John Dewar & Sons | GB | Scotland | 40 | | 87 | Light heather, honey and pear.
Dewar's 12 Year Old | blended | John Dewar & Sons | GB | Scotland | 40 | 12 | 76 | Butterscotch, citrus and sultanas.
Ballantine's Finest | blended | George Ballantine & Son | GB | Scotland | 40 | | 88 | Milk chocolate, red apple and vanilla.
The Famous Grouse | blended | Matthew Gloag & Son | GB | Scotland | 40 | | 87 | Shortbread, dried fruit and mild spice.
Monkey Shoulder | blended malt | William Grant & Sons | GB | Scotland | 43 | | 90 | Creamy malt, vanilla and orange zest.
Grant's Triple Wood | blended | William Grant & Sons | GB | Scotland | 40 | | 78 | Vanilla, pear and brown sugar.
J&B Rare | blended | Justerini & Brooks | GB | Scotland | 40 | | 80 | Light and grassy with apple and toffee.
Cutty Sark | blended | Cutty Sark | GB | Scotland | 40 | | 76 | Pale and crisp with citrus and vanilla.
Buchanan's DeLuxe 12 Year Old | blended | James Buchanan & Co. | GB | Scotland | 40 | 12 | 80 | Orange and chocolate with light smoke.
Teacher's Highland Cream | blended | Wm. Teacher & Sons | GB | Scotland | 40 | | 70 | Full malt and apple with clear peat.
Compass Box The Peat Monster | blended malt | Compass Box | GB | Scotland | 46 | | 71 | Layered coastal smoke with cream and fruit.
`;
