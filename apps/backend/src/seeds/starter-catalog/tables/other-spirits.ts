// name | style | producer | country | region | ABV | age | popularity | tasting note
export const OTHER_SPIRITS = `
Torres 10 | brandy | Torres | ES | | | | 78 | Cinnamon, vanilla and dried fruit.
Cardenal Mendoza Solera Gran Reserva | brandy | Sánchez Romate | ES | | 40 | | 72 | Raisins, coffee and sweet sherry.

St-Rémy VSOP | brandy | St-Rémy | FR | | 40 | | 74 | Red fruit, vanilla and light oak.
Ricard Pastis | anise spirit | Pernod Ricard | FR | | 45 | | 85 | Star anise and liquorice root.
Pernod | anise spirit | Pernod Ricard | FR | | 40 | | 81 | Sweet anise and fennel.
Pernod Absinthe | absinthe | Pernod Ricard | FR | | 68 | | 74 | Bitter wormwood, anise and green herbs.
Lucid Absinthe Supérieure | absinthe | Combier | FR | | 62 | | 69 | Fennel, anise and earthy wormwood.

Château de Laubade VSOP | armagnac | Château de Laubade | FR | Gascony | 40 | | 67 | Prune, orange and vanilla.
Janneau VSOP | armagnac | Janneau | FR | Gascony | 40 | | 66 | Dried apricot, oak and liquorice.

Boulard Calvados VSOP | calvados | Boulard | FR | Normandy | 40 | | 73 | Baked apple, vanilla and toasted nuts.
Père Magloire Calvados VSOP | calvados | Père Magloire | FR | Normandy | 40 | | 70 | Ripe cider apple and gentle wood.

Metaxa 5 Stars | brandy | Metaxa | GR | | 38 | | 80 | Muscat grape, apricot and honey.
Metaxa 7 Stars | brandy | Metaxa | GR | | 40 | | 76 | Peach, raisin and sweet oak.
Ouzo 12 | anise spirit | Ouzo 12 | GR | | | | 76 | Soft aniseed and fennel.

E&J VS Brandy | brandy | E. & J. Gallo | US | | 40 | | 78 | Sweet apple, toffee and vanilla.
Korbel Brandy | brandy | Korbel | US | | 40 | | 71 | Butterscotch and mild fruit.
Laird's Applejack | apple brandy | Laird & Company | US | | 40 | | 73 | Light apple and caramel.
St. George Absinthe Verte | absinthe | St. George Spirits | US | | 60 | | 68 | Anise, lemon balm and basil.
Everclear 190 Proof | neutral spirit | Luxco | US | | 95 | | 72 | Neutral and searing, made for infusions.

Nonino Grappa Il Moscato | grappa | Nonino | IT | | 41 | | 68 | Rose, sage and fresh grape.
Luxardo Sambuca dei Cesari | sambuca | Luxardo | IT | | 38 | | 70 | Sweet star anise and light spice.
Molinari Sambuca Extra | sambuca | Molinari | IT | | | | 78 | Intense, syrupy aniseed.
Romana Sambuca | sambuca | Romana | IT | | 42 | | 75 | Liquorice sweets and elder.

Barsol Pisco Quebranta | pisco | Barsol | PE | Ica | | | 72 | Hay, banana and ripe grape.

Capel Pisco | pisco | Capel | CL | | | | 70 | Floral muscat and citrus.

Cachaça 51 | cachaça | Companhia Müller de Bebidas | BR | | 40 | | 79 | Raw cane, lime and pepper.
Leblon Cachaça | cachaça | Leblon | BR | | 40 | | 77 | Fresh grass and soft tropical fruit.
Pitú Cachaça | cachaça | Pitú | BR | | | | 75 | Pungent, earthy sugar cane.

Bols Genever | genever | Lucas Bols | NL | | 42 | | 72 | Malty grain with soft juniper.

Linie Aquavit | aquavit | Anora | NO | | 41.5 | | 76 | Caraway and anise with sherry oak.

Aalborg Taffel Akvavit | aquavit | Anora | | | 45 | | 72 | Clean, sharp caraway.

O.P. Anderson Aquavit | aquavit | Anora | SE | | 40 | | 70 | Caraway, fennel and anise.

Kweichow Moutai | baijiu | Kweichow Moutai | CN | Guizhou | 53 | | 80 | Soy sauce, roasted grain and fermented fruit.

Jinro Chamisul Fresh | soju | HiteJinro | KR | | | | 81 | Light, clean and faintly sweet.

Iichiko Silhouette | shochu | Sanwa Shurui | JP | Oita | 25 | | 67 | Soft barley, melon and white peach.
`;
