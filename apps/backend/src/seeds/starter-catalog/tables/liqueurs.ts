// name | style | producer | country | region | ABV | age | popularity | tasting note
export const LIQUEURS = `
Cointreau | triple sec | Cointreau | FR | | 40 | | 96 | Clear, bright peel of sweet and bitter oranges.
Grand Marnier Cordon Rouge | orange curaçao | Marnier-Lapostolle | FR | | 40 | | 92 | Bitter orange with cognac, vanilla and toffee.
Pierre Ferrand Dry Curaçao | orange curaçao | Maison Ferrand | FR | | 40 | | 72 | Dry orange peel, spice and brandy.
Chambord | raspberry liqueur | Chambord | FR | | 16.5 | | 84 | Black raspberry, honey and vanilla.
St-Germain | elderflower liqueur | St-Germain | FR | | 20 | | 89 | Elderflower, pear and lychee.
Green Chartreuse | herbal liqueur | Chartreuse | FR | | 55 | | 88 | Powerful mint, pine and peppery herbs.
Yellow Chartreuse | herbal liqueur | Chartreuse | FR | | 43 | | 79 | Honey, saffron and mellow anise.
Bénédictine D.O.M. | herbal liqueur | Bénédictine | FR | | 40 | | 82 | Honeyed herbs, saffron and warm spice.
Lejay Crème de Cassis | crème de cassis | Lejay-Lagoute | FR | | | | 71 | Thick, tart blackcurrant.
Giffard Crème de Mûre | blackberry liqueur | Giffard | FR | | 16 | | 66 | Ripe blackberry jam.
Giffard Crème de Violette | crème de violette | Giffard | FR | | 16 | | 66 | Perfumed violet sweets.
Giffard Banane du Brésil | banana liqueur | Giffard | FR | | 25 | | 67 | Caramelised banana and vanilla.
Giffard Abricot du Roussillon | apricot liqueur | Giffard | FR | | 25 | | 65 | Ripe apricot with a hint of almond.
Giffard Menthe-Pastille | crème de menthe | Giffard | FR | | 24 | | 66 | Icy, clean peppermint.
Suze | aperitivo | Pernod Ricard | FR | | | | 74 | Earthy, bitter gentian and citrus.

Campari | red bitter | Campari | IT | | 24 | | 97 | Firmly bitter orange, cherry and herbs.
Aperol | aperitivo | Campari | IT | | 11 | | 97 | Sweet orange and rhubarb with a light bitterness.
Select Aperitivo | aperitivo | Gruppo Montenegro | IT | | 17.5 | | 70 | Bitter citrus, rhubarb and juniper.
Disaronno Originale | amaretto | Illva Saronno | IT | | 28 | | 92 | Marzipan, cherry stone and vanilla.
Lazzaroni Amaretto | amaretto | Lazzaroni | IT | | 24 | | 66 | Almond biscuit and burnt sugar.
Frangelico | nut liqueur | Campari | IT | | 20 | | 83 | Toasted hazelnut, cocoa and vanilla.
Luxardo Maraschino Originale | maraschino | Luxardo | IT | | 32 | | 82 | Sweet, earthy cherry stone and almond.
Galliano L'Autentico | herbal liqueur | Lucas Bols | IT | | 42.3 | | 76 | Vanilla and anise with alpine herbs.
Strega | herbal liqueur | Strega Alberti | IT | | 40 | | 70 | Saffron, mint and fennel.
Fernet-Branca | fernet | Fratelli Branca | IT | | 39 | | 87 | Fiercely bitter menthol, myrrh and saffron.
Branca Menta | fernet | Fratelli Branca | IT | | | | 68 | Sweet peppermint over bitter roots.
Amaro Montenegro | amaro | Gruppo Montenegro | IT | | 23 | | 83 | Orange peel, rose and gentle bitterness.
Amaro Averna | amaro | Averna | IT | | 29 | | 82 | Cola, liquorice and bitter orange.
Amaro Nonino Quintessentia | amaro | Nonino | IT | | 35 | | 80 | Orange, caramel and mountain herbs.
Ramazzotti Amaro | amaro | Ramazzotti | IT | | 30 | | 77 | Root beer, orange and anise.
Cynar | amaro | Campari | IT | | 16.5 | | 76 | Earthy, vegetal bitterness with caramel.
Pallini Limoncello | limoncello | Pallini | IT | | 26 | | 76 | Sweet, fresh lemon zest.
Villa Massa Limoncello | limoncello | Villa Massa | IT | | 30 | | 70 | Intense lemon oil and sugar.
Italicus Rosolio di Bergamotto | liqueur | Italicus | IT | | 20 | | 73 | Bergamot, lavender and rose.
Tia Maria | coffee liqueur | Illva Saronno | IT | | 20 | | 81 | Roasted coffee and vanilla.

Baileys Original Irish Cream | cream liqueur | R. & A. Bailey | IE | | 17 | | 97 | Rich cream, cocoa and vanilla with a little whiskey.
Carolans Irish Cream | cream liqueur | Carolans | IE | | 17 | | 73 | Honeyed cream and vanilla.

Kahlúa | coffee liqueur | Kahlúa | MX | | 20 | | 94 | Sweet coffee, rum and caramel.
Ancho Reyes Original | liqueur | Ancho Reyes | MX | | 40 | | 68 | Dried chilli, tamarind and cocoa.

Mr Black Cold Brew Coffee Liqueur | coffee liqueur | Mr Black | AU | | | | 77 | Strong, bittersweet espresso.

Jägermeister | herbal liqueur | Mast-Jägermeister | DE | | 35 | | 96 | Sweet liquorice, citrus peel and bitter herbs.
Underberg | bitters | Underberg | DE | | 44 | | 71 | Dry, bitter clove and gentian.

Drambuie | whisky liqueur | William Grant & Sons | GB | Scotland | 40 | | 83 | Heather honey, herbs and Scotch.

Pimm's No. 1 | liqueur | Pimm's | GB | | 25 | | 83 | Caramelised orange, herbs and spice.

Licor 43 | liqueur | Zamora Company | ES | | 31 | | 86 | Vanilla custard and citrus.

Becherovka | herbal liqueur | Jan Becher | CZ | | 38 | | 77 | Clove, cinnamon and bitter herbs.

Unicum | amaro | Zwack | HU | | 40 | | 71 | Dark, bitter roots and orange peel.

Amarula Cream | cream liqueur | Amarula | ZA | | 17 | | 80 | Caramel cream with tangy marula fruit.

Angostura Aromatic Bitters | bitters | Angostura | TT | | 44.7 | | 90 | Concentrated clove, cinnamon and gentian.
Angostura Orange Bitters | bitters | Angostura | TT | | 28 | | 76 | Bitter orange oil and cardamom.

Peychaud's Bitters | bitters | Sazerac | US | | 35 | | 77 | Anise, cherry and light gentian.
Southern Comfort Original | whisky liqueur | Sazerac | US | | 35 | | 86 | Peach, orange and cinnamon.
RumChata | cream liqueur | RumChata | US | | 13.75 | | 79 | Cinnamon rice pudding.

Midori | melon liqueur | Suntory | | | 20 | | 82 | Sweet green melon.
Cherry Heering | cherry liqueur | Heering | | | 24 | | 74 | Dark cherry, almond and spice.
Passoã | passion fruit liqueur | Passoã | | | | | 76 | Tangy, sweet passion fruit.
De Kuyper Peachtree | peach liqueur | De Kuyper | | | | | 77 | Fragrant, sugary peach.
Bols Blue Curaçao | blue curaçao | Lucas Bols | | | | | 75 | Sweet orange with a little peel.
Bols Triple Sec | triple sec | Lucas Bols | | | | | 71 | Simple, sweet orange and lemon.
Tempus Fugit Crème de Cacao | crème de cacao | Tempus Fugit Spirits | | | 24 | | 66 | Deep cocoa and vanilla.
Domaine de Canton | ginger liqueur | Domaine de Canton | | | 28 | | 70 | Candied ginger and honey.
`;
