export const NAMES_M_TO_O = `
The Macallan 12 Year Old Double Cask | The Macallan Double Cask
The Macallan 1824 Series Ruby | The Macallan Ruby
The Macallan 1824 Series Sienna | The Macallan Sienna
The Macallan 30 Year Old Fine Oak
The Macallan 40 Year Old | The Macallan 40 Year Old Highland
The Macallan A Night on Earth The Finale
The Macallan Amber | The Macallan 1824 Series Amber
The Macallan Classic Cut 2022
The Macallan Distil Your World Hong Kong | The Macallan Your World Hong
The Macallan Distil Your World Paris | The Macallan Your World Paris Limited Edition
The Macallan Edition No. 2
The Macallan Edition No. 5 | The Macallan No. 5 Edition
The Macallan Estate | The Macallan Estate Reserve
The Macallan Fine Oak 18 Year Old
The Macallan Fine Oak 25 Year Old
The Macallan Harmony Collection Intense Arabica | The Macallan Harmony Collection No. 2
The Macallan Harmony Collection No. 3 | The Macallan Harmony Collection Amber Meadow
The Macallan Harmony Collection Vibrant Oak | The Macallan Harmony Collection No. 4
The Macallan Harmony Phoenix Honey Orchid Tea | The Macallan Harmony Collection No. 5
The Macallan Mario Testino | The Macallan Masters of Photography 5 Red
Macgregor Scotch | Clan MacGregor Scotch
Mackmyra Intelligens Ai 02 Swedish Single Malt Whisky | Mackmyra Intelligens
Mackmyra Skördetid Swedish Single Malt Whisky | Skördetid
MacNair's 12 Year Old Lum Reek Blended Malt Scotch | MacNair's Lum Reek 12 Year Old Peated Blended Malt
Madre Mezcal Ensamble | Madre Mezcal Espadín y Cuixe
Maestro Dobel 50 Cristalino | Maestro Dobel Cristalino
Maestro Dobel Añejo | Maestro Dobel MX Añejo Tequila
Maestro Dobel Diamante | Maestro Dobel Diamond | Maestro Dobel Diamond White Tequila
Maison Prunier 10 Year Old | Prunier 10 Year Old
Maison Prunier VS Cognac | Prunier VS
Maker's Mark Cask Strength | Maker's Mark Cask Strength Military Edition
Maker's Mark Wood Finishing Series BRT 02
Maker's Mark Wood Finishing Series BRT01 01 Limited Release | Maker's Mark Wood Finishing Series BRT 01
Malfy con Arancia Blood Orange Gin | Malfy Gin con Arancia
Malfy Rosa | Malfy Gin con Rosa
Malibu Black | Malibu Black Coconut Rum
Malibu Pineapple | Malibu Coconut Pineapple Juice
Malibu Tropical Banana | Mailbu Tropical Banana | Malibu Tropical Banana Rum
Manastirka Slivovitz Prokupac | Manastrka Prokupac Slivovitz 10 Year Old Brandy
Maraska Kruskovac | Maraska Kruskovac Pear Liqueur
Maraska Maraschino | Maraska Maraschino Cherry Liqueur
Maraska Nocelino Chocolate Liqueur | Maraska Nocelino
Maraska Slivovitz Plum | Maraska Slivovica | Sljivovica Old Plum Brandy Maraska Stara
Margaritaville Island Lime Distillery Spirit Special | Margaritaville Island Lime Tequila
Marie Brizard Apry Apricot Brandy | Marie Brizard Apry
Marie Brizard Blackberry Liqueur | Marie Brizard Blackberry
Marie Brizard Watermelon | Marie Brizard Watermelon Shot
Marionberry Whiskey | Eastside Marionberry Whiskey
Marquis de Sauval VS Armagnac | Sauval Armagnac VS Marquis de Sauval | Sauval Armagnac
Mars Iwai Whisky | Hombo Shuzo Mars Shinshu Iwai Whisky | Iwai Whisky
Martell Cordon Bleu Extra | Martell Cordon Bleu Extra Old
Martell VS | Martell VS Davido Afrobeats Edition | Martell VSSD
Martell VSOP | Martell Medaillon VSOP
Marzadro Le Diciotto Lune Grappa | Grappa Straveccia Le Diciotto Lune | Marzadro La Dicioto Lune
Marzadro Le Giare Amarone Grappa | Grappa Amarone Giare
Massenez Pear in Bottle Brandy | Massenez Poire William Poire Prisonniere | Massenez Williams Pear Eau de Vie with Prisoner Pear
Matusalem 15 Year Old Solera Gran Reserva | Matusalem Gran Reserva | Matusalem Gran Reserva Dom Republic
Matusalem Gran Reserva 18 | Matusalem GR Reserva 18 Year Old
Matusalem Gran Reserva 23 | Matusalem Gran Reserva Solera Blend 23
Matusalem Rum Clásico | Matusalem Clásico Solera Blend 10
Maxime Trijol Extra Grande Champagne | Maxime Trijol Extra Grand Champagne
MB Roland Kentucky Azul Reposado | MB Roland Kentucky Azul Reposa
McCarthy's 6 Year Old Oregon Single Malt Whiskey | McCarthy's American Single Malt 6 Year Old
McCormick Gin | McCormick London Style Gin Import | McCormick London Style Gin
McCormick Gold | McCormick Gold Tequila Special
McDowell's No. 1 Celebration | McDowells's No. 1 Celebration
McKenzie Pure Pot Still Whiskey | Finger Lakes McKenzie Pure Pot Still Whiskey
McQueen and the Violet Fog | McQueen and the Violet Fog Wiz Khalifa
McQueen and the Violet Fog Ultraviolet | McQueen Ultraviolet Edition Berry | McQueen Ultraviolet
Mercadier VSOP | Merecadier VSOP
Merlet Crème de Poire William | Merlet Crème de Poire
Merlet Sélection Saint Sauvant | Merlet Saint Sauvant Cognac
Metaxa 7 Stars | Metaxa Seven Star Greek Liqueur
Meteoro Mezcal Joven | Meteoro Mezcal Jovan
Methanol Moonshine | Methanol Moonshine 60th Knoxville Nationals | Methanol Moonshine 61st Knoxville 2022 | Methanol Moonshine Christmas 2021 | Methanol Moonshine Drivers Edition | Methanol Moonshine Imca Super Nationals Modified 2022 | Methanol Moonshine Imca Super Nationals Stockcar 2022 | Methanol Moonshine Knoxville Late Model Nationals | Methanol Moonshine Pa Posse
Methanol Moonshine Peach Corn Whiskey | Methanol Moonshine Peach Whiskey | Methanol Moonshine Peach Boone 2024 | Methanol Moonshine Peach Knoxville 2024
Meukow VS | Meukow Cognac de Luxe VS
Meukow VSOP | Meukow VSOP Superior | Meukow Cognac VSOP Red Edition
Meukow Xpresso | Meukow Xpresso Liqueur Café Cognac
Mezcal Unión El Viejo | Union Mezcal El Viejo
Mezcal Unión Uno | Union Uno Mezcal Joven
Mezcal Vago Espadín Emigdio Jarquin
Mezcal Vago Tobalá Emigdio Jarquin
Mezcales de Leyenda Guerrero | Mezcales de Leyenda Guererro
Michel Couvreur Blossoming Auld Sherried | Michel Courveur Blossoming Auld Sherried Whiskey
Michter's Barrel Strength Sour Mash Whiskey
Michter's Bourbon 20 Year Old | Michter's Single Barrel 20 Year Old
Michter's Toasted Barrel Rye | Michter's Toasted Barrel Strength Rye | Michter's US*1 Barrel Strength Toasted Barrel Rye
Michter's US*1 Bourbon
Michter's US*1 Sour Mash Whiskey | Michter's Us No. 1 Small Batch Sour Mash | Michter's US*1 Small Batch Original Sour Mash
Middle West Dark Pumpernickel Rye | Middle West Straight Rye Dark Pumpernickel
Midleton Very Rare | Midleton VR Vintage Release | Midleton Very Rare Bottled 11 13
Midnight Moon Lightning Lemonade | Midnight Moon Lemonade
Midnight Moon Original Moonshine 80 Proof | Midnight Moon Carolina Moonshine
Midnight Moon Peanut Butter Cup Moonshake
Midnight Moon Whiskey | Midnight Mooh Whiskey
Midwestern Dry Gin | J. Rieger & Co. Midwestern Dry Gin
Midwestern Premium Vodka | J. Rieger & Co. Premium Wheat Vodka
Milagro Select Barrel Reserve Añejo | Milagro Single Barrel Añejo
Milagro Select Barrel Reserve Reposado | Lejenda del Milagro Single Barrel Reserve Reposado | Milagro Select Barrel Reposado
Milagro Select Barrel Reserve Silver | Leyenda del Milagro Select Barrel Reserve Silver | Milagro Select Barrel Silver Tequila
Minke Irish Gin | Clonakilty Minke Gin
Mister Sam Tribute Whiskey | Mister Sam Sazerac | Mister Sam Whiskey
Mohawk Crème de Menthe Green | Mohawk Crème de MNT Green 30
Moletto Grappa Nebbiolo | Moletto Grappa D'Nebbiolo
Monarch Vodka 100 Proof | Monarch Vodka 100.0
Monopolowa Potato Vodka | Monopolowa White Label
Montana Blackfoot River Bourbon | Blackfoot River Bourbon
Montauk Rmrnrs Coconut | Montauk Rum Runners Coconut
Montelobos Espadín | Montelobos Mezcal Joven | Montelobos Mezcal Tequila White
Montenegro Lozova Rakija | Crnogorska Lozova Rakija
Montesierpe Pisco Acholado | Montesierpe Pisco Archolado
Montezuma Aztec Gold | Montezuma | Azteca Gold
Montezuma Blue Liqueur | Montezuma Blue Tequila Blend
Montezuma White | Azteca White
Mount Gay Eclipse | Mount Gay
Mount Gay Eclipse Silver | Mount Gay Silver
Mount Royal Light | Mount Royal Light Canadian Whisky
Moutai Yingbin Chiew | Kweichow Moutai Yingbin Chiew | Kweichow Moutai Yingbin | Moutai Yingbin | Guizhou Moutai Chiew Yinbin
Mozart White Chocolate Strawberry | Mozart Strawberry Cream Liqueur
Mr. Boston Crème de Menthe Green | Mr. Boston Crème de MNT Green
Mr. Boston Crème de Menthe White | Mr. Boston Crème de MNT White
Mr. Boston Wild Cherry Brandy | Mr. Boston Cherry Brandy
Myers's George T. Stagg Second Release
Myers's Platinum White | Myers's Platinum
Myers's Sazerac 18 Year Old | Myers's Sazerac Rye 18 Year Old
Naked Malt | Matthew Gloag Naked Malt
Nanuu Mezcal Espadín | Nanuu Mezcal Espadn
Natterjack Irish Whiskey Blend No. 1 | Natterjack Irish Whiskey
Natural Light Strawberry Lemonade Vodka | Natty Light Strawberry Lemonade
Navip Slivovitz | Navip Slivovitz Plum Brandy
Neisson Le Rhum Par Neisson | Neisson Le Rhum Agricole Blanc
Nelson Brothers Classic Bourbon | Nelson Brothers Classic Whiskey
Nelson Brothers Mourvedre Cask Whiskey | Nelson Brothers Whiskey Mourvedre Cask
Nelson's Green Brier Tennessee Whiskey | Nelson Brothers Green Brier Tennessee Whisky
New Holland Knickerbocker Blueberry Gin | New Holland Knickbocker Blueberry
New Holland Knickerbocker Lemon Basil Gin | New Holland Knickerbocker L Basil
New Riff Bourbon Barrel Kentucky Wild Gin | New Riff Bourbon Barreled Gin
Nikka Coffey Gin | Nikka Japanese Gin
Nikka Coffey Vodka | Nikka Japanese Vodka
Nikka Miyagikyo Single Malt | Miyagikyo Single Malt
Nikka Super Rare Old | Nikka Super Whisky
Niulanshan Chen Niang Baijiu | Niu Lan Shan Chen Niang Biajiu
Nixta Licor de Elote | Nixta Corn Liqueur
Nonino Amaro Riserva | Nonino Quintessentia Amaro Riserva
Nonino Grappa Lo Chardonnay in Barriques | Nonino Monovitigno Chardonnay
Nonino Monovitigno Souvignon | Monovitigno Il Sauvignon Blanc
Norden Aquavit | Norden Aquavit Original Tafel
North 40 Vodka | North Forty Vodka
Novo Fogo Barrel Aged Cachaça | Novo Fogo Cachaça Barrel Aged Gold | Novo Fogo Aged Cachaça 2 Year Old
Novo Fogo Silver Cachaça | Novo Fogo Cachaça Organic Silver Brazil
Nuestra Soledad Santa María Zoquitlán | Nuestra Soledad Sta Ma Zoquitlan Mezcal
Nuestra Soledad Santiago Matatlan | Nuestra Soledad Stgo. Matatlan
Number Juan Blanco | No. Juan Blanco Tequila
Number Juan Extra Añejo | No. Juan Extra Añejo
Number Juan Reposado | No. Juan Reposado
Nuvo Sparkling Liqueur | Nuvo Liqueur
Nux Alpina Walnut Liqueur | Nux Alpina
Oban 12 Year Old Special Release 2025 | Oban 12 Year Old SR
Oban 14 Year Old
Oban Bay Reserve Game of Thrones The Night's Watch | Got Night's Watch Oban | Game of Thrones The Nights Watch Oban
Oban Distillers Edition | Oban 1998 Distillers Edition Bottled in 2013 | Oban Distillers Edition 2018 | Oban Malt Distillers Edition 14 Year Old
Ocucaje | Ocucje
Ojo de Tigre Artesanal Mezcal | Ojo de Tigre Artisanal Mezcal
Old Camp Blended Whiskey | Old Camp Whiskey
Old Elk Blended Straight Bourbon | Old Elk Blend Straight Bourbon Elk Pour
Old Elk Cigar Cut Island Blended | Old Elk Cigar Cut Island Blend
Old Elk Infinity Blend Limited Edition | Old Elk Infinity Blend
Old Ezra 7 Year Old Rye | Oid Ezra 7 Year Old Rye | Old Ezra Rye 7 Year Old | Old Ezra Brooks 7 Year Old Straight Rye Whiskey
Old Fitzgerald Bottled in Bond Decanter 10 Year Old | Old Fitzgerald Bottled in Bond 10 Year Old 2024
Old Fitzgerald Bourbon 11 Year Old Bottled in Bond Decanter | Old Fitzgerald Bottled in Bond 11 Year Old Decanter Fall 2025 Release | Old Fitzgerald Bottled in Bond 11 Year Old Fall 24 Decanter
Old Grand-Dad 114 | Old Grand-Dad Special Select
Old Grand-Dad Bonded | Old Grand-Dad 100 Proof Bond Bourbon 4 Year Old
Old Huckleberry Bourbon 102 | Old Huckleberry Bourbon 102 6 Year Old
Old Monk XXX Rum 7 Year Old | Old Monk 7 Year Old Blended | Old Monk XXX Rum
Old Overholt Rye | Overholt Straight Rye Whiskey 3 Year Old
Old Parr 12 Year Old | Old Parr
Old Port Rum | Amrut Old Port Rum
Old Potrero 18th Century Style Whiskey | Old Potrero 18th Centurey
Old Pulteney 18 Year Old | Old Pulteney 18 Year Old Inver House Distillers Limited
Old Raj Gin 92 Proof | Cadenhead's Old Raj
Old Rip Van Winkle 25 Year Old | Old Rip Van Wrinkle 25 Year Old
Old Ripy Bourbon | Skyy Old Ripy
Old Route 8 | Old Route 8 Single Barrel Cask Strength
Old Smoky Pumpkin Spice | Ole Smoky Pumpkin Spice Cream
Old Smuggler | Old Smuggler 36 Months
Old Soul Bourbon Tintype No. 1 | Old Soul Type No. 1
Ole Smoky Bourbon Ball Cream Whiskey | Ole Smoky Bourbon Ball
Ole Smoky Butter Pecan Moonshine | Ole Smoky Butter Pecan Cream
Ole Smoky Mint Chocolate Chip Cream Whiskey | Ole Smoky Mint Chip Cream Whiskey
Ole Smoky Moonshine Mandarins | Ole Smoky Mandarin Orange Moonshine
Ole Smoky Moonshine Pickles | Ole Smoky Dill Pickle Moonshine
Ole Smoky Orange Shinesicle Cream | Ole Smoky Orange Shinesicle Moonshine
Ole Smoky Razzin' Berry Moonshine | Ole Smoky Sour Razzin Berry
Ole Smoky Straight Bourbon | Ole Smoky Straight Bourbon 4 Year Old
Ole Smoky Tennessee Mud Cream Liqueur | Ole Smoky Tennessee Mud Whiskey
Ollitas Blanco Tequila | Orendain Ollitas Blanco
Ollitas Reposado Tequila | Orendain Ollitas Reposado
Ophyum 23 Year Old
Opihr Oriental Spiced Gin | Opihr Gin
Orange County Distillery Bourbon | Orange Co. Distillery Bourbon
Oregon Spirit Distillers Rye | Oregon Spirit Rye 5 Year Old
Oregon Spirit Straight Bourbon | Oregon Spirit Bourbon 5 Year Old
Origenes Reserva 8 Year Old | Don Pancho Origenes 8 Year Old Rum
The Original II by Porfidio Añejo Extra 3 Year Old | Porfidio Extra Añejo 3 Year Old
Original Stroma | Pulteney Stroma Liqueur
Oro de Lidia Tequila Añejo | Oro de Lindia Tequila Añejo
Oro de Lidia Tequila Blanco | Oro de Lindia Tequila Blanco
Oro de Lidia Tequila Reposado | Oro de Lindia Tequila Reposado
Orphan Barrel Barterhouse 20 Year Old | Barterhouse 20 Year Old
Orphan Barrel Entrapment 25 Year Old | Entrapment 25 Year Old
Orphan Barrel Fanged Pursuit 17 Year Old | Fanged Pursuit Orphan Barrel 17 Year Old
Orphan Barrel Forged Oak | Forged Oak
Orphan Barrel Lost Prophet 22 Year Old | Lost Prophet 22 Year Old
Orphan Barrel Muckety-Muck 26 Year Old | Muckety Muck Single Grain 26 Year Old
Orphan Barrel Old Blowhard 26 Year Old | Old Blowhard 26 Year Old
Orphan Barrel Rhetoric 22 Year Old | Rhetoric 22 Year Old
Orphan Barrel Rhetoric 23 Year Old | Rhetoric 23 Year Old
Orphan Barrel Rhetoric 24 Year Old | Rhetoric 24 Year Old
Orphan Barrel The Gifted Horse | Gifted Horse
Owney's New York City Rum | Owney's Rum
`;
