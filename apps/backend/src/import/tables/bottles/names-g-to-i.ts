export const NAMES_G_TO_I = `
G & W Private Stock Bourbon Reserve 5 Year Old | G & W Private Stock Bourbon 5 Year Old
G4 Blanco | G4 Blanco Classico
G4 Reposado | G4 Reposado Classico
Ga Jol Granat Æble | Ga Jol Original Granatäpple
Galliano | Galliano Vanilla
Galliano Amaretto
Galliano Ristretto
Gammel Dansk Bitter Dram | Gammel Dansk
Gautier VSOP | Maison Gautier Cognac VSOP
General Beauregard Dixie Black Pepper | Dixie Black Pepper Vodka
George Dickel Bottled in Bond Fall 2008 | George Dickel Bottled in Bond
George Dickel No. 8 | George Dickel Classic Recipe
George T. Stagg | George T. Stagg 2025 | George T. Stagg Vintage 138.7
Georgia Moon Fruit Jar | Georgia Moon Corn
Georgia Moon Peach | Johnson Georgia Moon Peach
Ghost Blanco Tequila | Ghost Spicy Blanco | Ghost Tequila
Gibson's Finest 12 Year Old | Gibson Finest Gold 12 Year Old Canadian Whiskey
Giffard Crème de Pamplemousse Rose | Giffard Crème de Pamplemousse
Giffard Crème de Violette | Violette Giffard
Giffard Fruit de la Passion | Giffard Passion
Gilbey's Gin | Gilbey's London Dry
Gilde Juleakevitt 2014 2015 | Gilde Juleaquavit
Gin Lane 1751 London Dry
Gioia Luisa Lemoncello | Gioia Luisa Limoncello Lemon Liqueur
Girvan No. 4
Glen Fohdry 12 Year Old Aitel An Oir | Glen Fohdry 12 Year Old
Glen Garioch Founder's Reserve | Glen Garioch 1797 Founder's Reserve
Glen Grant 15 Year Old | Glen Grant 1st Edition 15 Year Old
Glen Grant 1955 | Glen Grant Glen Grant 1955
Glen Grant Private Collection 1965 Gordon and Macphail | Glen Grant Sherry Hogshead Private Collection 1965
Glen Moray 18 Year Old | Glen Moray 18 Year Old Elgin Heritage
Glen Scotia 10 Year Old Unpeated | Glen Scotia 10 Year Old
Glen Scotia Campbeltown Malts Festival 8 Year Old | Glen Scotia Ctown Malt Fest 8 Year Old
Glen Scotia Campbeltown Malts Festival 9 Year Old | Glen Scotia Ctown Malt Fest 9 Year Old
Glen Scotia Victoriana | Victoriana Glen Scotia
The GlenAllachie 10 Year Old Cask Strength | The GlenAllachie 10 Year Old | The GlenAllachie Cask Strength 10 Year Old
Glencadam 14 Year Old Oloroso Cask Angus Dundee | Glencadam 14 Year Old Oloroso Cask
Glendalough Single Malt 7 Year Old
The GlenDronach Master's Anthology Ode to the Valley | The GlenDronach Ode to the Valley
The GlenDronach Ode to the Embers | The GlenDronach Master's Anthology Ode to the Embers
The GlenDronach Revival 15 Year Old | The GlenDronach 15 Year Old
Glenfiddich 18 Year Old | Glenfiddich 18 Year Old Small Batches
Glenfiddich 26 Year Old Excellence | Glenfiddich 26 Year Old
Glenfiddich 40 Year Old | Glenfiddich 40 Year Old Rare Collection
Glenfiddich Aston Martin F1 16 Year Old | Glenfiddich 16 Year Old Limited Edition
Glenfiddich IPA Experiment | Glenfiddich Experiment 1 IPA Cask | Glenfiddich India Pale Ale Cask | Glenfiddich IPA
Glenfiddich Original
Glenglassaugh Torfa | Glenglassaugh Torfa Richly Peated Highland
Glenkinchie Distillers Edition | Glenkinchie Distillers Edition 2018
The Glenlivet 12 Year Old | The Glenlivet 12 Year Old Le
The Glenlivet 12 Year Old Jamaica Edition | The Glenlivet Whiskey
The Glenlivet 16 Year Old Nàdurra Cask Strength | The Glenlivet Nàdurra Cask Strength
The Glenlivet Archive 21 Year Old | The Glenlivet 21 Year Old
The Glenlivet Guardians Single Cask 18 Year Old | The Glenlivet Guardians Sing 18 Year Old
The Glenlivet Helios Single Cask 20 Year Old | The Glenlivet Helios Sing Edition 20 Year Old
The Glenlivet Josie Single Cask 17 Year Old | The Glenlivet Josie Sing Edition 17 Year Old
The Glenlivet Nàdurra Oloroso
The Glenlivet XXV | The Glenlivet 25 Year Old
Glenmorangie 12 Year Old Palo Cortado
Glenmorangie 12 Year Old Quinta Ruban Port Cask Finish | Glenmorangie The Quinta Ruban Port Cask Extra Matured
Glenmorangie 15 Year Old The Cadboll Estate | Glenmorangie 15 Year Old Cadboll Estate 2023 Edition | Glenmorangie Cadboll 15 Year Old 2021
Glenmorangie 18 Year Old | Glenmorangie 18 Year Old Azuma Makoto Edition
Glenmorangie Grand Vintage 1997 | Glenmorangie GV 1997 Limited Edition
Glenmorangie Nectar d'Or | Glenmorangie Nectar d'Or Sauternes Cask Extra Matured | Glenmorangie Nectar d'Or Sauternes Cask Finish
Glenmorangie The Quarter Century | Glenmorangie 25 Year Old
The Glenrothes Lustau 1992 | The Glenrothes Lastau 1992
The Glenturret '24 Release Triple Wood | The Glenturret Triple Wood Edition
The Glenturret Peat Smoked 10 Year Old | The Glenturret '23 Peat Smoked 10 Year Old
Godfather Platinum Vodka | Godfather Ultra Premium Vodka
Goldschläger Cinnamon Schnapps | Goldschläger | Goldschläger Brick of Gold | Goldschläger Schnapps SWZ
Gordon & MacPhail Connoisseurs Choice Caol Ila | Gordon & MacPhail Connoisseur's Choice Connoisseur's Choice Caol Ila
Gordon & MacPhail Connoisseur's Choice Tormore 14 Year Old
Gordon & MacPhail Discovery Glen Grant Single Malt 11 Year Old | Gordon & MacPhail Glen Grant 11 Year Old
Gordon's London Dry Gin | Gordon's Dry Gin
Gordon's Premium Pink | Gordon's Pink Gin
Goslings Black Seal Rum 151 Proof | Goslings Black Rum 151 Proof
Gozio Amaretto Almond Italian Liqueur | Gozio Amaretto
Gracias a Dios Oaxaca Gin | Gracias a Dios Gin Oaxaca Recipe
Gran Cava de Oro Extra Añejo | Gran Cava de Oro Extra Añejo Aged Añejo
Gran Centenario 3 Nations Futbol Reposado | Gran Centenario 3 Casks 3 Nations
Gran Centenario Rosangel Tequila Reposado
Gran Coramino Reposado Cristalino | Gran Coramino Cristalino
Gran Duque d'Alba XO | Gran Duque XO Brandy
Gran Gala Triple Orange | Gran Gala Orange Liqueur | Grangala Triple Orange Liqueur
Gran Patrón Burdeos | Gran Patrón Burdeos Añejo
Gran Patrón Platinum | Gran Patrón Platinum Silver Tequila
Grand Macnich Scotch | Grand Macnish
Grand Marnier Quintessence | Grand Marnier Quintessence Cordon Rouge | Grand Marnier Quintessence Grand Cuvée | Grand Marnier Quintessence in Baccarat Carafe
Grand Montand VS Brandy | Grand Montand Franch Brandy VS
Grand Montand VSOP Brandy | Grand Montand Franch Brandy VSOP
Grand Montand XO Brandy | Grand Montand Franch Brandy XO
Grand Teton Potato Vodka | Grand Teton Vodka
Grand Traverse Chipotle Vodka | Grand Travers Chipotle Infused
Grand Traverse Ole George Bottled in Bond | Grand Traverse Bottled in Bond Ole Geore
Grand Traverse True North Vodka | Grand Travers True North Vodka
Grande Absente | Grande Absente Moulin Rouge
Grangestone Non-Peated 12 Year Old | Grangestone Non Peatd Malt 12 Year Old
Grant's Family Reserve | Grant's Blended Scotch | William Grants Whisky Scotch
Grant's Sherry Cask 8 Year Old | Grant's Sherry Cask Finish
Grappa Eligo Dell'Ornellaia | Eligo Dell'Ornellaia Grappa Riserva | Grappa Tenuta Dell' Ornellaia
Great King Street Artist's Blend | Great Sing St. Artists Blend | Artists Blend Blend Scotch
Great King Street Glasgow | Compass Box Glasgow Blend
Green Spot | Midleton Green Spot
Greenall's London Dry Gin | G & J Greenall's London Dry Gin
Gregarious Grump Cask Strength 14 Year Old | Gregargious Grump Cask Strength 14 Year Old
Grey Goose Strawberry & Lemongrass | Grey Goose Essences Strawberry & Lemongrass
Grey Goose Vodka | Grey Goose Night Vision Limited Edition
Grey Goose White Peach & Rosemary | Grey Goose Peach & Rosemary
H. Deringer | H. Deringer Small Batch Bourbon
Hakushu 18 Year Old 100th Anniversary | Suntory Whisky Hakushu 18 Year Old 100th Anniversary
Hamilton Demerara | Hamilton 86 Proof Rum
Hamilton Jamaican Pot Still
Hamilton Saint Lucian Pot Still Aged Rum
Hand Barrel Bourbon | Hand Barrel Bourbon Camo
Hangar 1 Makrut Lime | Hangar 1 Kaffir Lime
Hangar 1 Mandarin Blossom | Hangar 1 Mandarin Vodka
Hangar 1 Straight Vodka | Hangar 1 One Straight Vodka
Hanson Espresso Vodka | Hanson of Sonoma Organic Espresso
Harahorn Gin | Harahorn Norwegian Small Batch Gin
Hard Truth Small Batch Barrel Finish Reserve Double Oaked Bourbon | Hard Truth Sweet Mash Bourbon Double Oaked
Hardy Noces D' Argent 25 Year Old | Hardy Noces D'Argent
Hatfield & McCoy Whiskey | Hatifield & McCoy Whiskey
Havana Club Añejo Blanco | Havana Club Blanco
Havana Club Añejo Clásico | Havana Club Clásico
Havana Club Pacto Navio
Havana Club Union
Heaven Hill Grain to Glass Specialty Barrel Bourbon | Heaven Hill G to G Bourbon | Heaven Hill Grain to Glass Bourbon Series
Heaven Hill Grain to Glass Specialty Barrel Rye | Heaven Hill G to G Rye
Heaven Hill Grain to Glass Specialty Barrel Wheated Bourbon | Heaven Hill G to G White
Heaven Hill Grain to Glass Wheated Bourbon | Heaven Hill Grain to Glass White
Heaven's Door 10 Year Old Decade Series No. 02 | Heaven's Door Decade Series No. 2 10 Year Old
Heaven's Door Bootleg VI 12 Year Old | Heaven's Door The Bootleg Series Vol. VI
Heaven's Door Bootleg Vol. V 18 Year Old | Heaven's Door Bootleg VOL.V18 Y
Heaven's Door Homesick Blues
Helix 7 Vodka | Helix No IX
Hennessy Fine de Cognac
Hennessy Master Blender's Selection No. 5 | Hennessy Master Blended V
Hennessy VSOP Privilège | Hennessy VSOP LJ Collab 2025GB
Hennessy XO | Hennessy XO Kim Jones Limited Edition 2023 | Hennessy XO Limited Edition 2026
Henry du Yore's Rye Whiskey
Henry McKenna Single Barrel 10 Year Old | Henry McKenna Single Barrel
Herbsaint | Herbsaint Original Anise
Herradura Añejo
Herradura Directo de Alambique Still Strength | Herradura Silver Directo de Alambique
Herradura Legend Añejo | Herradura Legend
Hibiki 21 Year Old | Suntory Whisky Hibiki 21 Year Old
Hibiki Japanese Harmony | Suntory Whisky Hibiki Japanese Harmony 100th Anniversary
High Commissioner
High West Bourbon | High West Bourbon American Prairie
High West Limited Supply High Country American Single Malt | High West High County Single Malt
High West Oloroso Sherry Barrel | High West Small Batch in Oloroso Barrels | High West Barrel Select Bourbon Whiskeys Finished in Oloroso
High West Son of Bourye | Son of Bourye
Highland Blended Journey Series | Highland Journey Blended Malt
Highland Park Between You and I 16 Year Old | Highland Park Between U No. 1 16 Year Old
Highland Park Between You and I 17 Year Old | Highland Park Between U No. 2 17 Year Old
Highland Park Cask Strength 4 | Highland Park Cask Strength 2023 Release
Highland Park Cask Strength 5 | Highland Park Cask Strength Heather
Highland Park The Light 17 Year Old | Highland Park The Light
Hilhaven Lodge | The Hillhaven Lodge
Hillrock Solera Aged Bourbon | Hillrock Estate Solera Straight Bourbon Why.
Hine Rare VSOP | Hine Rare and Delicate Cognac
Hochstadter's Coffee & Rye | Hochstadter's Slow & Low Coffee Old Fashioned
Holladay Soft Red Wheat Bourbon 6 Year Old Bottled in Bond | Holladay Soft Red Wheat Bourbon 6 Year Old
Honeoye Falls Devil's Bath Tub Gin | Honeoye Falls That Old Devil's Bathtub Gin
Hong Xing Er Guo Tou 8 Year Old | Beijing Red Star Erguotou Baijiu 8 Year Old
Hornitos Cristalino | Hornitos Cristalino Reserve
Hornitos Lime Shot | Hornitos Lime Shot Tequila White
Hornitos Reposado | Hornitos Gold
Hot Stuff Cinnamon | Hot Stuff
Hotel Tango Limoncello | Hotel Tango for Limoncello
Hotel Tango Swiss Miss Shmallow | Hotel Ta Swiss Miss Shmallo
Hussong's Añejo Tequila | Hussong's Añejo Tequila Jug
Hussong's Silver Tequila | Hussong's Silver Tequila Jug
Hyde No. 4 Single Malt Irish Whiskey Rum Cask Finish | Hyde 1922 Single Malt Rum Finish Irish Whiskey
Hyde No. 6 President's Reserve | Hyde No. 6 President's Reserve Blend Sherry Cask Finish
Ice 101 Red Cool Cinnamon | Ice 101 Red
Il Gusto della Costa Limoncello | I1 Gusto della Costa Limoncello
Il Tramonto Limoncello | Il Tramonto Limoncello Shot
Ilegal Joven | Ilegal Mezcal Joven Blanco | Ilegal Unaged Mezcal
Inchmurrin 18 Year Old | Inchmurin 18 Year Old
Inchmurrin Madeira Finish | Inchmurin Madeira
Indri Single Malt Indian Whisky | Indri Trini Single Malt Indian Whisky
Infuse Origin Vodka | Infuse Orgin Vodka
Inver House Very Rare | Inver House Scotch
Inverroche Gin Classic 2013 | Inverroche Classic Gin
Iowa Legendary Rye Black Label
Iowa Legendary Rye Red Label
Iowa Legendary Rye White Label
Irish Mist Honey Liqueur | Irish Mist
Iron Fish Bourbon Cognac Finish | Iron Fish Barrel Bourbon Coganc Finish
Isaac Bowman Port Finish Bourbon | Issac Bowman Port Finished Bourbon
Isle of Raasay Hebridean | Isle of Raasay Single Malt
Isle of Skye 12 Year Old | Isle of Sky 12 Year Old
Isle of Skye 8 Year Old | Isle of Sky 8 Year Old
`;
