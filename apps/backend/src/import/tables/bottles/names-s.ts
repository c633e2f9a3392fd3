export const NAMES_S = `
Saan | Saan Soju
Saero Zero Sugar | Chum Churum Saero Soju
Sailor Jerry Spiced | Sailor Jerry Spiced Navy Rum
Salers Gentiane Liqueur
Saltwater Woody Grilled Pineapple | Saltwater Woody Grilled Pnaple
Samaroli 1998 Caribbean Soul
Samaroli Peaty 1995 | 1995 Samaroli's Peaty Cask No. 45
Sambuca di Trevi | Sambuca di Trevi Lqueur
Sammy's Beach Bar Rum | Sammy's Beach Bar Rum Platinum
San Guido Grappa de Sassicaia | Grappa Sassicaia
San Matías Añejo Anniversary 135 Year | San Matías Añejo 135 Year
San Matías Gran Reserva Añejo | San Matías Gran Reserva Tequila
San Matías Rey Sol Añejo | Rey Sol Extra Añejo Tequila
San Matías Tahona Blanco | San Matais Tahona
Santa Clara Rompope | Santa Clara Rompope Cream Vanilla
Santa Teresa 1796 | Santa Teresa 1796 Solera Rum
Santiago Queirolo Acholado | Santiago Queirolo Alcholado
Santiago Queirolo Quebranta | Santiago Querirolo Quebranta
Santo Cuviso Sotol Chihuahua | Santo Cuviso Sotol Chichauhau
Santo Reposado Tequila | Santo Fino Reposado
Sarajishvili Three Stars | Sarajishvili Three Starr
Sauza Conmemorativo Añejo | Sauza Conmemorativo
Sauza Gold | Sauza Hacienda Gold Tequila
Savage & Cooke American Whiskey Cask Strength | Savage & Cooke American Whisky
Sazerac de Forge Cognac
Sazerac Rye 18 Year Old | Sazerac Rye 18 Year Old Vintage | Sazerac Rye 18 Year Old 2023 | Sazerac Rye 18 Year Old 2025
Scallywag Sherry Cask 13 Year Old | Scallywag 13 Year Old
Scallywag Speyside Blended Malt | Douglas Laing Scallywag
Scapegrace Classic Gin
Scarabus Islay Hunter Laing | Scarabus Specially Selected
Schladerer Cherry Kirschwasser | Schladerer Kirschwasser
Schladerer Obstwasser | Schladerer Obstwassder Brandy
Scoresby Rare Scotch | Scoresby Scotch Blend
Scorpion Mezcal Silver | Scorpion Mezcal Joven | Scorpion Slver Espadín Agave
Scorpion Silver Tobalá | Scorpion Slver Tobalá Agave
Screech Rum | Screech Dark
Select Aperitivo | Select Aperitif Pilla | Select Aperitif Bitter
The Senator Barrel Proof Rye | The Senator Old Rye Barrel Proof 6 Year Old
Seven Seals Single Malt Whisky Port Wood Finish
The Sexton Single Malt | The Sexton
Shanky's Whip Cream Liqueur | Shanky's Whip Irish Cream Liqueur
Shanky's Whip Gold Ostrich Lbel | Shanky's Whip The Golden Ostrich
Sheep Dip Blended Malt | Sheep Dip Original Oldbury Malt Scotch
Shelter Point 10 Year Old | Shelter Point 10 Year Old Single Malt
Shenk's Homestead | Shenk's Sour Mash Whiskey
Sheridan's Original | Sheridan's Original Double Liqueur
Shortcross Gin | Rademon Estate Shortcross Gin
Shui Jing Fang Wellbay Baijiu | Shui Jing Fang Wellbay
Sierra Milenario Extra Añejo | Sierra Milenario Extra Aneja
Sierra Norte Whiskey Yellow Corn | Sierra Norte Yellow Heirloom Corn Single Barrel Whiskey
Sierra Tequila Silver | Sierra Tequila
Siete Leguas Añejo | 7 Leguas Añejo
Siete Leguas Blanco | Siete Lequas Blanco Tequila | 7 Leguas Blanco
Siete Leguas D'Antano Extra Añejo | Siete Leguas D'Antano Añejo
Siete Leguas Reposado Tequila | 7 Leguas Reposado de Agave
Signatory Vintage Cragganmore 1985 Cask Strength Collection | Signatory Vintage Gragganmore 1985 Cask Strength Collection
Sinfire Cinnamon Whiskey | Sinfire
The Singleton of Dufftown 15 Year Old
The Singleton of Glendullan 12 Year Old | The Singleton 12 Year Old
The Singleton of Glendullan 14 Year Old Special Release 2023 | The Singleton Cask Strength 14 Year Old
The Singleton of Glendullan 38 Year Old | The Singleton 2014 Special Release | The Singleton of Glendullan 38 Year Old Diageo Plc
The Singleton of Glendullan Game of Thrones House Tully | Got Tully Singleton
Sinister House Vodka | Sinister Houst Vodka
Sipsmith Sipping Vodka | Sipsmith Barley Vodka
Sir Robert Burnetts | Burnett's Gin
Skrapar Raki Rrushi Grape 94 Proof | Skrapari Grape Brandy
Skrewball PB & J Strawberry | Skrewball PB & J Whiskey
Skrewball Peanut Butter Whiskey | Skrewball Peanut Butter Whiskey Krew Package
Skyy Infusions Cold Brew Coffee | Skyy Infusions Cold Brew
Skyy Watermelon | Skyy Infusions Sun Ripened Watermelon | Skyy Infusions Watermelon
Smirnoff Black No. 55 | Smirnoff Black Label
Smirnoff Blue Raspberry Lemonade | Smirnoff Blue Raspberry Lemon | Smirnoff Blue Raspberry
Smirnoff No. 21 Vodka
Smirnoff Raspberry
Smirnoff Root Beer | Smirnoff Spiced Root Beer
Smirnoff Silver | Smirnoff 90.4 | Smirnoff Silver 90 Proof
Smirnoff Vodka 100 | Smirnoff Blue Label
Smirnoff Zero Sugar Cucumber & Lime | Smir Zero Sugar Infusions C & L
Smirnoff Zero Sugar Lemon & Elderflower | Smir Zero Sugar Infusions L & E | Smirnoff Zero Sugar Infusion Lemon & Elderflower
Smirnoff Zero Sugar Strawberry & Rose | Smir Zero Sugar Infusions S & R
Smirnoff Zero Sugar Watermelon & Mint | Smir Zero Sugar Infusions W & M | Smirnoff Infusions Watermelon and Mint
Smoke Wagon Halloween Straight Bourbon | Halloween Smoke Wagon Straight Bourbon
Smoke Wagon Malt Barley Rye Whiskey | Smoke Wagon Malted Straight Rye Whiskey
Smoke Wagon Red White & Blue Edition Straight Bourbon | 4th of July Smoke Wagon Straight Bourbon
Smokehead Tequila Cask Terminado | Smokehead Tequila Cask Terminad
Smoky Herb Whiskey | Dr. Stoner's Smoky Herb
Smooth Ambler Old Scout Rye Single Barrel | Smooth Ambler Old Scout Single Barrel Cask Strength Rye
Snake River Stampede 100 Year Old | Snake River Stampede Canadian Whiskey
Sobieski Cytron | Sobieski Lemon
Sobieski Vanilla Vodka | Sobieski Vanilia
Somrus Chai Cream | Somrus Chai
Somrus Coffee Cream | Somrus Coffee | Somrus Coffee Grab n Go
Somrus Mango Cream | Somrus Mango
Soonhari Apple Mango Soju | Soonhari Apple Mango Korean Soju
Soonhari Apple Soju | Soonhari Apple Korean Soju
Soonhari Citron Soju | Soonhari Citron Korean Soju | Soonhari Citron
Soonhari Peach Soju | Soonhari Peach
Soonhari Strawberry Soju | Soonhari Strawberry Korean Soju
Sour Puss Apple | Sour Puss Green
Sour Puss Raspberry Liqueur | Sour Puss Red
Southern Comfort Black | Southern Comfort 80 Proof
Southern Tier Citrus Gin | Southern Teir Citrus Gin
Spencerfield The Feathery Blended Malt | Feathery
Spey 12 Year Old | Speyside Spey 12 Year Old
Spey Fumare | Spey F M Re
Spey Royal Choice | Speyside Spey Royal Choice
Speyburn 10 Year Old | Speyburn 10 Year Old Bottled Scotland
Spirit of Hven Backafallsbyn Organic Gin | Spirit of Hven Organic Gin
SS Mark & Diggers Rye Apple | Sugarlands Mark & Diggers Rye Apple Moonshine
St. Elder Elderflower Liqueur
St. Elizabeth Allspice Dram
St. George Dry Rye Reposado Gin | St. George Dry Rye Reposado
Stagg Bourbon | Stagg Bourbon 127.4 Proof | Stagg Jr.
Stalk & Barrel Canadian Whiskey | Stalk & Barrel Canadian Whiskey Blue Blend
Stara Sokolova Kajsija Apricot | Stara Sokolova Kajsija
Stara Sokolova Kosher Plum Brandy | Stara Sokolova Kosher
Stara Sokolova Slivovitz | Stara Sokolova
Starward Malt Whisky
Stellum Rye Single Barrel Cask Strength | Stellum Single Barrel Rye
Still Austin Cask Strength Bourbon | Still Austin Cask Strength Bourbon Ceramic Limited Edition
Still Austin Gin | Still Austin American Gin The Naturalist
Stillhouse Original Moonshine | Stillhouse Clear Corn Whiskey
Stock 84 Brandy | Stock 84 VSOP | Stock 84 VSOP Non Kosher
Stoli 100 Proof | Stoli Premium Vodka 100 Proof
Stoli Blueberi | Stoli Blueberi Blueberry Vodka
Stolichnaya Vodka | Stoli Vodka 80 Proof | Stoli Night Edition
Stone Barn Easy Eight Oat Whiskey | Stone Barn Brndywrks Easy Eight Oat Whiskey
Stone Barn Pinot Noir Grappa | Stone Barn Pinot Noir Grap
Stonestreet Founder's Edition Bourbon | Stonestreet Bourbon
Strega | Strega Liquore Size
Stroh 80 | Stroh 160 Rum Spirit from Austria
Strykover Luxury Slivovitz Plum | Strykover Slivovitz Luxury
Sugarlands Appalachian Banana Pudding Sippin Cream | Sugarlands Banana Pudding
Sugarlands Appalachian Dark Chocolate Coffee Sippin Cream | Dark Chocolate Coffee Sippin Cream | Chocolate Coffee Sippin Cream
Sugarlands Cole Swindell's Pre Show Punch | Sugarlands Cole Swindell's | Cole Swindells Pre Show Punch Moonshine
Sugarlands Eggnog Sippin Cream | Sugarlands Eggnog | Appalachian Eggnog Sippin Cream
Sugarlands Electric Orange Sippin Cream | Appalachian Electric Orange Sippin' Cream
Sugarlands Mark & Digger's Hazelnut Rum | SS Mark & Diggers Hazelnut Rum | Mark and Diggers Hazelnut Rum
Sugarlands Mountain Legacy Corn Whiskey | Sugarlands Shine Mountain Legacy Co. | Mountain Legacy Corn Whiskey
Sugarlands Peanut Butter Cream | Sugarlands Peanut Butter Sippin Cream | Appalachian Peanut Butter Sippin Cream
Sugarlands Shine Butterscotch Gold | Sugarlands Shine Butterscotch
Sugarlands Shine Dynamite Cinnamon Moonshine | Sugarlands Shine Cinnamon | Sugarlands Shine Tickels Dynamite Cinnamon
Sugarlands Shine Mark Rogers' Peach | Sugarlands Shine Peach
Sugarlands Shine Peanut Butter & Jelly Moonshine | Sugarlands PB & J Moonshine
Sugarlands Shine Sour Blue Raspberry | Sugarlands Sour Blue Raspberry Moonshine Folds of Honor
Sugarlands Strawberry Dream Sippin Cream | Sugarlands Appalachian Strawberry | Appalachian Strawberry Dream Sippin Cream
Sullivans Cove American Oak Cask
Summum Citron | Summum Citrus Citron Vodka
Suntory Toki | Suntory Whisky Toki 100th Anniversary
Suntory Toki Black | Toki Black Japanese Whisky
Svedka Cucumber Codka | Svedka Cucumber
Svensk Rök
Sweetdram Escubac | Sweetdram
`;
