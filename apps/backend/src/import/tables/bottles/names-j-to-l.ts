export const NAMES_J_TO_L = `
J. Rieger & Co. Kansas City Whiskey | Kansas City Whiskey
Jack Daniel's American Single Malt | Jack Daniel's Malt Sherry
Jack Daniel's Legacy Edition 1905 | Jack Daniel's Legacy
Jack Daniel's Old No. 7 | Jack Daniel's McLaren '23 Edition | Jack Daniel's McLaren Edition 3 | Jack Daniel's McLaren Special Edition | Jack Daniel's Old 7 Black SQR
Jack Daniel's Single Barrel Barrel Proof Coy Hill House 8 | Jack Daniel's Single Barrel Coy Hill Barrelhouse 8
Jack Daniel's Single Barrel Coy Hill | Jack Daniel's Single Barrel Barrel Proof Coy Hill
Jack Daniel's Single Barrel Heritage Barrel | Jack Daniel's Single Barrel Heritage | Jack Daniel's Single Barrel SR Heritage
Jack Daniel's Single Barrel Rye Barrel Proof | JDSB Rye Barrel Proof
Jack Daniel's Single Barrel Tanyard Hill Rye | Jack Daniel's Single Barrel Barrel Proof Tanyard Hill Rye | Jack Daniel's Single Barrel Tanyard Rye
Jack Daniel's Tennessee Rye | Jack Daniel's Core Rye
Jack Daniel's Triple Mash 1938 Series | Jack Daniel's Bonded Triple Mash
Jack Daniel's Twice Barreled Heritage Rye | Jack Daniel's Single Barrel Twice Barreled
Jackson Morgan Southern Cream Lemon Icebox | Jackson Morgan Lemon Icebox
Jägermeister Orange Liqueur | Jägermeister Orange Limited Edition | Jägermeister Culture Orange Limited Edition
James E. Pepper 1776 Rye Barrel Proof | 1776 Barrel Proof Rye
James E. Pepper Barrel Proof | 1776 Barrel Proof Bourbon
Jameson 18 Year Old | Jameson 18 Year Old Master Selection | Jameson 18 Year Old Limited Reserve
Jameson 18 Year Old Bow Street | Jameson 18 Year Old Cask Strength
Jameson Caskmates Stout Edition | Jameson Caskmates | Jameson Caskmates Aged in Craft Beer Barrels
Jaral de Barrio Marques Reposado
Jean Fillioux Coq | Jean Filliouz Coq
Jefferson's Ocean Aged at Sea Wheated | Jefferson's Ocean Wheated Bourbon Barrel | Jefferson's Wheated Mashbill
Jefferson's Ocean Cask Strength | Jefferson's Ocean Aged Cask
Jefferson's Reserve Cask Strength Bourbon | Jefferson's Reserve Bourbon Cask
Jefferson's Reserve Pritchard Hill Cask | Jefferson's Reserve Pritchard Hill Cabernet Cask Barrel
Jefferson's Reserve Twin Oak Custom Barrel | Jefferson's Reserve Twin Oak
Jefferson's Rye Cognac Cask Finish | Jefferson's Rye Cognac
Jefferson's Very Small Batch | Jefferson's Bourbon | Jefferson's VSB
Jewel of Russia Classic Vodka | Jewel of Russia Classic
Jim Beam Red Stag Black Cherry | Red Stag | Jim Beam Red Stag | Red Stag by Jim Beam | Red Stag by Jim Beam Black Cherry Whisky
Jim Beam Rye | Jim Bean Rye
Jim Beam Signature Craft Harvest Brown Rice | Jim Bean Signature Harvest with Brown Rice
Jim Beam Signature Craft Harvest High Rye | Jim Beam Signature Craft Harvest High Eye
Jim Beam White Label | Jim Beam Cubs Edition | Jim Beam Operation Homefront 4 Year Old | Jim Beam Us Soccer Federation | Jim Beam White with Us Soccer Federation Label
Jinro 24 Soju
Jinro Green Grape Soju | Jinro Chamisul Green Grape
John B Stetson | Stetson Straight Bourbon
John Barr Reserve | John Barr Black
John Walker & Sons Celebratory Blend | John Walker 200th Anniversary Celebration Blend
Johnnie Walker A Song of Fire | Got A Song of Fire | Johnnie Walker Game of Thrones A Song of Fire
Johnnie Walker A Song of Ice | Got A Song of Ice | Johnnie Walker Game of Thrones A Song of Ice
Johnnie Walker Black Cask
Johnnie Walker Blue Ghost & Rare Glenury Royal
Johnnie Walker Blue Label | Johnnie Walker Blue Diwali | Johnnie Walker Blue Rabbit
Johnnie Walker Blue Label Ghost & Rare 5th Edition
Johnnie Walker Platinum Label
Jose Cuervo Devil's Reserve
Jose Cuervo Reserva de la Familia Extra Añejo | Jose Cuervo Reserva de la Familia 2015
Jose Cuervo Reserva de la Familia Platino | Jose Cuervo Platino de la Familia
Jose Cuervo Tradicional Silver | Jose Cuervo Tradition Tequila Silver
Joseph Cartron Crème de Cassis | Crème de Cassis de Bourgogne Double Crème
Joseph Cartron Crème de Framboise | Crème de Framboise de Bourgogne
Joseph Cartron Poire Williams | Joseph Cartron Poire Williams des Monts de la Côte Dâ€Or
Joseph Cartron Sureau Elderflower | Joseph Cartron Elderflower
Joseph Magnus Cigar Blend Bourbon
Journeyman Bilberry Black Barrel | Journeyman Bilberry Barrel Aged in Blackhearts Gin
J.P. Wiser's 10 Year Old | J.P. Wiser's 10 Year Old NHL Limited Edition | J.P. Wiser's Triple Barrel 10 Year Old
J.P. Wiser's Deluxe | J.P. Wiser's Deluxe Canadian Whisky Yellowstone Limited Edition | J.P. Wiser's Deluxe NHL Limited Edition
J.P. Wiser's Triple Barrel 90 Proof Rye | J.P. Wiser's Rye Triple | J.P. Wiser's Triple Barrel Rye
Jr. Ewing Private Reserve Bourbon | Jr. Ewing Bourbon
JTS Brown Bonded Bourbon | J.T.S. Brown 100 Proof
Jung & Wulff Trinidad Rum | Jung & Wulff Trinadad Rum
Jura 10 Year Old
Jura 16 Year Old Diurach's Own | Jura 16 Year Old | Jura Diurachs'Own 16 Year Old
Jura Superstition | Jura Superstition Lightly Peated
Kah Tequila Reposado | Kah Ceramic Reposado Tequila
Kahlúa Especial | Kahlúa Especial Coffee Liqueur
Kahlúa Vanilla | Kahlúa French Vanilla Coffee Liqueur
Kaiyo Whisky Peated 2nd Edition | Kaiyo The Peated
Kaiyo Whisky The Signature | Kaiyo | Kaiyo Un Chillfiltered
Kalani Coconut Liqueur | Kalani
Kamiki Japanese Whisky | Kamiki Blended
Kapali Coffee Liqueur | Kapali 40
Kavalan Amontillado Cask Whisky | Kavalan Amontillado Sherry Cask
Kavalan Concertmaster | Kavalan Concertmaster Port Finish
Kavalan Solist Single Malt Ex Bourbon Cask Strength | Kavalan Solist Bourbon Cask | Kavalan Ex Bourbon
Kavalan Solist Vinho Barrique | Kavalan Vinho Barrique Cask Strength | Kavalan Solist Vinho Barrique Cask Single Malt Whisky | Kavalan Solist Vinho Barrique Cask Strength
Kentucky 10 Bourbon | Kentucky 10 Small Batch Wheated Bourbon
Kentucky Owl Japanese Blend | Kentucky Owl Takumi Edition
Kentucky Tavern Bourbon | Kentucky Tavern Special Reserve
Ketel One Citroen | Ketel One Citron | Ketel One Citron Citrus Vodka | Nolet Ketel One Citroen
Ketel One Vodka | Ketel One Dutch Vodka
Khortytsa Platinum Vodka | Khor Vodka
Kilbeggan | Kilbeggan 4 Year Old | Kilbeggan Bottled Foreign | Kilbeggan Irish Whisky
Kilchoman 100% Islay | Kilchoman Islay
Kilchoman Loch Gorm | Kilchoman Loch Gorm Sherry Cask
Kilchoman Loch Gruinart
Kilo Kai Spiced Rum | Kilo Kai Spiced Rum from Netherlands | Kilo Kai Spiced Rum Skull
The Kincardine 7 Year Old | The Kincardine by Adelphi
King of Kentucky Bourbon Small Batch 3
Kingston Queen Overproof White Rum | Kingston Queen Ovrpf White Rum
Kinky Pink | Kinky Pink Liqueur Vodka Base
Kirk and Sweeney Reserva Dominican Rum | Kirk and Sweeney Reserva
Kirkland Signature 15 Year Old Barrel Aged Rum | Kirkland Signature Aged Rum 15 Year Old
Kirkland Signature 18 Year Old | Kirkland Signature Highland Single Malt Whiskey 18 Year Old
Kirkland Signature American Vodka | Kirkland Signature Vodka
Kirkland Signature Blended Scotch | Kirkland Signature Blended Scotch 3 Year Old
Kirkland Signature Islay Single Malt 2025 | Kirkland Signature Islay Single Malt Scotch
Kirkland Signature Original Spiced Rum | Kirkland Signature Spiced Rum
Knob Creek 9 Year Old | Knob Creek Longhorn Label | Knob Creek Trailmaster Edition
Knob Creek Bourbon x Rye
Kōloa Cask Strength Aged Rum | Kōloa Kauai Reserve Aged Rum
Kōloa Kauai Coconut Rum | Kōloa Coconut Rum | Kauai Coconut Hawaiian Rum
Kōloa Kauai Coffee Rum | Kōloa Hawaiian Kauai Coffee Rum
Kōloa Kauai Dark Rum | Kōloa Dark Rum | Kauai Dark Hawaiian Rum
Kōloa Kauai Gold Rum | Kōloa Kauai Gold Hawaiian Rum
Kōloa Kauai White Rum | Kōloa Kauai White Hawaiian Rum
Korbel XS | Korbel Extra Smooth Brandy
Kornog Roc'h Hir Bourbon Barrel | Kornog Roc'h Hir
Koval Four Grain | Koval Single Barrel Four Grain
Koval Single Barrel Whiskey Rye | Koval Rye
The Kraken Black Spiced | The Kraken | The Kraken Unknown Deep 2021 Limited Edition
The Kraken Gold Spiced Rum | The Kraken Gold Rum
Kretaraki Grape Pomace Brandy | Kretaraki Cretan Tsikoudia
Krogstad Gamle Aquavit | Cask Strength Gamle Aquavit
Kurayoshi 12 Year Old | Kurayoshi 12 Year Old Japanese Whisky | Kurayoshi Pure Malt Whisky 12 Year Old
Kurayoshi 8 Year Old Single Malt Whisky | Kurayoshi Pure Malt Whisky 8 Year Old
Kweichow Moutai | Guizhou Moutai Chiew Flying Fairy | Kweichow Moutai Feitian 2019
Kweichow Moutai Prince
KWV Cruxland Gin | Cruxland
Kyrö Gin | Kyrö Napue Gin
Kyrö Juuri Rye
Kyrö Koskue Small Batch Rye Gin
Kyrö Wood Smoke Malt Rye Whiskey | Kyrö Woodsmoke Rye Whisky
La Cake Tequila Añejo Brown | La Cake Tequila Añejo Bown
La Casa Escapar Blanco Sisters Rodeo | La Casa Escapar Blanco
La Gritona Reposado | La Gritona Reposado Tequila | La Gritona Tequila
La Pinta Pomegranate Liqueur | La Pinta
Lagavulin 12 Year Old Cask Strength | Lagavulin 12 Year Old | Lagavulin 12 Year Old Natural Cask Strength | Lagavulin 12 Year Old Special Release | Lagavulin 12 Year Old SR
Lagavulin 9 Year Old Game of Thrones House Lannister | Got Lannister Lagavulin | Game of Thrones House Lannister Lagavulin
Lagavulin Distillers Edition | Lagavulin 1996 Distillers Edition | Lagavulin Distillers Edition 2018
Lagavulin Offerman Edition
Lagavulin Offerman Edition 11 Year Old Caribbean Rum | Lagavulin Offerman Edition Caribbean Cask
Lagavulin Offerman Edition Guinness Cask Finish | Lagavulin Offerman Edition Finished in Guinness Casks
Lágrimas de Dolores Agave Durangensis Mezcal Añejo | Lágrimas de Dolores Añejo Mezcal
Laird's Old Apple Brandy | Laird's Old Apple Brandy 7 Year Old | Laird's Old Apple 71 2 Year Old
Lake George Spirits Collection Bourbon | Lake George Spirts Collection Bourbon
Langley's No. 8 Gin | Langley's No. 8 London Dry
Laphroaig 10 Year Old Cask Strength | Laphroaig 10 Year Old Cask Strength Batch 13
Laphroaig 25 Year Old | Laphroaig 25 Year Old Cask Strength
Laphroaig Càirdeas
Laphroaig Càirdeas Cask Strength Pedro Ximénez
Lapostolle Pisco 2015 | Lapostolle Pisco Blanco
Lapponia Lakka | Lapponia Hjortron
Larsen Very Special Vikings' | Larsen VS
Las Californias Citrico Nativo | Gin de las Californias Nativo
The Last Drop 32 Year Old Single Malt Irish Whisky | The Last Drop McGuanes Irish 32 Year Old
The Last Drop Distillers No. 38 55 Year Old Single Malt | The Last Drop Tomintoul 55 Year Old | The Last Drop Tomintoul No. 38 Single Malt
The Last Drop No. 37 27 Year Old Bourbon | The Last Drop Bourbon 27 Year Old
The Last Drop No. 39 22 Year Old Japanese Blended Malt Whisky | The Last Drop Japanese Blend 22 Year Old
The Last Drop Release 31 Blended Grain Scotch 50 Year Old | The Last Drop Blend Grain W 50 Year Old | The Last Drop 50 Year Old BGSW
The Last Drop Straight Whiskey 20 Year Old | The Last Drop Straight Whiskey
Lauder's | Lauder's 36MTH Scotch
Laws Whiskey House Four Grain Bourbon Bottled in Bond | Laws Whiskey House Four Grain Straight Bourbon Bottled in Bonc
Leadslingers Napalm Cinnamon | Leadslingers Napalm
The Legendary Dark Silkie Irish Whiskey | Silkie Dark Irish Whiskey | Sliabh Liag The Legendary Dark Silkie Irish Whisky
Lemon Hart Original 1804 Rum | Lemon Hart Premium Demerara
Léopold Gourmel Âge des Épices | Léopold Gourmel Age des Epices 2014 | Léopold Gourmel Age des Epices Ordinary | Léopold Gourmel Age des Epices Ornamen
Léopold Gourmel Âge des Fleurs | Léopold Gourmel Age des Fleurs 2014 | Léopold Gourmel Age des Fleurs Ordinary | Léopold Gourmel Age des Fleurs Ornamen
Léopold Gourmel Premières Saveurs | Léopold Gourmel Premieres Saveurs Ordinary | Léopold Gourmel Premiérs Saveurs Le Pétit 2014
Léopold Gourmel Quintessence | Léopold Gourmel Quintessence 2014 | Léopold Gourmel Quintessence Ordinary
Leroux Kirschwasser | Leroux Kirschwasser Cherry
L'Excuse Green | L'Excuse Liqueur
Liberty Legacies Combat Soldier | Liberty Lagacies Combat Soldier
Liberty Legacies Cowboy | Liberty Lagacies Cowboy
Licor 43 | Licor 43 Limited Edition Art in Bloom
Licor 43 Horchata Liqueur | Licor 43 Orochata
Lighthouse Gin | Lighthouse New Zealand Gin
Linie Double Cask Sherry Port | Linie Aquavit Double Cask
Little Book Chapter 4 Lessons Honored | Booker's Little Book Chapter 04
Little Book Chapter 5 The Invitation | Booker's Little Book Chapter 05
Little Book Chapter 6 To the Finish | Booker's Little Book Chapter 6 to the Finish
Little Book Chapter 7 In Retrospect | Booker's Little Book Chapter 7
Little Book Chapter 9 | Little Book CH 9 Whisky
Lobos 1707 Extra Añejo | Lobos 1707 Extra Añejo Necktie
Lobos 1707 Joven | Lobos 1707 Joven Necktie
Lobos 1707 Mezcal | Lobos 1707 Mezcal Necktie
Lobos 1707 Reposado | Lobos 1707 Reposado Necktie
Loch Lomond The Open Chardonnay Cask 2024 | Loch Lomond Open Chard Cask '24
Lockhouse Gin | Lockhouse New York Style
Lonehand Whiskey
Long Pond 11 Year Old Pure Single Rum 2007 | Long Pond 11 Year Old Tecc National Rums of Jamaica
Long Road Mi Cherry Liqueur | Long Road Cherry Liqueur 65 Proof
Longmorn 16 Year Old
Longrow 15 Year Old Chardonnay Cask | Lomgrow 15 Year Old Bourbon Chardonnay
Longrow 18 Year Old | Longrow 18 Year Old Limited Edition
Lord Calvert | Original Lord Calvert
Lord Lieutenant Kinahan's Blended Irish Whiskey | Kinahans Small Batch
Lore Series Single Malt | Element Lore Single Malt Irish
Lorenzo Inga Grappa di Moscato | Lorenzo Inga Grappa di Mosato
Los Siete Misterios Ensamble Espadín Tepeztate
Los Siete Misterios Espadín Cuishe Ensamble
Los Vecinos Espadín Mezcal | Los Vecinos Espd Mezcal
The Lost Distillery Auchnagie Archivist | Auchnagie Blended Malt Whisky | Auchnagie The Lost Distillery
The Lost Distillery Stratheden Archivist | Stratheden Blended Malt Whisky | Stratheden The Lost Distillery
Lost Spirits Navy Style Rum | Lost Spirts Navy 68 Rum
Louis Jadot Marc de Bourgogne à la Mascotte | Marc de Bourgogne A La Mascotte Louis Jadot
Louis Royer VS
Louis Royer VSOP
Luigi Francoli Fernet | Francoli Fernet Noveis
Lunazul Double Barrel Reposado Reserva Especial 2016 | Lunazul Double Bar. Reposado 2016
Lunazul Primero Cristalino | Lunazul Cristalino Tequila
Luxardo Amaretto | Amaretto di Saschira
Luxardo Amaro Abano | Amaro Abano
Luxardo Maraschino Originale | Luxardo Maraschino Liqueur
Luxardo Passione Nera Sambuca | Luxardo Sambuca Passion Nera | Passione Nera Luxardo
Luxardo Sambuca dei Cesari | Luxardo Sambuca
Luxardo Triplum Orange Liqueur | Luxardo Triplum Triple Sec
Luzhou Laojiao Tequ Baijiu
`;
