export const NAMES_B = `
Bacardí 151 | Bacardí 151 Proof
Bacardí Añejo Cuatro | Bacardí 4 Year Old
Bacardí Coconut Rum | Bacardí Coco
Bacardí Gran Reserva Diez | Bacardí 10 Year Old
Bacardí Oakheart Spiced
Bacardí Pineapple Fusion | Bacardí Pineapple
Bacardí Raspberry | Bacardí Razz
Bacardí Reserva Ocho Rye Cask Finish | Bacardí Ocho 8 Year Old Rye
Bacardí Reserva Ocho Sevillian Orange Cask | Bacardí Sevillian Orange 8 Year Old
Bache-Gabrielsen Sérénité Extra | Bache-Gabrielsen Sérénité
Bache-Gabrielsen XO | Bache-Gabrielsen XO Fine Champagne
Bad Sweater Spiced Whiskey | Bad Swaeater Spiced Whiskey
Badel Stara Šljivovica | Hrvatska Stara Badel Sljivovica | Badel Stara Sljivovica Cro | Badel Stara Sljivovica Premium Selection
Badel Williams | Badel Williams Pear Brandy
Baileys Caramel Irish Cream | Baileys Caramel Flavour
Baileys Chocolate Cherry | Baileys Chocolate Cherry Irish Cream
Baileys Coffee Toffee Non Dairy | Baileys Coffee Toffee
Baileys Cookies and Creamy Non Dairy | Baileys Cookies & Cream
Baileys Salted Caramel | Baileys Salted Caramel Irish Cream
Balcones Texas 1 Single Malt | Balcones TX Single Malt Classic
Ballotin Chocolate Peanut Butter Cream | Ballotin Peanut Butter Whiskey Cream
Ballotin Chocolate Whiskey Caramel Turtle | Ballotin Chocolate Turtle
The Balvenie 12 Year Old Single Barrel
The Balvenie 15 Year Old Single Barrel Sherry Cask | The Balvenie 15 Year Old Sherry Cask | The Balvenie 15 Year Old Single Barrel
The Balvenie 25 Year Old
The Balvenie American Oak 12 Year Old | The Balvenie 12 Stories American Oak
The Balvenie DoubleWood 12 Year Old | The Balvenie DoubleWood
The Balvenie DoubleWood 25 Year Old
The Balvenie The Week of Peat 14 Year Old | The Balvenie 14 Stories Week of Peat | The Balvenie 14 Year Old Peet Week | The Balvenie 14 Year Old Stories
The Balvenie Tun 1509 Batch 3 | The Balvenie Tun 1509 Batch 3 William Grant & Sons
The Balvenie Tun 1509 Batch 5 | The Balvenie Tun 1509 Batch 5 William Grant & Sons
Banhez Ensamble | Banhez Joven Espadín & Barril Mezcal | Banhez Mezcal Joven
Banhez Mezcal Joven Pechuga | Banhez Pechuga Mezcal
Bar Pilot Cocoa Mint Vodka | Bar Pilot Coca Mint
Bardinet VSOP | Bardinet Napoléon French Brandy VSOP
Bardstown Bourbon Origin Rye Single Barrel | Bardstown Bourbon Rye Single Barrel
Bardstown Bourbon Origin Series High Wheat | Bardstown Bourbon Origin Wheated
Bareksten Botanical Gin | Bareksten Botanical Norweigian Gin
Barrell BCS Gray Label Bourbon Edition 6 | Barrell Craft Spirit Grey Edition 6
Barrell BCS Gray Label Seagrass | Barrell Craft Gray Seagrass Cask Strength
Barrell BCS Gray Label Seagrass 19 Year Old | Barrell Cask Strength Gray Seagrass 19 Year Old
Barrell Bourbon Batch 035 | Barrell Bourbon Batch No. 35
Barrell Bourbon Batch 037 | Barrell Bourbon Batch No. 37
Barrell Bourbon Batch 8B | Barrell Bourbon Batch No. 008B 8 Year Old
Barrell Dovetail Gold 140 Proof | Barrell BCS Gold Label Dovetail
Barrell Vantage Bourbon | Barrell Vintage Bourbon
Barrell Whiskey Batch 4 | Barrell Whiskey Batch No. 004 8 Year Old
Bäska Snaps Bittermens | Bäska Snaps med Malort
Bauchant Orange Liqueur | Bauchant Liqueur
Bayou Rum Select | Bayou Select Gold Rum
Beak & Skiff Applewood Gin | Beak & Stiff Applewood Gin
Beam's Eight Star | Beam's 8 Star BL Whiskey
Bearface 7 Year Old Triple Oak Canadian Whisky | Bearface Triple Oak Whisky
Belle de Brillet | Brillet Belle de Brillet Poir au Cognac
Belrose Citron Vodka | Belroseultra Premium Citron Vodka
Beluga Celebration Vodka | Beluga Noble Celebration
Beluga Gold Line | Beluga Gold Line Vodka in Leather
Beluga Noble Vodka | Beluga Noble Vodka 2025
Belvedere Dirty Brew | Belvedere Dirty Brew Vodka
Belvedere Organic Blackberry & Lemongrass | Belv Organic Blackberry & Lemongrass
Belvedere Organic Lemon & Basil | Belv Organic Lemon & Basil
Belvedere Organic Pear & Ginger | Belv Organic Pear & Ginger
Belvedere Vodka | Belvedere Chrome He | Belvedere Organic F1 | Belvedere Polish Vodka | Belvedere Vodka Formula 1 Limited Edition
Ben Nevis de Luxe Blend 12 Year Old | Ben Nevis de Luxe Blended 12 Year Old
Ben Nevis Macdonald's Glencoe 8 Year Old | Glencoe 8 Year Old
Ben Nevis Special Reserve | Ben Nevis Special Reserve Ceramic Decanter
Benchmark Old No. 8 | Benchmark Bourbon
Bénédictine B&B | B & B.D.O.M.
Benriach 25 Authenticus Peated | Benriach Authenticus 25 Year Old
Benriach Authenticus 30 Year Old
Benromach 40 Year Old | Gordon & MacPhail Benromach 40 Year Old Cask Strength
Benromach Organic Speyside
Berentzen Apple Liqueur | Berentzen Appel Liqueur | Apfel Korn Berentzen
Bergslagens Single Malt Whisky Sherry Darling Ferie Peat 6 Year Old | Sherry Darling Ferie Swedish Single Malt Whisky 6 Year Old
Bernheim Original Wheat Barrel Proof | Bernheim Barrel Proof
Bertha's Irish Revenge Gin | Bertha's Revenge Irish Milk Gin
Bib & Tucker 10 Year Old Bourbon
Big Bottom Barlow Port | Big Bottom Whiskey Port Cask Finish
Big Gin Bourbon Barreled | Big Gin Barreled Bourbon
Big Peat | Douglas Laing Remark Big Peat
The Big Smoke Heavily Peated Blended Malt Scotch
Black Bull 12 Year Old | Duncan Taylor Black Bull 12 Year Old | Black Bull 12 Year Old Blended Scotch
The Black Grouse | Matthew Gloag Black Grouse
Black Haus Blackberry Schnapps | Black Haus
Black Irish Irish Cream White Chocolate | Black Irish White Chocolate Cream
Black Irish Original | Black Irish Original Cream
Black Velvet Heritage Blend 20 Year Old | Black Velvet Canadian Why 20 Year Old Heritage Blend
Black Velvet Reserve | Black Velvet Reserve 8 Year Old
Black Velvet Signature 12 Year Old | Black Velvet Canadian Why 12 Year Old Signature
Blackened Rye The Lightning 2024 Edition | Blackened Rye The Lightning 24
Blade and Bow | Stitzel Weller Blade and Bow
Bloom Gin | Greenall's Bloom
Blue Chair Bay Coconut Rum | Blue Chair Bay Coconut 2018 | Blue Chair Bay Coconut Rum 2023 Commemorative
Blue Nectar Reposado Extra Blend | Blue Nectar Reposado
Blue Run Bourbon Custom Blueprint Series | Blue Run Blueprint Series Bourbon
Blue Spot 7 Year Old Cask Strength | Blue Spot Cask | Midleton Blue Spot
Boann Marsala Cask Single Pot Still | Boann Masala Single Pot Still
Bobby's Schiedam Dry Gin | Bobby's Scheidam Gin
Bokma Oude Friesche | Bokma Oude
Bols Advocaat | Advocaat | Advocaat Bols
Bols Apricot Brandy | Apricot Brandy Bols
Bols Blue Curaçao | Bols Blue
Bols Cherry Brandy | Cherry Brandy Bols
Bols Crème de Banana | Bols Crème de Bananes | Bols Banana
Bols Gold Strike | Gold Strike
Bols Orange Curaçao | Bols Orange
Bols Peppermint Green | Bols Peppermint
Bols Vodka | Bols Amsterdam Vodka
Bombay Sapphire | Bombay Basquiat Limited Edition | Bombay Sapphire Gin Spray Can | Bombay Sapphire Laverstoke Mill Limited Edition
Bombay Sapphire Sunset
Boodles Rhubarb Strawberry British Gin | Boodles Rhubarb Strawberry Gin
Booth's Finest Old Gin | Booth's Gin Cask Mellowed
Bootlegger 21 Bourbon | Bootlegger 21 New York Bourbon
Borgata Dubai Chocolate Liqueur
Borgata White Chocolate Liqueur
Borghetti Caffé Espresso | Borghetti di Vero Caffé Espresso | Borghetti di Vero Espresso Liqueur
Botran No. 12 Solera Rum | Botran Reserva Superior No. 12
Botran Reserva Especial No. 15 | Botran Sistema 15 Solera Reserva
Bottega Pistacchio Liqueur | Bottega Pistaschio Liqueur
Boulard Calvados XO Auguste | Boulard XO Calvados Pays d'Auge
Boulard VSOP Bourbon Cask Finish
Bowman Brothers Bourbon | Bowman Brothers Whiskey
Bowmore 12 Year Old | Bowmore 12 Year Old Previously 10 Year Old
Bowmore Vault 1st Edition | Bowmore Vault Edition Atlantic Sea Salt
Bozal Borrego Mezcal | Bozal Borrego Sacrificio Mezcal
Bozal Cuishe Mezcal | Bozal Cuixie
Bozal Iberico Mezcal | Bozal Iberico Sacrificio Mezcal
Bozal Madrecuishe | Bozal Madrecuishe Single Maguey
Bozal Pechuga Mezcal | Bozal Pechuga Sacrificio Mezcal
Bozal Tepeztate Single Maguey | Bozal Tepeztate Single Maugay
Braastad Organic Cognac Finest VSOP | Braastad Organic Cognac
Brancoveanu VSOP | Brancoveanu V.O.S.P.
Breckenridge High Proof Whiskey Blend | Breckenridge Distillers High Proof Blend Bourbon
Breckenridge Madeira Cask | Breckenridge Madeira Finish
Breckenridge Reserve Blend | Breckenridge Bourbon Reserve Blend Delta
Breckenridge Reserve Blend Beta
Breckenridge Whiskey PX Sherry Cask Finish | Breckenridge Whiskey PX Cask
Brenne Ten | Brenne Ten Vintage Whiskey
Broken Top Ridgeline Rye | Broken Top Rye Whiskey
Broker's London Dry Gin | Broker's English Gin UK
Brother's Bond Regenerative Grain Bourbon | Brother's Bond Regenerativ Straight Bourbon
Brown Sugar Bourbon | BSB Brown Sugar Bourbon 60
Brown Sugar Bourbon 70 | BSB 70 Whiskey
Brugal 1888 | Brugal 1888 Gran Reserva Edición Limitada
Brugal Extra Viejo | Brugal Extra Veijo Rum
Brugal XV Ron Reserva | Brugal XV Rum
Bruichladdich Bere Barley
Bruichladdich Black Art 10.1 | Bruichladdich Black Art 10
Bruichladdich Black Art 11.1 | Bruichladdich Black Art 11
Bruichladdich Islay Barley
BSB 103 Brown Sugar Bourbon | Heritage BSB
Bubba's Burnt Sugar Whiskey | Bubba's Secret Stills Burnt Sugar Whiskey
Bubba's Marshmallow Chocolate Whiskey | Bubba's Secret Stills Marshmallow Chocolate Whiskey
Buffalo Trace Bourbon Cream | Buffalo Trace Liqueur
Buffalo Trace White Dog Mash No. 1 | White Dog Mash No. 1
Buffalo Trace White Dog Rye Mash | White Dog Straight Rye | White Dog Straight Rye White | Buffalo Trace White Dog Rye
Buffalo Trace White Dog Wheated Mash | White Dog Wheated Mash | Buffalo Trace White Dog Wheat
Bulldog London Dry Gin | Bulldog Gin England
Bulleit Bourbon Bottled in Bond | Bulleit Bottled in Bond Season 2 | Bulleit Bourbon Bottled in Bond Y2
Bumbu XO | Bumbu X0 Rum
Bunnahabhain 18 Year Old | Bunnahabhain XVIII
Bunnahabhain Toiteach Islay | Bunnahabhain Toiteach Unchillfiltered
Burnett's Vodka | Burnett's Vodka RD
Bushmills Black Bush | Bushmills Black
Bushmills Original | Bushmills Triple Distilled
Bushmills Prohibition Recipe | Bushmills Peaky Blinders
Buzzard's Roost Bottled in Bond | Buzzard's Roost Bottled n Bond
Buzzard's Roost Toasted French Oak Bourbon | Buzzards Toasted French Oak Bourbon
By the Dutch Dry Gin
`;
