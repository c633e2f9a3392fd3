export const NAMES_C = `
Cabresto Reposado | Cabresto Reposado New Edition
Cacao Blanc
Café Lolita Coffee Liqueur | Caffe Lolita | Caffe Lolita Coffee Liqueur
Calirosa Extra Añejo 5 Year Old
The Cally 40 Year Old | Caledonian 40 Year Old The Caddy
Calvados Morin Selection | Calvados Morin Selection Apple Brandy
Calvert London Dry Gin | Calvert D.L.D.
Cambridge 13 Year Old Stce National Rums of Jamaica | Cambridge Jamaica Pure Single Rum 13 Year Old
Campbeltown Journey Blended Malt | Campbltown Blend Journey Series
Camus Cognac XO
Camus VSOP | Camus VSOP Cognac Intensely Aromatic
Caña Brava 3 Year Old | Caña Brava Rum
Canada House Canadian A Blend 3 Year Old | Canada House
Canadian Club 100% Rye | Canadian Club Rye | Canadian Club Rye Chairman's Select
Canadian Club 1858 | Canadian Club 6 Year Old | Canadian Club Premium
Canadian Club 45 Year Old CC Chronicles Issue No. 5 | Canadian Club Chronicles 45 Year Old
Canadian Club Classic 12 Year Old | Canadian Club Small Batch Classic
Canadian Club Reserve 9 Year Old | Canadian Club Reserve | Canadian Club Reserve Triple Aged
Canadian Club Sherry Cask | Canadain Club Sherry Cask
Canadian Hunter | Canadian Hunter Camo
Cane Run 151 | Cane Run 151 Gold Rum
Cane Run Estate Original Rum | Cane Run
Cannon Beach Donlon Shanks Rum | Cannon Beach Donlon Shakes Amber
Cannon Beach Mutineer Spiced Rum | Mutineer Spiced Rum | Cannon Beach Motineer Spiced Rum
Cannon Beach The Pharmacist Gin | Cannon Beach Thepharmacist Old Tom Gin
Caol Ila 6 Year Old Feis Ile Provenance | Provenance Caol Ila Feis Ile 2017
Caol Ila Distillers Edition | Caol Ila Distillers Edition 2018
Caol Ila Stitchell Reserve | Coal Ila Stitchell Reserve Unpeated Style
Caorunn | Caorunn Small Batch Scott Gin
Capel Pisco Reservado | Capel Pisco Reservado in Moai Bottle | Capel Pisco Reservado Transparente
Captain Morgan Dark Rum | Captain Morgan Black Label
Captain Morgan Original Spiced | Captain Morgan Gold
Caravedo Acholado | La Caravedo Acholado
Caravedo Puro Torontel | La Caravedo Torontel
Caravella Limoncello | Caravella Limoncello Lemon Liqueur
Caravella Orangecello | Caravella Orangecello Liqueur
Cardhu Gold Reserve Game of Thrones House Targaryen | Got Targaryen Cardhu | Game of Thrones House Targaryen Cardhu Gold Reserve
Caribaya 151 Gold | Caribaya 151 Rum
Carlos I Solera Gran Reserva | Carlos 1 | Carlos I Brandy de Jerez Solera Gran Reserva
Cartron Café | Café
Cartron Caramel | Caramel
Casa Dragones Añejo Barrel Blend | Casa Dragones Añejo
Casa Dragones Joven Sipping Tequila | Casa Dragones Joven
Casa Maestri Añejo
Casa Magdalena Blanco | Casa Magdalena Rum
Casa Noble Blanco | Casa Noble Crystal | Casa Noble Tequila Crystal Silver
Casa Noble Marques de Casa Noble Añejo Tequila | Casa Noble Marques de Tequila
Cascahuín Tahona Blanco Tequila | Cascahuín Tahona
Casino Azul Añejo
Cask Islay Single Malt | A.D. Rattray Cask Islay
Catdaddy Spiced Moonshine | Catdaddy Carolina Moonshine
Cazadores Reposado | Cazadores Reposado 100 Year Old Anniversary
Cedar Ridge Malted Rye | Cedar Ridge Rye Whiskey
Cenote Reposado Ahumado | Cenote Ahumado
Centenario Añejo Especial 7 Year Old | Ron Centenario 7 Year Old Añejo
Centenario Edición Limited 30 Year Old | Ron Centenario 30 Year Old Edición Limitada
Chambord | Chambord Liqueur Royale
Chamucos Reposado Especial | Chamucos Tequila Reposado Especial Gold | Chamucos Tequila Reposado
Chamucos Tequila Añejo Especial | Chamucos Tequila Añejo
Chamucos Tequila Blanco Especial | Chamucos Tequila Blanco
Chase Orange Marmalade | Chase Marmalade Vodka
Château de Laubade Armagnac XO | Château de Laubade Armagnac XO Carf
Château de Laubade Intemporel No. 5 | Château de Laubade Intemporel N5
Château du Breuil Fine Calvados
Château du Tariquet VS Bas-Armagnac | Tariquet Armagnac VS 3 Star Classique
Château Monet Framboise | Château Monet Framboise Raspberry Liqueur
Château Triac Single Vineyards | Ch. de Triac Single Vinyard Fine Bois
Chicken Cock Legacy 170th Anniversary | Chicken Cock Legacy
Chila Orchata Cinnamon Cream Rum | Chila Orchata
Chinola Mango Liqueur | Chinola Mango Liqueur Master
Chivas Regal Charles Leclerc 16 Year Old | Chivas Regal C Leclerc 16 Year Old
Chivas Regal Sherry Cask 13 Year Old | Chivas Regal Oloroso Cask 13 Year Old | Chivas Regal 13 Year Old Scotch
Chopin Potato Vodka | Chopin Polish Vodka | Chopin Potato Vodka Black
Chopin Rye Vodka | Chopin Rye
Christian Brothers Apple | Christian Bro Apple Brandy
Christian Brothers Grand Reserve VSOP | Christian Brothers VSOP Brandy
Christian Brothers VS | Christian Brothers Brandy | Christian Brandy Amber
Christian Drouin Blanche de Normandie | La Blanche de Drouin Eau de Vie de Cidre
Christian Drouin Calvados XO | Le Calvados de Christian Drouin Pays d'Auge XO
Christian Drouin Le Gin | Christian Drouhin Le Gin
Christian Drouin Sélection Calvados | C Drouin Calvados Selection | Le Calvados de Christian Drouin Sélection
Christian Drouin VSOP Pale & Dry | Le Calvados de Christian Drouin Pays d'Auge VSOP
Chum Churum Original Soju | Chum Churum Soju Original 16.5
Chum Churum Rich | Chum Churum Soju Rich 20
Cierto Extra Añejo Reserve Collection | Rilo Cierto Extra Añejo Tequila Reserve Collection
Cierto Reposado Tequila Private Collection | Cierto Tequila Reposado
Cincoro Añejo Tequila | Cincoro Añejo Tequila Limited Edition
Cincoro Extra Añejo
Cîroc Vodka | Cîroc Super Premium Vodka
Cîroc VS
Citadelle Jardin d'Été Gin | Maison Ferrand Citadelle Jardin D'Ete Gin
Citadelle Vive le Cornichon Gin | Maison Ferrand Citadelle Vive Le Cornichon
Clairin Casimir | Clairin Casmir
Clase Azul Guerrero Mezcal | Clase Azul Mezcal Joven Guerrero
Clase Azul Ultra | Clase Azul Extra Añejo Ultra | Clase Azul Extra Añejo Ultra Premium
Classica Blue Curaçao | Classica Blue Curcao
Clear Creek Apple Brandy
Clear Creek Apple in Bottle
Clear Creek Cherry Brandy Kirschwasser | Clear Creek Kirschwasser
Clear Creek Douglas Fir Eau de Vie | Clear Creek Eau de Vie of Douglas Fir
Clear Creek Framboise | Clear Creek Raspberry Framboise
Clear Creek Mirabelle Plum Brandy | Clear Creek Mirabelle
Clear Creek Pear Brandy | Clear Creek Eau de Vie de Poire
Clear Creek Pear in Bottle
Cleveland The Eighty-Seven
Clonakilty Irish Whiskey Single Grain
Clonakilty Single Batch Double Oak Irish Whiskey | Clonakilty Irish Whiskey Double Oak
Clonakilty Single Pot Still Irish Whiskey
Clontarf Classic Blend | Clontarf Black Label
The Clover Single Barrel Bourbon | The Clover Straight Bourbon
Clyde May's Alabama Style Whiskey | Clyde May's Conecuh Ridge | Clyde May's Whiskey
Clyde May's Special Reserve Straight Bourbon 6 Year Old | Clyde May's Special Reserve Bourbon
Clynelish 18 Year Old Special Release 2025 | Clynelish 18 Year Old SR
Clynelish Reserve Game of Thrones House Tyrell | Got Tyrell Clynelish
Clynelish Select Reserve | Clynelish Second Edition 2015 Release
Cockspur Original Fine Rum | Cockspur Fine Barbados Rum | Cockspur Five Star Fine Rum
Cockspur Vsor 12 Year Old | Cockspur Vsor Barbados Rum | Cockspur VSPR Rum 12 Year Old
Código 1530 George Strait Añejo Cowboys & Dreamers | Código 1530 GS Añejo C & D
Código 1530 George Strait Rosa Reposado | Código 1530 George Strait Rosa Reposado Barrel | Código 1530 Rosa Reposado DLB Barrel | Código 1530 Tequila George Strait Double Barrel Rosa & Reposado
Código 1530 Rosa Blanco | Código 1530 Rosa | Código 1530 Rosa Blanc Ice MLD
Código 1530 Tequila Barrel Strength Añejo | Código 1530 Añejo Brrlstrength
Col D'Orcia Grappa di Brunello | Grappa di Brunello
Combier Crème de Cassis | Combier Cassis Blackcurrant | Combier Cassis Liqueur
Combier Framboise Raspberry | Combier Liqueur Framboise
Combier Liqueur de Banane | Combier Banana Liqueur
Combier Liqueur de Violette | Combier Violet Liqueur
Combier L'Original Liqueur D'Orange | Combier Triple Sec
Combier Mûre Blackberry | Combier Liqueur de Mûre
Combier Pamplemousse Rose Liqueur | Combier Pamplemousse Grapefruit
Combier Pêche Vigne Liqueur | Combier Crème de Pêche | Combier Crème de Pêche de Vigne
Compass Box Art & Decadence | Compass Box Art & Decadence London Dry
Compass Box Experimental Grain
Compass Box Hedonism 2026
Compass Box Spice Tree Extravaganza | Compass Box Spice Tree Extravaganza Limited Edition
Compass Box The Peat Monster | The Peat Monster Vatted Malt
Compass Box The Spice Tree | The Spice Tree | Compass Box Spice Tree Whisky
Condesa Gin Clasica | Condesa Classica
Connemara 12 Year Old | Connemara Peated Single Malt 12 Year Old
Connemara Peated | Connemara Irish Pot Stilled Single Malt Irish
Control C Pisco Reservado Chile | Control C Pisco Reservado
Convite Mezcal Esencial | Convite Esencial Espadín Mezcal
Cooper's Craft Reserve Bourbon | Cooper's Craft Bourbon
Copa de Oro Coffee Liqueur | Copa de Oro | Copa de Oro Mexican
Copper & Kings | Copper & Kings Born & Raised Bourbon
Coppersea New York Corn Whisky | Coppersea New York Com Whisky
Corazón Expresiones Blanco | Corazón Exp Blanco
Corralejo 99,000 Horas Añejo | Corralejo 99K Horas Añejo Tequila
Corralejo Reposado | Corralejo Reposado Blue Bottle
Corralejo Reposado Triple Destilado | Corralejo Triple Distilled Reposado
Corte Vetusto Espadín Joven Smoked | Corte Vetusto Espadín
Cortland Vodka | Cortland Vodka Distilled from Apples
Corzo Reposado Tequila | Corzo Reposado Gold Tequila
Cotswolds Dry Gin | Cotswolds Dry Gin 2016
Courvoisier Connoisseur Collection 21 Year Old | Courvoisier 21 Year Old Grande Champagne
Courvoisier L'Essence de Courvoisier | Courvoisier L'Essence de Courvoisier Year de the Dragon | Courvoisier L'Essence Horse
Courvoisier VSOP | Courvoisier VSOP Rouge Luxe | Courvoisier VSOP Yinka Ilori
Courvoisier XO | Courvoisier XO Imperial
Cragganmore Distillers Edition | Cragganmore Distillers Edition 2018
Cragganmore Limited Release 2016 | Cragganmore Limited Release
Crater Lake Hazelnut Espresso | Crater Lake Hazelnut
Craz Limoncello | Craz Limcello
Crop Meyer Lemon Vodka | Crop Meyer Lemon Organic Vodka
Crown Royal 18 Year Old Extra Rare | Crown Royal 18 Year Old
Crown Royal Noble Collection Winter Wheat | Crown Royal Nobel Winter Wheat
Crown Royal Reserve 12 Year Old | Crown Royal Reserve | Crown Royal Special Reserve | Seagram's Crown Royal Reserve
Crown Royal XR | Crown Royal XR Blue
Cruzan 151 | Cruzan Aged Rum
Cruzan Banana Rum | Cruzan Banana VI Rum
Cruzan Coconut Rum | Cruzan Coconut VI Rum
Cruzan Estate Diamond Light
Cruzan Pineapple Rum | Cruzan Pineapple VI Rum
Crystal Head Vodka | Crystal Head Lunar Snake Lante | Crystal Head Vodka Paint Your Pride Skull Bottle
Cù Bòcan Signature | Cù Bòcan
`;
