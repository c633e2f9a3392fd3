// name | style | producer | country | region | ABV | age | popularity | tasting note
export const WORLD_WHISKY = `
Jameson Irish Whiskey | blended | Irish Distillers | IE | County Cork | 40 | | 99 | Light flowers, vanilla and nutty spice.
Jameson Black Barrel | blended | Irish Distillers | IE | County Cork | 40 | | 83 | Butterscotch, toasted wood and fudge.
Jameson Caskmates Stout Edition | blended | Irish Distillers | IE | County Cork | 40 | | 74 | Cocoa and coffee over green apple.
Jameson Caskmates IPA Edition | blended | Irish Distillers | IE | County Cork | 40 | | 70 | Grapefruit and light hops with vanilla.
Redbreast 12 Year Old | single pot still | Irish Distillers | IE | County Cork | 40 | 12 | 91 | Creamy fruitcake, toasted nuts and pot still spice.
Redbreast 12 Year Old Cask Strength | single pot still | Irish Distillers | IE | County Cork | | 12 | 75 | Intense figs, dates and oily spice.
Redbreast 15 Year Old | single pot still | Irish Distillers | IE | County Cork | 46 | 15 | 75 | Berries, leather and rounded spice.
Redbreast 21 Year Old | single pot still | Irish Distillers | IE | County Cork | 46 | 21 | 71 | Tropical fruit, nuts and long sherried oak.
Redbreast Lustau Edition | single pot still | Irish Distillers | IE | County Cork | 46 | | 71 | Prunes, marzipan and oloroso.
Green Spot | single pot still | Irish Distillers | IE | County Cork | 40 | | 82 | Crisp green apple, barley and clove.
Yellow Spot 12 Year Old | single pot still | Irish Distillers | IE | County Cork | 46 | 12 | 73 | Peach, honey and crème brûlée.
Powers Gold Label | blended | Irish Distillers | IE | County Cork | | | 73 | Cinnamon, honey and white pepper.
Midleton Very Rare | blended | Irish Distillers | IE | County Cork | 40 | | 73 | Polished orchard fruit, vanilla and fine spice.

Tullamore D.E.W. Original | blended | William Grant & Sons | IE | | 40 | | 86 | Lemon, green apple and soft vanilla.
Teeling Small Batch | blended | Teeling | IE | | 46 | | 78 | Raisin, vanilla and sweet rum spice.
Connemara Peated | single malt | Cooley | IE | | 40 | | 70 | Turf smoke with honey and grass.
Proper No. Twelve | blended | Proper No. Twelve | IE | | 40 | | 73 | Easy vanilla, honey and toasted wood.
Writers' Tears Copper Pot | blended | Walsh Whiskey | IE | | 40 | | 70 | Apple, honey and ginger.

Bushmills Original | blended | Bushmills | GB | County Antrim, Northern Ireland | 40 | | 87 | Fresh fruit, honey and light vanilla.
Bushmills Black Bush | blended | Bushmills | GB | County Antrim, Northern Ireland | 40 | | 78 | Sherried malt with raisins and nuts.
Bushmills 10 Year Old | single malt | Bushmills | GB | County Antrim, Northern Ireland | 40 | 10 | 76 | Honey, ripe fruit and milk chocolate.

Jack Daniel's Old No. 7 | Tennessee | Jack Daniel Distillery | US | Tennessee | 40 | | 100 | Banana, caramel and mellow charred oak.
Gentleman Jack | Tennessee | Jack Daniel Distillery | US | Tennessee | 40 | | 85 | Very soft vanilla, honey and apple.
Jack Daniel's Single Barrel Select | Tennessee | Jack Daniel Distillery | US | Tennessee | 47 | | 81 | Toasted oak, brown sugar and ripe banana.
Jack Daniel's Bonded | Tennessee | Jack Daniel Distillery | US | Tennessee | 50 | | 74 | Dense caramel, oak and baking spice.
Jack Daniel's Tennessee Honey | flavoured | Jack Daniel Distillery | US | Tennessee | 35 | | 85 | Sweet honey and praline over mild whiskey.
Jack Daniel's Tennessee Fire | flavoured | Jack Daniel Distillery | US | Tennessee | 35 | | 76 | Hot cinnamon sweets with caramel.
Jack Daniel's Tennessee Apple | flavoured | Jack Daniel Distillery | US | Tennessee | 35 | | 75 | Crisp green apple with sweet oak.
George Dickel No. 12 | Tennessee | Cascade Hollow | US | Tennessee | 45 | | 73 | Maple, buttered corn and a mineral note.
Uncle Nearest 1856 | | Uncle Nearest | US | Tennessee | 50 | | 77 | Spiced caramel, maple and dried fruit.

Rittenhouse Rye | rye | Heaven Hill | US | Kentucky | 50 | | 81 | Peppery rye, cocoa and dried fruit.
Sazerac Rye | rye | Buffalo Trace Distillery | US | Kentucky | 45 | | 81 | Clove, anise and candied citrus.
Wild Turkey 101 Rye | rye | Wild Turkey | US | Kentucky | 50.5 | | 73 | Bold rye bread, vanilla and pepper.
Woodford Reserve Rye | rye | Woodford Reserve | US | Kentucky | 45.2 | | 74 | Black pepper, pear and mint.
Knob Creek Rye | rye | James B. Beam Distilling Co. | US | Kentucky | 50 | | 73 | Herbal spice with vanilla and oak.
Michter's US*1 Rye | rye | Michter's | US | Kentucky | 42.4 | | 77 | Butterscotch, citrus and pepper.
Old Overholt Rye | rye | James B. Beam Distilling Co. | US | Kentucky | 43 | | 72 | Dry grain spice with light caramel.
Pikesville Rye | rye | Heaven Hill | US | Kentucky | 55 | | 68 | Honeyed rye, clove and cocoa.

Bulleit Rye | rye | Bulleit | US | | 45 | | 86 | Crisp rye spice, dill and vanilla.
WhistlePig 10 Year Old Rye | rye | WhistlePig | US | | 50 | 10 | 79 | Allspice, orange peel and caramel.
High West Double Rye | rye | High West | US | | 46 | | 77 | Mint, eucalyptus and cinnamon.

Mellow Corn | corn | Heaven Hill | US | Kentucky | 50 | | 64 | Buttered corn, banana and vanilla.

Crown Royal Deluxe | blended | Crown Royal | CA | | 40 | | 95 | Smooth vanilla, light fruit and soft oak.
Crown Royal Regal Apple | flavoured | Crown Royal | CA | | 35 | | 83 | Tart apple with caramel.
Crown Royal Peach | flavoured | Crown Royal | CA | | 35 | | 77 | Juicy peach with vanilla.
Crown Royal Black | blended | Crown Royal | CA | | 45 | | 72 | Maple, fig and charred oak.
Canadian Club 1858 | blended | Canadian Club | CA | | 40 | | 84 | Light almond, toffee and pepper.
Lot No. 40 | rye | Hiram Walker & Sons | CA | | 43 | | 69 | Rye bread, clove and apple.
Black Velvet | blended | Black Velvet | CA | | 40 | | 73 | Mild caramel and cream.
Fireball Cinnamon Whisky | flavoured | Sazerac | CA | | 33 | | 91 | Sugary, red-hot cinnamon.

Yamazaki 12 Year Old | single malt | Suntory | JP | | 43 | 12 | 92 | Peach, pineapple and incense-like oak.
Yamazaki 18 Year Old | single malt | Suntory | JP | | 43 | 18 | 77 | Raisin, blackberry and bitter chocolate.
Yamazaki Distiller's Reserve | single malt | Suntory | JP | | 43 | | 73 | Strawberry, white peach and cinnamon.
Hakushu 12 Year Old | single malt | Suntory | JP | | 43 | 12 | 81 | Mint, green apple and delicate smoke.
Hibiki Japanese Harmony | blended | Suntory | JP | | 43 | | 91 | Honey, candied orange and rose with sandalwood.
Suntory Toki | blended | Suntory | JP | | 43 | | 84 | Green apple, grapefruit and ginger.
Nikka From the Barrel | blended | Nikka | JP | | 51.4 | | 87 | Concentrated toffee, orange and winter spice.
Nikka Coffey Grain | single grain | Nikka | JP | | 45 | | 80 | Sweet corn, melon and vanilla.
Nikka Yoichi Single Malt | single malt | Nikka | JP | | 45 | | 73 | Firm coastal smoke with citrus and nuts.
Nikka Miyagikyo Single Malt | single malt | Nikka | JP | | 45 | | 70 | Flowers, apple and light sherry.

Kavalan Classic | single malt | Kavalan | TW | Yilan | 40 | | 73 | Mango, honey and vanilla.

Amrut Fusion | single malt | Amrut | IN | Karnataka | 50 | | 73 | Rich barley, orange and chocolate with gentle peat.

Starward Nova | single malt | Starward | AU | Victoria | 41 | | 66 | Red berries and caramel from wine casks.

Penderyn Madeira Finish | single malt | Penderyn | GB | Wales | 46 | | 66 | Cream toffee, raisins and tropical fruit.
`;
