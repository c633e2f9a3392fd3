import { list } from "../list";

/** Packs, cocktails, shops' own barrels and names past mending, which no rule catches. Model-written. */
export const LEFT_OUT = list(`
  1792 Bottled in Bond Bourbon Barrel, 1792 Bottled in Bond Single Barrel Select
  1792 Full Proof Single Barrel Select, 1792 Single Barrel Bourbon Single Barrel Select
  1792 Small Batch Single Barrel Select, 24 Cognacs
  25 Rums The Original Rum Box, 7 8 Year Old Obtainium Light Whiskey
  Altamar Tequila Ochoextra Añejo, Arrow White
  Bardstown Collab Wvgbc, Barrel & Tide Formally Ao Single Malt
  Barrel Bourbon Batch 033, Barrel Bourbon Batch 034
  Barrel Bourbon Batch 24, Barrel Bourbon Vintage
  Barrel Craft Spirits Bourbon, Barrel Craft Spirits Gray Label Dovetail
  Barrel Sherry Cask Finish Cask Strength 8 Year Old Straight Bourbon, Barrel Single Barrel Bourbon
  Barrel Strength Rye in Islay Barrels, Barrell Bourbon Barrell Strength 5 Year Old
  Barrell Craft Spirits Private Release Bourbon D89R, Barrell Craft Spirits Single Barrel Bourbon Z6E5
  Bartender Trading Co. Rum Runner, Bartender's Trading Co. Tequila Sunrise
  Basil Hayden Ol, Black Chai Havrevodka Destillerad med Svart Te Bergamott Lotusblomma
  Black Snack Vat No. 3 First Venom, Black Snack Vat No. 5 First Venom
  Blanton's Gold Single Barrel Select, Blanton's Single Barrel Select
  Bluegrass Toast Oak Single Barrel Barrel Bourbon, The Botanist 22 Year Old
  Bowmore Box, Briottet Breme
  Brænderiet Enghaven Porse, Buffalo Trace Experimental Collection 12 Year Old Bourbon Aged On
  Buffalo Trace Experimental Collection Rye Bourbon Entry Proof Compass Box, Buffalo Trace Single Barrel Select
  Bulleit Single Barrel Fareway Fleur Dr., Bullhead Bourbon 3MO
  Bullhead Bourbon Aged Less Than 4 Year Old, Calico Jack
  Caol Lla 10 Year Old, Caribou Crossing Single Barrel Select Canadian Whisky
  Casamigos Blanco and Reposado, Classic Malts Coastal Collection
  Comisario Blanco Dia de Mortas, Corazón de Agave Reposado Single Barrel
  Corazón Exp Reposado Cypb, Corazón Extra Añejo Single Barrel Select
  Crater Lake Est. Gin 2017, Crater Lake Estate Gin 2016
  Crown Royal Apple and Peach, Dark Arts Bourbon Red Straight Finished Wi
  Dark Arts Bourbon with French Oak Crème Brûlée, Dark Arts Rye Green Straight Rye Finished
  Dark Arts Whiskey Finished in Maple Syrup Barrels Wi, Dartigalonge
  DC Camo Butcher's Cut Bourbon, DC Homegrown Rye Sherry Barrel
  Del Maguey Single Village, Desgin
  DG Single Barrel Rye Cask, Distillerie Les Fils Demile Pernot Solstandet
  Distillerie Paul Devoille, Distiller's Reserve
  Dom. d'Esperance Bas-Armagnac 1998, Double Barrel Bourbon
  Dr. McGillicuddy's Assortmen, Dr. McGillicuddy's Mentholmn
  Dulce Vida Blanco Tequila 80 Proof, Duncan Taylor Dimensions Lwood
  Duncan Taylor Octave 1997 J Quick, Duncan Taylor Octave Aultmore 2008 Year
  Duncan Taylor Rarest, Duncan Taylor Single Caol Lla 1983
  Dutch Courage Gin Mix, Eagle Rare Single Barrel Select
  E.H. Taylor Single Barrel Single Barrel Select, Ei Silencio
  El Jolgorio Back Bar, El Mayor Exr Añejo Rebel 10 Barrel
  Elijah Craig Barrel Proof Toasted Private, Elijah Craig Michigan Select Single Barrel
  Elijah Craig Straight Rye Syrup Jig, Ellicott Distillery Agronomist The Whiskey
  Elmer T. Lee Single Barrel Select, Erza Brooks Liqueur
  Essential 1800 Beth Campbell Silver Tequila Reserva, Essential 1800 Nicole Cohen Silver Tequila Reserva
  Essential 1800 Rebecca Chamberlain Silver Tequila Reserva, Essential 1800 Vincent Szarek Silver Tequila Reserva
  Essential 1800 William Betts Silver Tequila Reserva, Et No. 1
  Ethyl Alcohol Bruno Distillers Limited, Ezra Books Stave Finish Col Fodc
  Forty Creek, Foundry Whiskey Custom
  Four Roses Single Batch Limited Private Select, The Glenlivet Tomintoul Speyside 10 Year Old
  Godet Cognac Finish Bois 1971, Godet Cognac Finish Bois 1981
  Godet Excellence to Cognac, Gordon & MacPhail Tiddy Canadian Liqueur
  Hampden Estate 8 Marks Collection Rum, Handy & Schiller Triple Oaked Old Fashioned
  Handy Schiller Old Fashioned, HDC Dual Barrel Bourbon Old Fashioned
  HDC Dual Barrel Rye Old Fashioned, Heaven Hill Heritage Collection
  Henri Bardoiun Pastis, High West Barrel Finished Old Fashioned
  Highland Signatory Single Malt Scotch Allt A Bahainne 1995, Highland Signatory Single Malt Scotch Benrinnes 1997
  Highland Signatory Single Malt Scotch Glenburgie 1995, Highland Signatory Single Malt Scotch Inchmurrin 1996
  Ice Box, Ingmars Pruttare 1 7
  Instructional Rodeo Hat Reposado, Interboro & Ales Transboro
  Interboro Spirts & Ales One Jack, Jack Daniel's 4 Year Old Rye Single Barrel
  Jack Daniel's Corsets Whips & Honey Whiskey, Jack Daniel's Single Barrel Cask No. 1008
  Jack Daniel's Single Barrel Cask No. 1036, Jefferson's Ocean Aged Bitters
  Jeremiah Weed Bourbon St. Swe Tea, Jim Beam 12 Seasons
  John Dekuyper & Sons 03 Premium Kosher, Journeyman Siver Cross Whiskey
  Jules Belin Marc Vieu A La Cloche, Jura Scotch
  Knob Creek Single Barrel Cask 17358, Knob Creek Single Barrel Cask 18011C
  Kōloa Kaval Rum, The Last Drop Drew Mville Kentucky Straight Whiskey
  The Latitude 55 Proof, Latvias Balzams
  Limoncello, Los Siete Misterios
  The Macallan Curiously Small Stills, The Macallan Exceptional Oak Casks
  The Macallan Exceptional Single, The Macallan Natural Colour
  The Macallan Peerless Spirit, The Macallan Spiritual Home
  Maker's Mark Private Select Barrel 8237, Maker's Mark Private Select Barrel 8238
  Maker's Mark Private Select Kentucky Apple Crumble, Maker's Mark Private Select Spiced Kentucky Toffee
  Marie Framboise, Martell
  Methanol Moonshine 2023 Imca Super Nationals, Methanol Moonshine 62nd Knoxville 2023
  Metropolitan White Metropolitan White, Montauk Rmrnrs Citrus
  Mulassano Bianco, Mulassano Extra Dry
  Mulassano Rosso, Napoléon XO
  New York Brand Long Isl Iced Tea, Novo Fogo Sparkling Caipirnha
  Oak & Eden 4 Grain Fo Ol & C, Of Amarone Barrique
  Old Stagg Whiskey, Ole Cocktail Co. Ole Tequila Blanco
  Original Jel Shot Company Banana Blast', Original Jel Shot Company Peach Bum
  Padre Azul, Padrecito
  Palenqueros Valente Garcia Mad, Parejo Arrieta Stoli Leiophyllum
  Parejo Bienvenido Stoli Wheeleri, Parejo Juan STL Wheeleri
  Patty Green Whiskey Distiller Purple Karma Bar, Peg Leg Porker Spirit of America American 250th Bday Le Bourbon
  Phantom Spirits Mikkeller Beer Geek Vanilla Shake Cask 4 Year Old, Philbert Rare Finish Cognac PC Sautern
  PiggyBack Single Barrel Bourbon Barstool, Planteray Experience
  PM Spirits Out Mic Drop 2, PM Spirits Out Mic Drop 8 Year Old
  Prince KARDU'3 Years' Georgia VS, The QuintEssential Single Cask Series
  The QuintEssential Special Release, The QuintEssential Special Release Untitled Cigar Malt Proof
  Rak Island Snow Wheat New York Wheat Whiskey, Rapid River Tequila with Nat
  RD1 Bourbon Amburana WD 10 Year Old, Reserve Straight Bourbon
  Riedlin Brilliant Weinhefebrand Kuntz Riedlin Wineexport 2013, Rolling River Aqua. BRN Bear
  Rolling River Aqua. Old Goat, Rolling River Scorp Pepr Hot
  Rolling River Scorp Pepr Mild, Samalens 1978 1988 1998
  Santo Cuviso Prohibito DC, Sazerac Rye 100 Proof Single Barrel Select
  Sazerac Rye 6 Year Old Single Barrel Select, Sazerac Whiskey
  Signatory Vintage Ben Caol Ila 2003, Signatory Vintage Caol Ilacask Strength 1983
  Sixth, SMWS Cask 116 Proof
  St. Elmo Steak House Old Fash, St. Julian Reserve Pinap Ud Cake
  Stagg Single Barrel Select Bourbon, Starlight Bourbon Finished in Blueberry
  Starlight Bourbon Finished in Champagne, Starlight Bourbon Finished in Maple Syrup
  Starlight Bourbon Finished in Napa Cabernet, Starlight Bourbon Finished in Peach Brand
  Starlight Bourbon Finished in Spanish Brandy, Starlight Cigar Batch Bourbon Finished
  Stellum Single Barrel Bourbon Perseus L3, Stellum Single Barrel Rye Serpens P9
  Stenborgare & Möja Taffelbrännvin, Stout Reserve
  Stoutridge Geneverstyle, Svenska Nubbar
  Taconic Whiskey Specalties, Tooters Blue Kamikazi
  Traverse City Whiskey 4 Year Old Jar Cherry, Traverse City Whiskey Cherry & Mixer
  Traverse City Whiskey Co. Finishing Series High Ryepx Sherry, TTG Camus Ile de Re 11 Year Old
  Unrestricted Wheated Straight Bourbon Bottled, V Agua Lemon Lime
  Virgil Kaine SWB.HR.516 Ashcat, Weller Antique Single Barrel Select
  Weller Full Proof Single Barrel Select, Weller Special Reserve Single Barrel Select
  Wonderland Folds Honor Blood Straight, Wonderland Lemongrass & Seasal
  Woodford Reserve Pers.el. A/b/c, Yankee Distillers Rye Whiskey Age
`);
