export const NAMES_D_TO_F = `
Dad's Hat Pennsylvania Straight Rye | Dad's Hat Pennslyvaina Straight Rye
Dad's Hat Pennsylvania Straight Rye Whiskey Bottled in Bond | Dad's Hat Pennsylvania Straight Rye Whiskey Bottled in Bond 2021
Dad's Hat Port Wine Finish Rye | Dad's Hat Pennsylvania Rye Whiskey Finished in Port Wine B
Dad's Hat Vermouth Finish Rye | Dad's Hat Pennsylvania Rye Whiskey Finished in Vermouth Ba
Dailuaine 21 Year Old Special Release 2025 | Dailuaine 21 Year Old SR
The Dalmore 12 Year Old Sherry Cask | The Dalmore Sherry Cask
The Dalmore 40 Year Old | The Dalmore Rare and Fine 40 Year Old
The Dalmore Constellation 1980 Cask 495 | The Dalmore Constellation Vintage 1980 Cask 495
The Dalmore Luminary 2 | The Dalmore Luminary Collection No. 2 16 Year Old
The Dalmore Vintage 2006 | The Dalmore 2006
Dalwhinnie Distillers Edition | Dalwhinnie 1997 Distillers Edition | Dalwhinnie Distillers Edition 2018
Dalwhinnie Winter's Frost Game of Thrones House Stark | Got Stark Dalwhinnie | Game of Thrones Stark Dalwhinnie Winter's Frost
Damrak Amsterdam Gin | Bols Damrak Holland Gin
Dancing Goat Quirky & Humble 7 Year Old Bourbon | Dancing Goat Quirky & Humble 7YRBOURBON | Dancng Goat Quirky Humble 7 Year Old
Dark Arts Whiskey House Finished in A Calvados Cask | Dark Arts Whiskey House Finished in Calvados Cask
Dark Arts Whiskey House Oloroso Sherry Bourbon | Dark Arts Whiskey House Oloroso Sherry Wine Cask Finish
Dark Island Apple Brandy | Dark Island Apple Brady
Darnley's Original Gin | Darnley's London Dry | Darnley's View Original Gin
Darroze 40 Year Old Bas-Armagnac Les Grands Assemblages | Darroze Les Grand Assemblages Aged 40
Darroze Les Grands Assemblages 20 Year Old | Darroze Les Grand Assemblages Ages 20
De Kuyper Blue Curaçao | De Kuyper Blue
De Kuyper Buttershots | De Kuyper Buttershots Butterscotch Schnapps | De Kuyper Butterscotch
De Kuyper Crème de Banana | De Kuyper Crème de Bananes
De Kuyper O3 Orange Liqueur | De Kuyper 03
De Kuyper Orange Curaçao | De Kuyper Orange
De Kuyper Peachtree | Original Peachtree
De Kuyper Peppermint 100 | De Kuyper 100 Proof Blustery Peppermint Schnapps
De Kuyper Watermelon Pucker | De Kuyper Watermelon
De Luze VS Cognac | De Luze Cognac VS 1822 Fine Champagne
De Luze VSOP Fine Champagne | De Luze VSOP Cognac
De Luze XO Fine Champagne | De Luze Cognac XO 1822 Fine Champagne
Deep Eddy Lemon | Deep Eedy Lemon Vodka
Del Maguey Ibérico | Del Maguey Single Vineyard Iberico
Del Maguey Minero | Del Maguey Santa Catarina Minas Minero
Del Maguey San Dionisio Ocotepec | Del Maguey San Dioniso Ocotepec
Del Maguey San Luis del Rio Azul
Del Maguey Wild Papalome | Del Maguey Papalome Silvestre
Del Maguey Wild Tepextate | Del Maguey Texpextate Silvestre
DeLeón Blanco | DeLeón Platinum
Denizen Merchants Reserve 8 Year Old | Denizen Merchants Reserve
Derrumbes Zacatecas | Derrumbers Zacatecas
Deuces Wild Diluted Vodka | Dueces Wild Vodka
Dewar's 15 Year Old | Dewar's 15 Year Old Reserve
Dewar's 8 Year Old Mezcal | Dewar's Ilegal Smooth | Dewar's Mezcal Ilegal Smooth
Dewar's Caribbean Smooth | Dewar's 8 Year Old Cask Finish Caribbean Smooth
Dewar's Double Double 21 Year Old | Dewar's Double Agent 21
Dewar's Double Double 27 Year Old | Dewar's Double Agent 27
Dewar's Double Double 32 Year Old | Dewar's Double Agent 32
Dewar's Us Open Limited Edition 19 Year Old | Dewar's 19 Year Old Us Open 2025 Edition
Dictador XO Insolent | Dictador Insolent
Dictador XO Perpetual | Dictador Perpetual
Dimple Pinch 15 Year Old | Dimple Pinch | Dimple Pinch Haig & Haig | Haig & Haig Pinch
Dingle Gin | Dingle Artisinal Gin
Dirty Monkey Banana Peanut Butter Whiskey | Dirty Monkey Banana Peanut
Disaronno Originale | Disaronno 500 Year Anniversary Edition
Disaronno Velvet Cream Liqueur | Disaronno Velvet Liqueur
Divino Maguey Espadín | Divino Maguey
Doc Swinson's Funky Drummer | Doc Swinson's Exp Funky Drummr
Doctor Bird Rum | Two James Doctor Bird
Domainer Liqueur | Domanier Cognac A L'Orange
Don Amado Mezcal Añejo | Don Amado Arejo
Don Pilar Blanco | Don Pillar Blanco Tequila
Don Pilar Extra Añejo | Don Pillar Extra Añejo Tequila
Don Pilar Reposado | Don Pillar Reposado Tequila
Don Q Coco | Don Q Coco Coconut Rum | Don Q Coconut
Don Q Reserva 7 | Don Q Reserva
Don Roberto Tahona Añejo | Don Roberta Tahona Añejo Tequila
Dough Ball Cookie Dough Whiskey | Dough Ball
Douglas Laing Kings of Scots | The King of Scots
Douglas Laing The Epicurean | The Epicurean Lowland Blended Malt
Dr. McGillicuddy's Butterscotch | Intense Butterscotch Dr. McGillicuddy's
Dr. McGillicuddy's Lemon Drop | Lemon Drop Schnapps Dr. McGillicuddy's
Dr. McGillicuddy's Mentholmint 98.6 Proof
Dr. McGillicuddy's Peach | Peach Dr. McGillicuddy's
Dr. McGillicuddy's Peach Whiskey | Dr. Peach Whiskey
Dr. McGillicuddy's Root Beer | Root Beer Dr. McGillicuddy's
Dragon's Milk Beer Barrel Bourbon | Dragon's Milk BR Barrel Bourbon | New Holland Beer Barrel Bourbon
Dragon's Milk Beer Barrel Rye | Dragon's Milk BR Barrel Rye | New Holland Beer Barrel Rye
Drake's Organic XII Premium | Drake's Organic Vodka
Drillaud Orange Triple Sec | Drillaud Orange Liqueur
Drumshanbo California Orange Citrus Irish Gin | Drumshanbo California Citrus Gin
Drumshanbo Gunpowder Irish Gin | Gunpowder Irish Gin
Drumshanbo Sausage Tree Pure Irish Vodka | Drumshanbo Sausage Tree Vodka Honey Badger Ceramic
Dry Fly Bourbon 101 | Dry Fly Bourbon 101 4 Year Old
Dry Fly Port Finished Triticale Whiskey | Dry Fly Port Finished Tricale Whiskey 3 Year Old
Dry Fly Straight Triticale Whiskey | Dry Fly Straight Triticale Whiskey Washington
The Dubliner | The Dubliner Bourbon Cask Aged
The Dubliner Honeycomb Liqueur | The Dubliner Liqueur
Dudognon Vieille Réserve Grande Champagne | Dudognon Vieille Réserve
Duffan Bas-Armagnac Delord 25 Year Old | Delord Bas-Armagnac 25 Year Old
Duggan's Dew Scotch | Duggan's Dew O Kirkintillock Whiskey
Duggan's Irish Cream | Duggan's Cream Liqueur
Dulce Amargura Reposado Ceramic | Dulce Amargura Reposado Cerma
Dupont Calvados Fine Réserve | Dupont Calvados Fine
Dzama Nosy Be Amber Rum | Dzama Rhums Ambré de Nosy Be Prestige
Eagle Rare 17 Year Old | Eagle Rare 17 2025 Bourbon | Eagle Rare 17 Year Old 2023
Early Times Kentucky Whisky | Early Times 36 Mo Bourbon
Eastern Kille Cucumber Vodka | Eastern Kille Cucumber Voka
Eau Claire Rupert's Whisky | Rupert's Exceptional Can Whiskey | Eau Claire Distillery Rupert's Whisky
Eden Mill Single Malt Bourbon Cask
Edinburgh Gin Cannonball Navy Strength | Edinburgh Gin Cannonball
Edinburgh Gin Rhubarb & Ginger Liqueur | Edinburgh Rhubarb & Ginger
Effen Black Cherry | Effen Black Cherry Vanilla Vodka
E.H. Taylor Barrel Proof Rye | E.H. Taylor Straight Rye Barrel
E.H. Taylor Small Batch | E.H. Taylor Bottled in Bond Bourbon
El Capo Añejo
El Dorado 12 Year Old | El Dorado 12 Year Old Finest Demerara
El Dorado 5 Year Old | El Dorado Cask 5 Year Old Dark Rum
El Dorado 8 Year Old | El Dorado Cask 8 Year Old Dark Rum
El Gobernador Pisco | El Gobernador Pisco Torres | Torres Pisco El Gobernador Chile
El Massaya | Arak Massaya
El Mayor Añejo | El Mayor Añejo Barrel
El Padrino Cristalino Añejo | El Padrino de Mi Tierra Cristalino
El Padrino Mezcal Joven
El Padrino Passion Fruit Blanco | El Padrino Passion Fruit Blanc
El Tequileño Platinum Blanco Tequila | El Tequileño Platinum
El Tesoro Blanco | El Tesoro Platinum | El Tesoro de Don Felipe Platinum Tequila
El Tesoro Extra Añejo
El Tesoro Paradiso Añejo | El Tesoro Paradiso Extra Añejo
El Tesoro Reposado | El Tesoro de Don Felipe Reposado
Elder Brothers Farms Distillery Elderflower Liqueur
Elijah Craig Barrel Proof | Elijah Craig Barrel Proof 12 Year Old
Elijah Craig Small Batch | Elijah Craig PGA Champ Edition | Elijah Craig Ryder Cup Limited Edition
Elijah Craig Toasted Barrel | Elijah Craig Toasted Barrel Ryder Cup
The Emerald Ransom 1865 | Ransom The Emerald Straight Whiskey
Empress 1908 Cucumber Lemon Gin | Victoria Distillers Empress 1908 Cucumber Lemon Gin
Empress 1908 Indigo Gin | Empress 1908 Cocktail Gin
English Harbour 5 Year Old | English Harbour 5 Year Old Antigua
The English Original
E.T. 51 Espresso Vodka
E.T. 51 Premium Rum
Evan Williams Black Label | Evan Williams Extra Aged
Evan Williams Bottled-in-Bond | Evan Williams White BTTL Bond
Evan Williams Fire | Evan Williams Fire Previously Cinnamon
Evan Williams Honey | Evan Williams Honey Reserve
Evan Williams Single Barrel | Evan Williams Single Barrel Michigan Fan Edition
Everclear 190 Proof
Exclusiv 5 Coconut | Exclusiv Coconut Vodka
Exclusiv 7 Peach | Exclusiv Peach Vodka
Exclusiv 9 Pineapple | Exclusiv Pineapple Vodka
Exclusiv Vodka | Vodca Exclusiv 1
Exposicion Panama Pacific Rum 23 Year Old | Panama Pacific Rum 23 Year Old
Expresiones Corazón Añejo Eagle Rare | Corazón Añejo Eagle Rare Barrel
Ezra Brooks 99 Bourbon | Ezra Brooks 99PR Bourbon
Ezra Brooks Rye | Erza Brooks Straight Rye
Famiglia Santoni Aperix Aperitivo | Aperix Aperitivo
The Famous Grouse 12 Year Old | The Famous Grouse Gold Reserve 12 Year Old
Fernet-Branca | Fernet-Branca Bitters Limited Edition
Fidelitas Eau de Vie Kirschwasser Black Forest Cherry Brandy | Fidelitas Kirschwasser
Field & Stream Fall 2025 Honey Pecan | Field & Stream Honey Pecan | Field & Stream Honey Pecan '25
The Fighting 69th Regiment Irish Whiskey
Finlaggan Single Cask Port Finish | Finlaggan Port Finished
Fireball Cinnamon Whisky | Fireball Birdie Shot | Fireball Cinnamon Whisky Dad Bod | Fireball Cinnamon Whisky Vikings | Fireball Ski | Fireball Stash Cinnamon Whisky
Fireball Yule Nog | Yule Nog Fireball
Firefly Moonshine White Lightning | Firefly Moonshine
First West by 15 Stars Extra Aged | First West Extra Aged Bourbon
Fleischmann's Gin | Fleischmann's Dry Gin
Fleischmann's Royal Vodka | Fleischmann's Vodka
Fleischmann's White Rum | Fleischmann's Rum
Flor de Caña 4 Year Old Extra Seco | Flor de Caña Extra Dry Light | Flor de Caña White
Flor de Caña 5 Year Old | Flor de Caña 5 Year Old Black Label Nicaragua
Flor de Caña 7 Year Old Gran Reserva | Flor de Caña Grand Reserve Dark 7 Year Old
Flor de Caña Añejo Oro | Flor de Caña Gold Dark | Flor de Caña Añejo Oro 4 Year Old
Flor de Caña Spresso Coffee Liqueur | Flor de Caña Spresso
Forty Creek Copper Pot Reserve | Forty Creek Copper Pot
Forty Creek Double Barrel Reserve | Forty Creek Double Barrel
Fosforo Ensamble
Foundry Vodka | Foundry Vodka Custom
Four Freedoms Vodka | Four Freedoms 3X Distillery Vodka
Four Roses 135th Anniversary Limited Edition Small Batch 2023 | Four Roses 2023 Le Single Barrel Anniversary
Four Roses Al Young 50th Anniversary Small Batch | Four Roses Small Batch Limited Edition 2017 50th An al Young
Four Roses Limited Edition 2025 | Four Roses 2025 Le Cask Strength Bourbon
Four Roses Single Barrel Bourbon Obsk
Four Roses Single Barrel Bourbon Oesf
Four Roses Single Barrel Bourbon Oesq
Foursquare Crisma | Crisma
Francois Giboin 1995 Tres Vieille Borderies | Giboin Vieilles Borderies
Frapin 1270 | Frapin 1270 Premier Cru de Cognac
Frapin VSOP Vat 9 | Frapin Cognac VSOP
Fris Vodka | Fris 80 Skandia Vodka Denmark
Fuenteseca Cosecha Blanco | Fuenteseca Tequila Cosecha Biano
Fulton's Harvest Pumpkin Pie Cream Liqueur | Fulton's Harvest Pumpkin Liqueur
Fundador Brandy de Jerez Solera Reserva | Fundador | Fundador Sherry Cask | P Domecq Fundador Special
Fuyu Japanese Whiskey Small Batch | Fuyu Blended Japanese Whisky
Fuzzys 80 Proof Vodka | Fuzzys Ultra Premium Vodka | Fuzzys Ultra Premium Vodka Patrotic Limited Edition
`;
