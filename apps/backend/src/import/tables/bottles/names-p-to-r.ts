export const NAMES_P_TO_R = `
Pancho Villa Gold | Pancho Villa Gold Tequila Specialit
Pango Rhum | Rhum Barbancourt Pango
Papalin Jamaica 7 Year Old | Papalin Pot Still Rum 7 Year Old
Papa's Pilar Blonde Rum | Papa's Pilar Blonde Rum 7
Papa's Pilar Dark Rum | Papa's Pilar Dark Rum 24
Pappy Van Winkle's Family Reserve 15 Year Old | Old Rip Van Winkle 15 Year Old
Pappy Van Winkle's Family Reserve 20 Year Old | Old Rip Van Winkle 20 Year Old
Paqui Añejo | Pacqui Añejo
Paqui Reposado | Pacqui Reposado
Paqui Silver | Pacqui Silver
Parker's Heritage Collection 18th Edition | Parker's Heritage Collection BF 18ED
Parker's Heritage Collection 19th Edition | Parker's Heritage Collection Cask Strength 19ED
Partida Elegante Extra Añejo | Partida Elegante Tequila
Patrón Citrónge | Patrón Citrónge Extra Fine | Citronge Orange Liqueur
Patrón Citrónge Pineapple
Patrón El Cielo Silver | Patrón El Cielo
Patrón Reposado Barrel Select | Patrón Reposado Barrel Select Longhorn
Paul John Classic Select Cask | Paul John Classic
Paul John Kanya Whisky | Kanya John Distilleries
Paul Masson Grande Amber Brandy VS | Paul Masson Grande Amber
Paul Masson Grande Amber VSOP | Paul Masson GR Amber VSOP
Paul Masson Mango Grande Amber Brandy | Paul Masson Mango Brandy
PB & W Peanut Butter Whiskey | PB & W Whiskey
Peach Street Colorado Straight Bourbon 2 Year Old | Colorado Straight Bourbon
Pearl Pomegranate | Pearl Persephone Pomegranate Vodka
Pearl Vodka Black | Pearl Canadian Vodka
Peerless Small Batch Rye | Kentucky Peerless Straight Rye Why Small Batch
Peligroso Cinnamon | Peligroso Cinnamon Tequila
Penderyn Madeira Finish | Penderyn Welsh Why.
Pendleton | Pendleton Le WNP15 | Pendleton Military Edition | Pendleton Vikings | Pendleton Original
Pendleton 1910 10 Year Old Bourbon | Pendleton 1910 Bourbon
Pendleton 1910 12 Year Old Rye | Pendleton 1910 | Hood River 12 Year Old Canadian Rye 1910
Penelope Architects of Golf No. 2 Hole 4 6 | Penelope Architects of Golf 2
Penelope Project X Cognac Cask Barrel | Penelope Project X Cognac Cask
Penelope Project X Maple Brûlée Rye | Penelope Proof X Maple Brûlée Rye
Pennsylvania Dutch Chocolate Cream | Pennsylvania Dutch Chocolate
Pennsylvania Dutch Peanut Butter Cream | Pennsylvania Dutch Peanut Butter
Pennsylvania Dutch Peppermint Bark | Pennsylvania Dutch Pepmint Bark
Pennsylvania Dutch Salted Caramel | Pennsylvania Dutch Salt Caramel | Penns Dutch Salted Caramel Cream
Pernod | Pernod Anise Liqueur
Pernod Absinthe | Pernod D'Absinthe
Phillips Blackberry Brandy | Phillips Blackberry FL Brandy
Phillips Ginger Brandy | Phillips Brandy FL Ginger
Phillips Prairie Cucumber Organic | Prairie Organic Cucumber Vodka
Pierre Ferrand 1840 Original Formula | Pierre Ferrand Cognac 1840
Pierre Ferrand Sélection des Anges | Pierre Ferrand Cognac S.D.A.
Pike Creek Whisky 10 Year Old | Pike Creek 10 Year Old Double Barrelled | Pike Creek Canadian Whiskey
Pimm's No. 1 | Pimm's Cup | Pimm's No. 1 Cup
Pink Whitney | New Amsterdam Pink Whitney Vodka | New Amsterdam Pink Whitney Clear
Pinnacle Chocolate Whipped | Pinnacle Chocolate Whipped Chocolate Whip
Pinnacle Cinnamon Roll | Pinnacle Cinnamon Cinnamon Roll
Pinnacle County Fair Cotton Candy | Pinnacle County Fair Cotton
Pinnacle Orange Whipped | Pinnacle Orange Whipped Orange Whip
Pinnacle Vodka | Pinnacle Red White and Blue Limited Edition
Pinnacle Whipped | Pinnacle Whipped Cream Vodka
Pisco Logia Quebranta | Piscologia Pisco
Pittyvaich 1992 30 Year Old | Pittyvaich 1922 30 Year Old
Planat VS Select | Planat VS
Planteray Cut & Dry Coconut | Planteray Rum Cut & Dry Coconut | Planteray Cut and Dry
Planteray Grande Reserve Barbados
Planteray O.F.T.D. | Planteray OFTD Overproof Rum
Planteray St. Lucia 2005 | Planteray St. Lucui A 2005
Planteray Stiggins Pineapple | Planteray Rum Stiggins Pineapple | Planteray Pineapple
Planteray XO 20th Anniversary | Planteray Rum BB XO 20th Anniversary | Planteray XO 2OTH Anniversary Rum
Platinum 7X Vodka | Platinum 7 | Platinum 7X Vodka Candy Cane
Platte Valley Corn Whiskey | Platte Valley Moonshine | Platte Valley Moonshine 3 Year Old Ob
Plymouth Gin | Black Friars Plymouth Batch
Plymouth Honey Gin | Plymouth Black Bee Honey Gin
Poli Grappa Cleopatra Prosecco Oro | Cleopatra Grappa Prosecco Oro
Pollinator Conserv Texas Sotol | Desert Door Conservation Series Pollinator
Polly's Casks | Alexander Murray Polly's Cask
Port Askaig 28 Year Old | Port Askaig 28 Yeras
Port Charlotte 10 Year Old | Bruichladdich PC 10 Year Old
Port Charlotte Islay Barley | Bruichladdich PC Islay Barley
Port Charlotte Islay Barley 2012 | Bruichladdich PC Islay Barley 2012
Port Charlotte Scottish Barley | Bruichladdich PT Charlotte Scottish Barley Heavily Peated
Powers Gold Label | Powers
Powers John's Lane 12 Year Old Irish Whiskey | Powers 12 Year Old
Prairie Organic Gin | Prairie Gin
Prairie Organic Vodka | Prairie Vodka
Praline Pecan Liqueur | Praline Liqueur
Presidente Brandy | Pedro Domecq Presidente | Presidente Grape Brandy Pedro Domecq | Presidente Solera
Prunier Liqueur à l'Orange
Pueblo Viejo Blanco 104 Tequila | Pueblo Veijo Blanco
Puerto Vallarta Gold Tequila | Puerto Vallarta
Puncher's Chance Bourbon | Puncher's Chance Bruce Buffer
Purity Vodka Connoisseur 51 Reserve | Purity Vodka 51
Purity Vodka Ultra 34 Premium | Purity Vodka 34
Pusser's British Navy 15 Year Old | Pusser's Rum Nelson's Blood 15 Year Old
Pusser's British Navy Rum | British Navy Pusser's Rum
Pusser's Gunpowder Proof | Pusser's Gunpowder Proof Rum | Pusser's Rum British Navy
Pyrat XO Reserve | Pyrat Planters Gold XO Reserve Anguillan
The Quiet Man | The Quiet Man Blended Irish Whiskey
R. Jelínek Fernet | R Jelenik Fernet
Rabbit Hole Boxergrail FC 8 Year Old | Rabbit Hole Boxergrail 8 Year Old
Rabbit Hole Boxergrail Straight Rye Whiskey | Rabbit Hole Boxergrail
Rabbit Hole Dareringer | Rabbit Hole PX Sherry Cask Bourbon
Rabbit Hole Founder's Mizunara | Rabbit Hole Mizunara
Rabbit Hole Heigold Single Barrel | Rabbit Hole Heigold Barrel 218K10 | Rabbit Hole Heigold BRL118K10A | Rabbit Hole Heigold BRL118L08B
Rebel 100 6 Year Old Bottled in Bond Single Barrel | Rebel Bottled in Bond Single Barrel
Rebel Bourbon Small Batch Reserve | Rebel Small Batch Reserve Bourbon
Rebel Butter Pecan Cream | Rebel Butter Pecan
Rebel Cask Strength | Rebel Cask Strength Single Barrel
Rebel Stave Finish Collection Pure Vanilla | Rebel Stave Finish Collection Pure Vanil
Redbreast 12 Year Old Cask Strength
Redemption High Rye Bourbon Barrel Proof 10 Year Old | Redemption High Rye Bourbon Barrel Proof
Redemption Rye | Redemption Rye 4 Year Old
Redwood Empire Bottled in Bond Grizzly Beast Bourbon | Redwood Grizzly Beast Bottle in Bound Bourbon Batch 3 | Redwood Empire Grizzly Beast
Redwood Empire Screaming Titan Wheated Bourbon | Redwood Empire Screaming Titan
Redwood Empire Van Duzen High Malt Rye Whiskey | Redwood Empire Vanduzzen
Remus Gatsby Reserve Cask Strength 2025 | Remus Gatsby 2025
Remus Highest Rye Bourbon | Remus High West Rye | Remus High West Rye Bourbon
Rémy Martin Louis XIII | Rémy Martin Lxiii | Rémy Martin Louis XIII 2526 Horse
Rémy Martin V | Remy V
Renault Carte Noire Extra | Renault Carte Noire Extra Old
Reserva de MFM Small Batch Plata | MFM Small Batch Plata
Reserva de MFM Small Batch Reposado | MFM Small Batch Reposado
Revel Stoke Crackberry Blackberry | Revel Stoke Blackberry Whisky
Revel Stoke Lei'd Pineapple | Revel Stoke Roasted Pineapple
Revel Stoke Nutcrusher Peanut Butter Whisky | Revel Stoke Peanut Butter
Revel Stoke Roadkill Cherry | Revel Stoke Cherry
Revel Stoke Smokescreen Smoked Vanilla | Revel Stoke Smoked Vanilla
The Reverend Dan Call Sour Mash Whiskey | The Reverend D. Cally Sour Mash
Rhum Barbancourt 3 Star | Rhum Barbancourt 3 Rhum 4 Year Old | Rhum Barbancourt 3 Star 4 Year Old Oak Aged
Rhum Barbancourt 8 Year Old | Rhum Barbancourt Reserve Special
Rhum Clément Cuvée Homère | Homere Clement | Rhum Clément Cuvée Homere Aged Rum
Rhum J.M Blanc | Rhum J.M White Rum Martinique
Rhum J.M VSOP | JM VSOP
Ricard Pastis | Ricard Anise Liqueur | Ricard Pastis de Marseille
Rich & Rare | Canadian Rich and Rare
Rich & Rare Caramel | Canadian Rich & Rare Caramel
Rich & Rare Reserve | Canadian Rich and Rare Reserve
Rio Grande Gold | Rio Grande Gold Tequila Special
Rittenhouse Rye | Rittenhouse | Rittenhouse Rye Whiskey 250th Commemorative Edition
River Antoine Royal Grenadian Rum | Rivers Royal Grenadian Antoine
R.L. Seale's Finest Rum 10 Year Old | R.L. Seale's 10 Year Old
Robert Burns Single Malt Scotch | Arran Robert Burns
Roca Patrón Silver | Patrón Roca Silver
Rock n Roll Tequila Guitar Mango | Rock n Roll Tequila Mango
Rock n Roll Tequila Platinum | Rock n Roll Platinum Guitar | Rock n Roll Tequila Guitar Platinum Blue
Rod and Rifle Bourbon | Rod and Rifle Whiskey
Roger Clynes Mexican Moonshine Silver Tequila | Roger Clyne Mex Moonshine Silver
Roger Groult Venerable | Calvados du Pays d'Auge Vénérable
Rogue Pinot Spruce Gin | Rogue Pink Spruce Gin
Roknar Minnesota Rye Whiskey Sauternes Cask
Roknar Rye Whiskey | Roknar Minnesota Rye Whiskey
Roku Gin Minori | Roku Gin Minori Select
Rolling River Aquavit Old Ole Bjorkevoll | Rolling River Aquavit Ole Bjorkevoll
Rolling River Hot Habanero Vodka | Rolling River Habanero Vodka
Rolling River Wild Boar Aquavit | Rolling River Aquavit Wild Boar
Ron Abuelo Añejo | Ron Abuelo Añejo Panamanian Rum
Ron Abuelo Añejo 12 Year Old | Ron Abuelo 12 Year Old | Ron Abuelo 12 Year Old Gran Reserva
Ron Abuelo Añejo 7 Year Old | Ron Abuelo 7 Year Old Reserva Superior
Ron Abuelo Napoléon Cognac Cask 15 Year Old | Ron Abuelo XV Años Napoléon Cognac Cask Finish
Ron Abuelo Oloroso Sherry Cask 15 Year Old | Ron Abuelo XV Años Oloroso Sherry Cask Finish
Ron Abuelo Tawny Port Cask 15 Year Old | Ron Abuelo XV Años Tawny Port Cask Finish
Ron Centenario 12 Year Old Gran Legado | Centenario Rum Gran Legado 12 Year Old | Ron Centenario 12 Year Old
Ron Centenario 20 Year Old Fundacion Rum | Ron Centenario Rum 20 Year Old
Ron Centenario 25 Year Old Gran Reserva | Centenario Rum Gran Reserva 25 Year Old
Ron Cubay Carta Blanca 14 Year Old | Ron Cubay Carta Blanca
Ron del Barrilito 3 Star | Ron del Barrilito Superior Especial | Ron del Barrilito Three Star Superior Especial
Ron del Barrilito Two Star | Ron del Barrilito Two Star Calidad Extra
Ron Viejo de Caldas 8 Year Old Grand Reserve | Ron Viejo de Caldas 8 Year Old
Ron Zacapa 23 | Ron Zacapa Palm Leaves | Ron Zacapa Gran Reserva
Rondiaz Rum Spiced | Ron Diaz Spiced
Rosaluna Artesanal Organic Mezcal | Rosaluna Artesanal Mezcal Joven Espadín
Roseisle 12 Year Old Special Release 2023 | Roseisle Cask Strength 12 Year Old
Roseisle 14 Year Old Special Release 2025 | Roseisle 14 Year Old SR
Royal Brackla 21 Year Old
Royal Combier | Royal Combier Grande Liqueur
Royal Lochnagar 12 Year Old Game of Thrones House Baratheon | Got Baratheon Royal Lochnagar
Royal Lochnagar Select Reserve | Royal Lochnagar Special Reserve
Royal Salute 21 Year Old | Royal Salute | Chivas Regal Brothers 21 Year Old Royal Salute
Royal Salute Miami Polo 21 Year Old | Chivas Regal Brothers 21 Year Old Royal Salute Miami Polo Edition
Royale Montaine Orange Liqueur | Royal Montaine
Rujero Singani | Rujeo Singani
RumChata | RumChata Horchata Cream Liqueur Rum Base | RumChata Gochatas | RumChata Minichatas Creamer Cups
Rumple Minze Peppermint | Rumple Minze
Ruskova Orange Pineapple Vodka | Ruskova Orance Pineapple Vodka
Russell's Reserve Bourbon 13 Year Old | Russell's Reserve 13 Year Old Barrel Proof
Ryan's Cream | Ryan's Original Cream
Ryan's S'mores | Ryan's Cream S'mores
Ryder Cup 2025 Bethpage Black Cherry Limeade Moonshine | Ryder Cup 2025 Cherry Limeade
`;
