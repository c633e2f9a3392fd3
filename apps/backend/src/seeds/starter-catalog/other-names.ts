// A starter bottle | what lists and shops also call it
const TABLE = `
1792 Small Batch | 1792 Small Batch 8 Year Old
1800 Cristalino | 1800 Cristalino Añejo
Aberlour 12 Year Old | Aberlour Glenlivet 12 Year Old | Aberlour 12 Year Old Double Cask
Aberlour 16 Year Old | Aberlour Glenlivet 16 Year Old | Aberlour 16 Year Old Double Cask
Aberlour A'bunadh | Aberlour A'bunadh Cask Strength
Absolut Elyx | Absolut Elyx Copper Crafted
Absolut Mandrin | Absolut Mandarin
Absolut Vanilia | Absolut Vanilla
Absolut Vodka | Absolut Åhus Original | Absolut Colors | Absolut Haring | Absolut Warhol | Absolut Glimmer | Absolut Mosaic | Absolut Rainbow | Absolut Sequin | Absolut Unity | Absolut 2024 Warhol | Absolut Bar | Absolut 2014 Limited Edition | Absolut Limited Edition Mosaic | Absolut Rainbow Limited Edition | Absolut Unique Edition Kosher
Alipús San Andrés | Alipús San Andrés Ensamble
Amaro Montenegro | Amaro Montenegro Limited Edition
Amrut Fusion | Amrut Fusion Single Malt India
Angel's Envy Port Finish | Angel's Envy
Angostura 1919 | Angostura 1919 Premium Gold
Aperol | Aperol Aperitivo
Appleton Estate 12 Year Old Rare Casks | Appleton Estate 12 Year Old | Appleton Estate Rare Blend 12 Year Old | Appleton 12 Year Old Estate Rare Casks
Ardbeg Wee Beastie 5 Year Old | Ardbeg Wee Beastie
Aviation American Gin | Aviation Deadpool | Aviation Wrexham | Aviation Batch Distilled
Bacardí Black | Bacardí Carta Negra | Bacardí Premium Black
Bacardí Gold | Bacardí Carta Oro | Bacardí Gold Dark
Bacardí Reserva Ocho | Bacardí 8 Year Old | Bacardí 8 Year Old Dark Bahamian | Bacardí Ocho
Bacardí Superior | Bacardí Carta Blanca | Bacardí Superior White | Bacardí Light Dry
Baileys Original Irish Cream | Baileys Irish Cream | Baileys Original
The Balvenie Caribbean Cask 14 Year Old | The Balvenie 14 Year Old Caribbean Rum Cask
Becherovka | Becherovka Karlsbader Becher
Beefeater Pink Strawberry | Beefeater Pink
Belvedere Vodka | Belvedere Organic | Belvedere Pure | Belvedere Organic 6 Slim Format
Black Velvet | Black Velvet 3 Year Old
Blanton's Original Single Barrel | Blanton's | Blanton's Single Barrel
Bombay Sapphire | Bombay Sapphire London Dry
The Botanist Islay Dry Gin | The Botanist
Branca Menta | Fernet-Branca Menta
Brugal 1888 | Brugal 1888 Gran Reserva | Brugal 1888 Gran Reserva Familiar
Bruichladdich The Classic Laddie | Bruichladdich Classic Laddie 10 Year Old | Bruichladdich Classic Laddie Scottish Barley | Bruichladdich Scottish Barley
Buchanan's DeLuxe 12 Year Old | Buchanan's DeLuxe
Bulleit Rye | Bulleit 95 Rye | Bulleit Frontier Rye
Bumbu The Original | Bumbu Rum | Bumbu Craft Rum
Bunnahabhain 12 Year Old | Bunnahabhain 12 Year Old Un-Chillfiltered
Bushmills Black Bush | Black Bush
Bushmills Original | Bushmills
Bénédictine D.O.M. | Bénédictine
Cachaça 51 | Cachaça 51 Pirassununga
Campari | Campari Bitter
Camus VSOP | Camus VSOP Elegance
Canadian Club 1858 | Canadian Club
Caorunn | Balmenach Caorunn
Captain Morgan Original Spiced | Captain Morgan Spiced | Captain Morgan Spiced Gold | Captain Morgan Original Spiced Barrel | Captain Morgan Spiced M3GAN | Captain Morgan Special
Captain Morgan Private Stock | Captain Morgan Private Stock Spiced
Cardenal Mendoza Solera Gran Reserva | Cardenal Mendoza
Chambord | Chambord Black Raspberry
Crown Royal Deluxe | Crown Royal
Crown Royal Regal Apple | Crown Royal Apple
Crystal Head Vodka | Crystal Head Camo | Crystal Head Bone Bottle | Crystal Head Lunar Bottle
The Dalmore Cigar Malt Reserve | The Dalmore Cigar Malt
The Dalmore King Alexander III | The Dalmore 1263 King Alexander
Del Maguey Pechuga | Del Maguey Single Village Pechuga
Del Maguey Vida | Del Maguey Vida de San Luis del Rio | Vida Mezcal
Delamain Pale & Dry XO | Delamain Pale & Dry
Dewar's 12 Year Old | Dewar's 12 Year Old Double Aged | Dewar's The Ancestor 12 Year Old Special Reserve
Disaronno Originale | Disaronno Amaretto
Don Julio 1942 | Don Julio 1942 Añejo | Don Julio 1942 Gold
Don Julio 70 Cristalino | Don Julio 70th Anniversary | Don Julio Añejo 70th Anniversary | Don Julio 70th
Don Papa | Don Papa 7 Year Old | Don Papa Bleeding Heart
Drumshanbo Gunpowder Irish Gin | Drumshanbo Gunpowder Dragon Ceramic
Eagle Rare 10 Year Old | Eagle Rare
Eagle Rare 17 Year Old | Eagle Rare Vintage 17 Year Old
El Dorado 12 Year Old | El Dorado Special Reserve 12 Year Old | El Dorado 12 Year Old Special Reserve Dark
El Dorado 3 Year Old | El Dorado 3 Year Old Cask Aged White
El Silencio Espadín | El Silencio Black Espadín
Elijah Craig Barrel Proof | Elijah Craig Small Batch Barrel Proof
Elmer T. Lee Single Barrel | Elmer T. Lee
Empress 1908 Indigo Gin | Empress 1908 Original | Empress Original 1908 | Victoria Distillers Empress 1908 Indigo
Espolòn Añejo | Espolòn Añejo Bourbon Barrel
Evan Williams Black Label | Evan Williams | Evan Williams Black
Evan Williams Bottled-in-Bond | Evan Williams White Bottled-in-Bond | Evan Williams White Label
Fireball Cinnamon Whisky | Fireball | Fireball Dragnum | Fireball Cinnamon Dragnum | Fireball Special Edition | Fireball Collector's Edition | Fireball Lions | Fireball Cinnamon Golf
Flor de Caña 12 Year Old | Flor de Caña Centenario 12 Year Old
Four Roses Bourbon | Four Roses Yellow Label
Gentleman Jack | Gentleman Jack Rare Tennessee | Gentleman Jack 250th Anniversary
George T. Stagg | George T. Stagg Uncut Unfiltered
Gin Mare | Gin Mare Mediterranean
The GlenDronach 12 Year Old | The GlenDronach 12 Year Old Sherry Cask
Glenfarclas 105 | Glenfarclas 105 Cask Strength
Glenfiddich 12 Year Old | Glenfiddich 12 Year Old American Oak | Glenfiddich 12 Year Old Special Reserve
Glenfiddich 15 Year Old Solera | Glenfiddich 15 Year Old
Glenfiddich 18 Year Old | Glenfiddich Ancient Reserve 18 Year Old | Glenfiddich Small Batch Reserve 18 Year Old | Glenfiddich Ancient Reserve
Glenfiddich 21 Year Old Gran Reserva | Glenfiddich 21 Year Old | Glenfiddich 21 Year Old Reserva Rum Finish | Glenfiddich 21 Year Old Gran Rum Cask Finish
The Glenlivet 12 Year Old | The Glenlivet 12 Year Old Double Oak
Glenmorangie 18 Year Old | Glenmorangie 18 Year Old Extremely Rare | Glenmorangie Infinita 18 Year Old
Glenmorangie Lasanta 12 Year Old | Glenmorangie Lasanta 12 Year Old Sherry Cask | Glenmorangie Lasanta
Glenmorangie The Original 10 Year Old | Glenmorangie 10 Year Old | Glenmorangie Original
Gordon's London Dry Gin | Gordon's Gin | Gordon's Special London Dry Gin
Grand Marnier Cordon Rouge | Grand Marnier | Grand Marnier Rouge
Green Chartreuse | Chartreuse Verte
Grey Goose Vodka | Grey Goose Night Vision | Grey Goose Twist and Reveal | Grey Goose OB
Havana Club Añejo 3 Años | Havana Club 3 Year Old
Havana Club Añejo 7 Años | Havana Club 7 Year Old
Havana Club Añejo Especial | Havana Club Especial
Hendrick's Gin | Hendrick's Scottish Gin
Hennessy Paradis | Hennessy Paradis Extra | Hennessy Paradis Rare
Hennessy VS | Hennessy Very Special | Hennessy VS Carnival | Hennessy VS Hip Hop | Hennessy VS 12 | Hennessy VS 2025
Hennessy VSOP Privilège | Hennessy VSOP | Hennessy VSOP 12 | Hennessy VSOP Holiday Deluxe | Hennessy VSOP 2020 | Hennessy VSOP 2025 | Hennessy VSOP Limited Edition 2026
Hennessy XO | Hennessy XO The Original | Hennessy XO 2020
Hibiki Japanese Harmony | Hibiki Harmony
Italicus Rosolio di Bergamotto | Italicus
J&B Rare | J&B
Jack Daniel's Old No. 7 | Jack Daniel's | Jack Daniel's Black Label | Jack Daniel's Old No. 7 Black Label
Jameson Black Barrel | Jameson Select Reserve Black Barrel | Jameson Select Reserve
Janneau VSOP | Janneau Grand Armagnac VSOP
Jim Beam Black | Jim Beam Black Extra Aged | Jim Beam Black 6 Year Old | Jim Beam Black 8 Year Old
Jim Beam White Label | Jim Beam
Johnnie Walker Black Label | Johnnie Walker Black | Johnnie Walker Black Label 12 Year Old | Johnnie Walker Black Icon | Johnnie Walker Black Squid Game
Johnnie Walker Blue Label | Johnnie Walker Blue
Johnnie Walker Gold Label Reserve | Johnnie Walker Gold Label Reserve Limited Edition | Johnnie Walker Gold Icon
Johnnie Walker Green Label | Johnnie Walker Green | Johnnie Walker Green Label 15 Year Old | Johnnie Walker Green Pure Malt
Johnnie Walker Red Label | Johnnie Walker Red
Jose Cuervo Especial Gold | Jose Cuervo Especial Reposado
Jose Cuervo Reserva de la Familia Extra Añejo | Jose Cuervo Reserva de la Familia
Jose Cuervo Tradicional Reposado | Jose Cuervo Tradicional Gold
Jura 10 Year Old | Jura Origin 10 Year Old
Jägermeister | Jägermeister Coolpack | Jägermeister Meisters | Jägermeister Green Limited Edition | Jägermeister United in the Game
Kavalan Classic | Kavalan Single Malt
Knob Creek 9 Year Old | Knob Creek
Knob Creek Rye | Knob Creek Rye 7 Year Old
Kweichow Moutai | Kweichow Moutai Chiew
Lagavulin Distillers Edition | Lagavulin Distillers Edition Double Matured | Lagavulin Distillers Edition 15 Year Old
Larceny Small Batch | Larceny Very Special Small Batch
Lot No. 40 | Corby Lot No. 40 Single Copper Pot Still
The Macallan 12 Year Old Sherry Oak | The Macallan 12 Year Old Sherry Cask | The Macallan 12 Year Old Sherry Oak Cask | The Macallan 12 Year Old
The Macallan 18 Year Old Sherry Oak | The Macallan 18 Year Old
Madre Mezcal Ensamble | Madre Mezcal Red Ensamble
Maker's Mark | Maker's Mark Limited Edition | Maker's Mark Replica | Maker's Mark Bespoke
Maker's Mark 46 | Maker's 46
Malfy Rosa | Malfy Rosa Pink Grapefruit
Malibu Original | Malibu | Malibu Coconut | Malibu USA
Martell Cordon Bleu | Martell Cordon Bleu 12
Martell XO | Martell XO Supreme
Metaxa 7 Stars | Metaxa 7
Mezcal Unión Uno | Unión Uno
Midleton Very Rare | Midleton Very Rare Vintage Release
Midori | Midori Melon | Midori Green Melon | Suntory Midori Melon
Mount Gay Eclipse | Mount Gay Eclipse Dark | Mount Gay Eclipse Gold
New Amsterdam Vodka | New Amsterdam 80
Nonino Grappa Il Moscato | Nonino Grappa Moscato | Nonino Monovitigno Moscato
Passoã | Passoã Passion Fruit | Passoã Passion Drink
Pernod | Pernod Anise | Pernod Anis | Pernod d'Anise | Pernod Fils
Pitú Cachaça | Pitú Cachaça do Brasil
Planteray 3 Stars | Planteray 3 Stars White | Planteray 3 Stars Jamaica Barbados Trinidad
Planteray O.F.T.D. | Planteray Old Fashioned Traditional Dark Overproof
Planteray XO 20th Anniversary | Planteray Barbados Extra Old 20 Year Old
Port Charlotte 10 Year Old | Port Charlotte Heavily Peated 10 Year Old
Redbreast 12 Year Old | Redbreast Pure Pot Still 12 Year Old
Rhum Barbancourt 8 Year Old | Rhum Barbancourt 5 Star | Rhum Barbancourt 5 Star 8 Year Old | Rhum Barbancourt 5 8 Year Old
Rhum Clément VSOP | Rhum Clément VSOP Vieux
Ricard Pastis | Ricard | Ricard 45 Pastis de Marseille
Rittenhouse Rye | Rittenhouse Rye Bottled-in-Bond
Ron Zacapa 23 | Ron Zacapa Centenario 23 | Zacapa 23
RumChata | RumChata Cream
Rémy Martin VSOP | Rémy Martin VSOP Mature Cask Finish
Rémy Martin XO | Rémy Martin XO Excellence
Sauza Silver | Sauza Hacienda Silver
Select Aperitivo | Aperitivo Select Nato a Venezia
Smirnoff No. 21 Vodka | Smirnoff | Smirnoff Red Label
Smith & Cross | Smith & Cross Navy Strength | Smith & Cross Traditional Jamaica Rum | Smith & Cross Jamaican Rum
St-Germain | St-Germain Elderflower
Stolichnaya Vodka | Stoli Vodka | Stoli Premium | Stoli Vodka Ukraine
Suze | Suze Gentian | Suze Saveur | Suze Saveur d'Autrefois
Tanqueray London Dry Gin | Tanqueray
Tanqueray No. Ten | Tanqueray No. 10
Teacher's Highland Cream | Teacher's
Tito's Handmade Vodka | Tito's Vodka | Tito's Handmade Texas Vodka | Tito's Handmade Vodka Bottled
Torres 10 | Torres 10 Imperial | Torres 10 Gran Reserva Imperial
Unicum | Zwack Unicum | Zwack Unicum Bitter
Villa Massa Limoncello | Villa Massa Limoncello di Sorrento
Weller Special Reserve | Weller Reserve 7 Year Old
William Larue Weller | William Larue Weller Vintage | William Larue Weller Uncut Unfiltered
Woodford Reserve Distiller's Select | Woodford Reserve
Woodford Reserve Rye | Woodford Reserve Distiller's Select Rye
Wray & Nephew White Overproof | Wray & Nephew Overproof
Yellow Chartreuse | Chartreuse Jaune
Yellow Spot 12 Year Old | Mitchell & Son Yellow Spot 12 Year Old
`;

export const OTHER_NAMES: Record<string, string[]> = Object.fromEntries(
  TABLE.trim()
    .split("\n")
    .map((line) => {
      const [name, ...others] = line.split(" | ");
      return [name, others];
    }),
);
