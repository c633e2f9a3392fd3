export const NAMES_T_TO_Z = `
Talisker 14 Year Old Special Release 2025 | Talisker 14 Year Old SR
Talisker Distillers Edition | Talisker 2002 Distillers Edition Amoroso Cask | Talisker Distillers Edition 2018
Talisker Select Reserve Game of Thrones House Greyjoy | Got Greyjoy Talisker
Tamdhu Batch Strength
Tanqueray Flor de Sevilla | Tanqueray Sevilla Orange
Tanqueray Old Tom Gin | Tangueray Old Tom Gin Limited Edition
Tap 8 Year Old Sherry Finish Rye | Tap Rye 8 Year Old Sherry Finish
Tavi Platinum Silver | Tavi Tequila Platinum
Teaninich 8 Year Old Special Release 2025 | Teaninich 8 Year Old SR
Tears of Llorona Extra Añejo | Tears of Llorona G. Gonzalez 3
Teeling Single Grain | Teeling Single Grain Wine Cask
Teeling Small Batch | Teeling Rum Cask | Teeling Small Batch Notre Dame Edition
Templeton Rye 4 Year Old | Templeton Rye Signature Reserve 4 Year Old
Templeton Rye 6 Year Old | Templeton Rye 6 Year Old Special Reserve | Templeton Rye Signature Reserve 6 Year Old
Templeton Rye Rare Cask Strength | Templeton Barrel Strength Limited Edition
Templeton Rye Reserve 10 Year Old | Templeton Rye Special Reserve 10 Year Old
Templeton Rye Stout Cask Finish | Templeton Rye Imperial Stout Aged
Tempus Fugit Gran Classico Bitter | Gran Classico Bitter
Tenjaku Blended Whisky | Tenjaku Japanese Whisky
Tequila Ocho Puntas | Tequila Ocho Ovrp Plata Puntas
Tequila Rose Strawberry Cream | Tequila Rose Liqueur
Teremana Blanco | Teremana Blanco Summer
Teremana Reposado | Teremana Reposado Summer
TFG Smoky Black | The Famous Grouse Smoky Black
Thomas H. Handy Sazerac Rye | Sazerac Thomas H Handy Straight Rye | Thomas Handy 2025 Rye | Thomas Handy Rye 2023
Thomas S. Moore Port Casks Extended Cask Finish | Thomas S. Moore Cask Finish Port
Three Chord Allman Collectors | Three Chord Bourbon Allman Brothers
Three Chord Strange Collaboration | Three Chord Strange Collaborat
Three Olives Triple Shot Espresso | Three Olives Espresso
Three Olives Vodka | Three Olives Vodka from England
Tia Maria | Tia Maria Coffee Liqueur | Tia Maria Cold Brew Coffee Liqueur
Tierra Noble Extra Añejo 6 Year Old | Tierra Noble Extra Añejo
Tignanello | Grappa Tignanello
Timorous Beastie | Douglas Laing Timorous Beastie
Tincup Whiskey | Tincup Whiskey Blue Bottle
Tiramisu | Tiramisu Dark Liqueur
Tito's Handmade Vodka | Fifth Generation Tito's Handmade
Togouchi Premium | Togouchi NoAge
Tomatin 25 Year Old 1988 Limited | Tomatin 1988
Tomintoul Cigar Malt Oloroso Sherry Cask | Tomintoul Cigar Malt
Tomintoul Peaty Tang
Tommyrotter Cask Strength Bourbon Barrel Gin | Tommyrotter Cask Strength Bourbon Barrell Gin
Torres 15 Reserva Privada | Torres 15 Spanish Brandy | Torres 15 Year Old Imperial Brandy
Torres 20 Hors d'Age Brandy | Torres 20 Brandy
Torres Jaime I | Torres Jaime 1 | Torres Reserve de la Famille Jaime 1 | Jaime I Reserva de la Familia
Torres Orange Magdala | Magdala Orange Liqueur
Toschi Fragoli | Fragoli Wild Strawberry Liqueur
Tosolini Cividina Grappa | Cividina Grappa
Towiemore | Lost Distillery Towiemore Classic
Town Branch Bourbon | Alltech Bourbon Town Branch
Traikovsky Grape Brandy | Traikovsky VS Grape Brandy
Trail's End 8 Year Old Bourbon | Trail's End Bourbon
Trascendente Mezcal Espadín 80 Proof | Trascendente Mezcal Espad 80 Proof
Trascendente Mezcal Espadín 96 Proof | Trascendente Mezcal Espad 96 Proof
Trascendente Mezcal Tamarindo | Trascendente Mezcal Taramindo
Traveller Whiskey | Traveller Whiskey Malibu All Star Game Collector's Edition
Traverse City Whiskey Co. Barrel Proof Wheat
Traverse City Whiskey Co. Finishing Series Port Barrel | Traverse City Port Barrel Finish
Traverse City Whiskey Co. Lakeside Peach | Traverse City Whiskey Cherry Lakeside Peach
Traverse City Whiskey Co. Michigan Apple Bourbon | Traverse City Whiskey Mi Apple
Traverse City Whiskey Harvest Cream | Travrse Cty Whiskey Harvest Cream
Traverse City Whiskey XXX | Traverse City Whiskey Co.
Tres Cuatro y Cinco Extra Añejo | Tequila Tres Cuatro y Cinco Blend 3 4 Year Old 5 | 3 4 5 Extra Añejo Tres Cuatro y Cinco de Agave
Tres Generaciones Añejo | Tres Generaciones Añejo Gold Tequila
Tres Generaciones Añejo Cristalino | Tres Generaciones Cristalino
Tres Generaciones Reposado | Tres Generaciones Reposado Gold Tequila
Tres Ríos Añejo | Tres Rios Tequila Tres Rios Añejo
Tres Ríos Silver | Tres Rios Tequila Tres Rios Silver
Triple Crown North American Blended | Triple Crown Blended Whiskey
Triple Sec
Trois Rivières Special Reserve | Trois Rivières Special Reserv
Tsepao Sanpien Jiu | Tze Pao San Pien Jiu
Tubi 60 Original | Tubi 60 'original Isreal Lemon Liqueur
Tullamore D.E.W. 12 Year Old | Tullamore D.E.W. 12 Year Old Special Reserve
Tullamore D.E.W. Original | Tullamore D.E.W. Shot GL | Tullamore D.E.W. Crock
Tullibardine 228 Burgundy Finish | Tullibardine Burgundy Cask
Tumblin Dice Bourbon Single Barrel Barrel Proof | Tumblin Dice Bourbon Single Barrel Barrel Proof 6 Year Old | Tumblin' Dice Single Barrel
Twenty Grand Vodka | Twenty Grand Vodka Infused with Cognac
Two Stacks First Cut Signature Blend | Two Stacks Signature Blend Dram Can
Two Stacks Single Grain Double Barrel | Two Stacks Single Grain Dram Can | Two Stacks Dram in A Can Double Barrel Irish Whiskey
Ullr Peppermint Schnapps | Ullr Nordic Libation
Uncle Nearest 1856 | Uncle Nearest Premium Whiskey
Unicum Plum Herb Liqueur | Unicum Szilva
Upstate Vodka Kosher for Passover | Upstate Vodka Kosher for Passo
UV Lemonade | UV Pink Lemonade
Valco Palinca Slivovitz 4 Year Old | Valco Palinca de Maramures 4 Year Old
Valentine Liberator Barrel Rest | Valentine Liberator Old Tom Gin
Valentine Woodward Limited | Valentine Woodword Limited
Valt Single Malt Skotsk Vodka | Valt Single Malt
Van Winkle Family Reserve Rye 13 Year Old | Old Rip Van Winkle Reserve Rye 13 Year Old
Van Winkle Special Reserve 12 Year Old | Van Winkle 12 Year Old Special Reserve | Old Rip Van Winkle 12 Year Old
Värmdö Pomme de Vie 2013 | Pomme de Vie
Vecchia Romagna Black Label | Vecchia Romagna
Védrenne Elderflower Fleur de Sureau | Védrenne Fleur de Sureau
Védrenne Super Cassis | Supercassis
Veil Citron Vodka | Veil Citrus Citron Vodka
Very Old Barton 4 Year Old 80 Proof | Very Old Barton Bourbon Crafted 80 Proof | Very Old Barton Bourbon Handcrafted 80 Proof
Very Old Barton Bourbon 86 Proof | Very Old Barton Bourbon Crafted 86 Proof
Very Old Barton Bourbon 90 | Very Old Barton Straight Bourbon 6 Year Old 90
Villa Lobos Blanco | Villa Lobos Bianco
Villon | Villon Spiced French Liqueur
Vincenzi Limoncello di Torino | Fratelli Vincenzi Limoncello
Virginia Black | Virgina Black
Virginia Distillery Co. Cider Cask | VHW Cider Cask Finished | Virginia Distillery Co. Commonwealth Collection Cider Barrel
Vizcaya Cask 12 Dark Rum | Vizcaya Cask 12
Vodquila Vodka | Vodquila | Red Eye Louie's Vodquila
Volcán de Mi Tierra X.A | Volcán de Mi Tierra Extra Añejo Reposado | Volcán de Mi Tierra Extra Añejo
Volstead Vodka | Volstead | House Spirits Volstead Vodka
Waqar Pisco | Waqar | Pisco Waqar
Warenghem Breizh Breton Blended | Breizh
Waterford The Cuvée Irish Single Malt Whisky
Weller Full Proof | Weller Full Proof Barrel
Wemyss Malts Nectar Grove | Nectar Groove
Wemyss Malts The Hive
Wemyss Malts The Hive 15 Year Old
Wemyss Malts Treacle Chest Batch 1 | Treacle Chest Blended Malt Scotch
Wemyss Malts Vanilla Burst Batch 1 | Vanilla Burst Blended Malt Scotch Bourbon Barrel
Wenneker Crème de Bananes | Wenneker Crèm de Bananes
West Cork Irish Whiskey Black Cask | West Cork Black Reserve Irish Whiskey
Western Son Blueberry Vodka | Western Son Piney Woods Blueberry
Western Son Cucumber | Western Son South Plains Cucumber
Western Son Grapefruit Vodka | Western Son Rio Grande Grapefruit | Western Son Ruby Red Grapefruit
Western Son Lemon | Western Son Lower Valley Lemon
Western Son Lime Vodka | Western Son Gulf Coast Lime
Western Son Peach Vodka | Western Son Hill Country Peach
Western Son Pineapple | Western Son Golden Sun Pineapple
Western Son Prickly Pear | Western Son South Texas Prickly Pear
Western Son Raspberry | Western Son High Plains Raspberry
Western Son Strawberry | Western Son Central Prairie Strawberry
Western Son Vanilla | Western Son Prairie Sky Vanilla
Western Son Watermelon Vodka | Western Son Big Stripe Watermelon
Westland Colere 4th Edition | Wesltand Colere 4th Edition
Westland Garryana 10th Edition | Westland Garryana 10
Westland Garryana 9th Edition | Westland Garryana 9
Westward Cask Strength 125 Whiskey | Westward American Single Malt 125 Proof
Westward Stout Cask Whiskey | Westward American Single Malt Stout Cask
Whaler's Killer Coconut Rum | Whaler's Killer Coconut
Whaler's Original Dark Rum | Whaler's Original Dark Topping Rum
Whaler's Rare Reserve Dark Rum | Whaler's Rare Reserve Rum
Whiplash Whipped Cream Whiskey | Whiplash Whiskey
Whiskey in the Wild Original | Whiskey in the Wild Original Base Camp Edition
Whiskey in the Wild Twist of Orange | Whiskey in the Wild Twist of Orange Base Camp Edition
Whisky Shack Storm Blended Malt | Storm Blended Malt Scotch
WhistlePig 10 Year Old Rye | WhistlePig 10 Year Old Rye Piggybank Decanter
WhistlePig 15 Year Old | WhistlePig Straight Rye15 Years
WhistlePig Beyond Bonded Wheat Whiskey | WhistlePig Farmstock Bond White
WhistlePig Boss Hog Rye
WhistlePig Boss Hog VI
WhistlePig FarmStock Beyond Bonded Bourbon | WhistlePig Farmstock Bond Bourbon | WhistlePig Farmstock Rye Beyond Bonded Bourbon
WhistlePig Gravestock Wheat Whiskey | WhistlePig Gravestock Whiskey
WhistlePig Old World 12 Year Old | WhistlePig 12 Year Old | WhistlePig 12 Year Old World Marriage
WhistlePig PiggyBack Legends Series F1 Rye | PiggyBack Rye Legends Series F1 | PiggyBack Rye Legends Series Formula 1
The Whistler 10 Year Old | The Whistler 10 Year Old How The Year Whistle
The Whistler Double Oaked Irish Whiskey | The Whistler 5 Year Old Double Oaked
The Whistler Imperial Stout Cask Irish Whiskey | The Whistler Imperial Stout Finish
The Whistler Oloroso Sherry Cask Irish Whiskey | The Whistler Oloroso Sherry Cask Finish
Whyte & Mackay Special | Whyte & Mackay
Widow Jane 10 Year Old Bourbon | Widow Jane Straight Bourbon
Widow Jane Apple Wood Rye | Widow Jane Oak & Apple Wood | Widow Jane Oak & Applewood Aged
Widow Jane Chocolate Malt Bourbon | Widow Jane Chocolate Malr Bourbon
Widow Jane Single Barrel Select 10 Year Old | Widow Jane Single Batch 10 Year Old Select
Wigle Organic Genever-Style Gin | Wigle Genever Organic Genever Style Gin
The Wild Geese Irish Classic Blen | The Wild Geese Irish Whiskey Classic Blend
The Wild Geese Rare Irish Whiskey | The Wild Geese Irish Rare Irish
Wild Poet Irish Gin | Wild Poet Gin Original
Wild Turkey 101 | Wild Turkey 101 Round
Wild Turkey 101 8 Year Old Jimmy Russell's 70th Anniversary | Jimmy Russell 70th Anniversary Wild Turkey 101 8 Year Old
Wild Turkey Kentucky Spirit | Wild Turkey Kentucky Spirit Single Barrel
William Larue Weller | Weller 2025 Bourbon | William L Weller 2023
William Wolf Frisky Whiskey | Frisky Whiskey
Windsor Canadian Blended Canadian Whisky | Windsor Canadian Outdoors Edition Whisky | Windsor Canadian Supreme
Wonderland Blend of Straight Whiskeys | Wonderland Blend Strait Whiskey
Woodford Reserve Baccarat Edition | Woodford Reserve Baccarat Edition G3
Woodford Reserve Distiller's Select | Woodford Reserve Holiday 2025 | Woodford Reserve Holiday 2024 | Woodford Reserve Holiday
Woodford Reserve Kentucky Derby Edition | Woodford Reserve Derby Bourbon | Woodford Reserve Derby 150 | Woodford Reserve Kentucky Derby 2024 | Woodford Reserve Kentucky Derby 2025 | Woodford Reserve Kentucky Derby 143 2017 | Woodford Reserve Kentucky Derby 144 2018
Woodford Reserve Malt
Woodford Reserve Master's Collection American Oak | Woodford Reserve American Oak
Woodford Reserve Master's Collection Chocolate Malted Rye | Woodford Reserve MC Chocolate Malted Rye
Woodford Reserve Master's Collection Classic Malt | Labrot & Graham Woodford Reserve Master's Classic Malt
Woodford Reserve Master's Collection Four Wood | Labrot & Graham Woodford Reserve Master's Collection Four Wood
Woodford Reserve Master's Collection Historic Barrel Entry | Woodford Reserve MC Historic Barrel Entry
Woodford Reserve Master's Collection Straight Malt | Labrot & Graham Woodford Reserve Master's Collection Straight Malt
Woodford Reserve Master's Collection Sweet Oak | Woodford Reserve MC Sweet Oak
Woodinville Applewood Finished Straight Bourbon 26 | Woodinville Applewood Staves
Woodson Cinnamon Blitz Whiskey | Woodson Maize n Blitz Cinnamon
World Whiskey Society Ducks Unlimited Gun Stock | Ducks Unlimited Special Edition
Worthy Park Single Estate Reserve Jamaica Rum | Worthy Park Single Estate
Writers' Tears Copper Pot Marsala Cask Finish | Writers' Tears Marsala Cask
Writers' Tears Ice Wine Cask | Writers' Tears Copper Pot Inniskillin Ice Wine Cask Finish
Writers' Tears Japanese Mizunara Cask Finish | Writers' Tears Japanese Cask
Wyatt Earp Barrel Proof
Wyborowa | Wyborowa Rye Grain
X Rated Fusion | X Rated Fusion Liqueur Vodka Organic Mango Passion Fruit
Xellent Swiss Organic Wheat Vodka | Xellent Swiss Vodka
XI Feng Jiu | Shaanxi Xifeng Liquor Co. Xifeng
Xiaman Mezcal Artesanal Joven | Xiamen Artesanal Mezcal
Xifeng Jiu 1956
Xoriguer Mahón Gin | Destilerias Xoriguer Mahon | Gin Xoriguer Mahon | Mahon Gin
Xta | Xta Xtabentún Liquor of Honey Anisette and Rum
Yaguara Ouro | Yaguara Ouro Other Foregign Rum
Yamato Mizunara Lady Tomoe Edition | Yamato Lady Tomoe Edition
Yamazaki 12 Year Old | Yamazaki 12 Year Old 100th Anniversary
Yamazaki Mizunara 18 Year Old | Yamazaki Mizunara Japanese Oak 18 Year Old
Yebiga Prva Plum Small Batch | Yebiga Prva
Yellow Chartreuse | Chartreuse Gul
Yeni Rakı | Yeni Raki Mey | Yeni Raki Mey Icki Sanayi Ve Ticaret
Ypióca Cachaça Prata | Ypióca Cachaça Crystal
Yukon Jack
Yuzuri Yuzu Citrus Liqueur | Yuzuri Yuzu Cirtius Liqueur
Zafra Master's Series Rum 30 Year Old | Zafra 30 Year Old
Zaya Gran Reserva Rum | Zaya Gran Reserva Guatamala Rum
Żubrówka Bison Grass | Zu Bison Grass Vodka
Zuidam Dutch Courage Gin | Zuidam Dry Gin
`;
