export const NAMES_A = `
100 Años Añejo | 100 Year Old Añejo Agave
100 Años Blanco | 100 Year Old Blanco Agave | Sauza Cien Años Blanco
100 Años Reposado | 100 Year Old Reposado | Sauza Cien Años Reposado
13th Colony Barrel Symphony | Thirteenth Colony Distilleries Barrel Symphony
1800 Select Silver | 1800 Select Siver
1800 Silver | 1800 Essential Silver Keith Haring
1921 Cream Tequila | 1921 Crema de Mexico Tequila
1932 og Rye | 1932 Og
21 Seeds Cucumber Jalapeño Tequila
21 Seeds Grapefruit Hibiscus
21 Seeds Valencia Orange Tequila
291 Colorado Bourbon Barrel Proof
360 Grape Vodka | 360 Concord Grape
4 Copas Añejo | 4 Copas Tequila Añejo Usda Organic and Kosher Certified
4 Copas Blanco | 4 Copas Blanco Usda Organic and Kosher Certified
44 North Mountain Huckleberry Vodka | 44 North Huckleberry
896 Rum 5 Year Old | 896 Rum 5 Year Old Gold
896 Rum 8 Year Old | 896 Rum 8 Year Old Gold
99 Black Cherry | 99 Black Cherries
99 Blue Raspberries | 99 Blue Raspberries Raspberry Schnapps Liqueur
99 Cherries
99 Cinnamon Roll
A. de Fussigny XO Fine Champagne | Fussigny XO Fine Champagne
A Drop of the Irish Cask Strength | A Drop of the Irish Blackadder
A. Edmond Audry XO | A. Edmond Audry X0
Aalborg Jubilæums Akvavit
Aberlour 18 Year Old | Aberlour 18 Year Old Double Sherry Cask
Aberlour A'bunadh
ABK6 VSOP Cognac | ABK6 VSOP Single Estate
ABK6 XO Cognac | ABK6 XO Single Estate
Abraham Bowman Touriga & Merlot Finished Bourbon | Baraham Bowman Touriga & Merlot Wine Finished Bourbon
Absente | Absente Anise | Absente Van Gogh 3D Head Bottled
Absinthe Ordinaire | Absinthe Ordinaire Liqueur
Absolut Elyx | Absolut Elyx Single Estate
Absolut Juice Pear & Elderflower | Absolut Juice Pear Edition | Absolut Pear & Elderflower
Absolut Peppar | Absolut Pepper
AC/DC Thunderstruck Tequila Silver
Adictivo Extra Añejo Ex Rare 14 Year Old | Adictivo Extra Añejo 14 Year Old Extra Rare
Adictivo Whiskey Small Batch
Admiral Rodney Formidable Rum | Admiral's Formidable Rum
Admiral Rodney Princessa Rum | Admiral's Princess Rum
Admiral Rodney Royal Oak Rum | Admiral's Royal Oak Rum
Agwa de Bolivia Coco Leaf Liqueur | Agwa de Bolivia Herbal Liquor | Agwa Herbal Liqueur
Akashi Blended | Akashi Whisky Eigashima
Alacran Extra Añejo | Alacran Extra Añejo Extra Añejo
Alberta Premium Canadian Rye | Alberta Premium
Alexander Grappa | Bottega Grappa Alexander
Alipús San Andrés | Alipús de SN Andres
Alipús San Juan Mezcal | Alipús de San Jvan | Alipús Mezcal Joven San Juan
Alizé Bleu Passion | Alizé Bleu
Alizé Gold Passion | Alizé de France Gold
Alizé Red Passion | Alizé Red
Alto del Carmen Pisco Reservado | Alto del Carmen Alto Reservado | Alto del Carmen Reservado Pisco Chilean
Amador Whiskey Co. Double Barrel Wheat Bourbon & Chard | Amador Double Barrel Wheat Bourbon & Chardonnay
Aman Tequila Rosa Blanco | Aman Tequila Rosa
Amara Rossa Sicilian Amaro | Amarás Rossa Sicilian Amaro
Amarás Verde Mezcal Artist Label | Amarás Verde
Amarillo Aguardiente de Manzanares | Amarillo de Manzanares Sin Azucar Aguardiente
Amaro Braulio | Braulio Amaro Alpino
Amaro CioCiaro | Paolucci Amaro Ciociaro | Paolucci Amaro Ciociaro Extra Bitter | Amaro CioCiaro Bitter
Amarula Cream | Amarula Cream Liqueur
Amass California Vodka | Amass Vodka
American Anthem Vodka
American Born Moonshine Original White Lightning | American Born Original Moonshine
Amor Mio Reposado | Amor Mio Reposado Ceramic Cole
Amrut Neidhal | Single Malts of India Neidhal | Amrut Neidhal Single Malts of India
Amrut Peated Cask Strength Indian Single Malt Whisky | Amrut Peated Indian Single Malt Aged in Oak Barrels
anCnoc Peatheart Batch 1 | anCnoc Peatheart
Angostura 1787 15 Year Old | 1787 Angostura 15 Year Old
Ao Come Hell or High Water Whisky
Appleton Estate 8 Year Old Reserve | Appleton Estate Reserve
Ararat 3 Star 3 Year Old | Ararat Armenian 3 Year Old Brandy
Ararat 5 Star VS | Ararat 5 Star Armenian Brandy | Ararat 5 Year Old
Ardbeg Ardcore | Ardbeg Rdcore
Ardbeg Ardcore Committee Release | Ardbeg Rdcore Committee Release
Ardbeg Eureka | Ardbeg Eureka Naked
Arette Artesanal Suave Reposado
Arette Blanco | Arette Clasica Blanco
Arette Reposado | Arette Clasica Reposado
Aria Portland Dry Gin | Aria Classic Dry Gin
Armorik 10 Year Old | Armorik Breton Single Malt 10 Year Old
Arouz The Caffeine Shot Lakrits | Arouz The Caffeine Shot Licorice
Arran 18 Year Old | Arran 18 Year Old Limited Edition
Arrow Peach Schnapps
Arrow Watermelon Liqueur | Arrow Watermelon Smackers
Artenom 1414 Reposado Tequila | Tequila Artenom Selección 1414
Asbach Uralt | Asbach Uralt Brandy 3 Year Old
AsomBroso La Rosa Reposado | AsomBroso La Rosa
Aviation American Gin
Avión Reserva 44 Extra Añejo | Avión Reserva 44 44MONTHS
`;
