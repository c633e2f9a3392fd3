// name | style | producer | country | region | ABV | age | popularity | tasting note
export const BOURBON = `
Maker's Mark | wheated | Maker's Mark | US | Kentucky | 45 | | 99 | Soft caramel, vanilla and sweet wheat bread.
Maker's Mark 46 | wheated | Maker's Mark | US | Kentucky | 47 | | 82 | Toasted oak, deep vanilla and cinnamon.
Maker's Mark Cask Strength | wheated | Maker's Mark | US | Kentucky | | | 75 | Big caramel, cherry and warm oak.
Buffalo Trace | straight | Buffalo Trace Distillery | US | Kentucky | 45 | | 97 | Brown sugar, vanilla and a hint of mint.
Eagle Rare 10 Year Old | straight | Buffalo Trace Distillery | US | Kentucky | 45 | 10 | 90 | Toffee, orange peel and leather.
Eagle Rare 17 Year Old | straight | Buffalo Trace Distillery | US | Kentucky | | 17 | 68 | Old oak, tobacco and dark cherry.
Blanton's Original Single Barrel | straight | Buffalo Trace Distillery | US | Kentucky | 46.5 | | 93 | Citrus, honey and nutmeg over caramel.
Blanton's Gold Edition | straight | Buffalo Trace Distillery | US | Kentucky | 51.5 | | 75 | Apricot, honey and rye spice.
Blanton's Straight from the Barrel | straight | Buffalo Trace Distillery | US | Kentucky | | | 72 | Dark chocolate, walnut and hot butterscotch.
E.H. Taylor Small Batch | straight | Buffalo Trace Distillery | US | Kentucky | 50 | | 83 | Caramel corn, liquorice and tobacco.
George T. Stagg | straight | Buffalo Trace Distillery | US | Kentucky | | | 80 | Huge dark cherry, molasses and espresso.
Elmer T. Lee Single Barrel | straight | Buffalo Trace Distillery | US | Kentucky | 45 | | 71 | Honey, clove and light leather.
Weller Special Reserve | wheated | Buffalo Trace Distillery | US | Kentucky | 45 | | 85 | Gentle honey, butterscotch and soft wood.
Weller Antique 107 | wheated | Buffalo Trace Distillery | US | Kentucky | 53.5 | | 82 | Cinnamon, cherry and thick vanilla.
Weller 12 Year Old | wheated | Buffalo Trace Distillery | US | Kentucky | 45 | 12 | 80 | Almond, creamed corn and mature oak.
William Larue Weller | wheated | Buffalo Trace Distillery | US | Kentucky | | | 74 | Dense toffee, fig and pipe tobacco.
Pappy Van Winkle's Family Reserve 15 Year Old | wheated | Old Rip Van Winkle | US | Kentucky | 53.5 | 15 | 84 | Deep caramel, cherry and leather.
Pappy Van Winkle's Family Reserve 20 Year Old | wheated | Old Rip Van Winkle | US | Kentucky | 45.2 | 20 | 79 | Dried fruit, cigar box and silky oak.
Pappy Van Winkle's Family Reserve 23 Year Old | wheated | Old Rip Van Winkle | US | Kentucky | 47.8 | 23 | 79 | Heavy old oak, dark toffee and tobacco.
Old Rip Van Winkle 10 Year Old | wheated | Old Rip Van Winkle | US | Kentucky | 53.5 | 10 | 77 | Rich caramel, pecan and cherry.
Jim Beam White Label | straight | James B. Beam Distilling Co. | US | Kentucky | 40 | | 97 | Light vanilla, sweet corn and peanut.
Jim Beam Black | straight | James B. Beam Distilling Co. | US | Kentucky | | | 77 | Fuller caramel and warm oak.
Jim Beam Devil's Cut | straight | James B. Beam Distilling Co. | US | Kentucky | 45 | | 72 | Tannic char with vanilla and spice.
Jim Beam Double Oak | straight | James B. Beam Distilling Co. | US | Kentucky | 43 | | 70 | Toasted wood, toffee and spice.
Knob Creek 9 Year Old | straight | James B. Beam Distilling Co. | US | Kentucky | 50 | 9 | 89 | Roasted nuts, maple and big oak.
Knob Creek 12 Year Old | straight | James B. Beam Distilling Co. | US | Kentucky | 50 | 12 | 74 | Dark caramel, cherry and charred wood.
Basil Hayden | straight | James B. Beam Distilling Co. | US | Kentucky | 40 | | 86 | Light honey, tea and peppery rye.
Booker's | straight | James B. Beam Distilling Co. | US | Kentucky | | | 81 | Uncut vanilla, peanut brittle and char.
Old Grand-Dad 114 | straight | James B. Beam Distilling Co. | US | Kentucky | 57 | | 70 | Hot rye spice, orange and nuts.
Woodford Reserve Distiller's Select | straight | Woodford Reserve | US | Kentucky | 45.2 | | 96 | Dried fruit, cocoa and orange with toffee.
Woodford Reserve Double Oaked | straight | Woodford Reserve | US | Kentucky | 45.2 | | 85 | Toasted marshmallow, dark caramel and hazelnut.
Wild Turkey 101 | straight | Wild Turkey | US | Kentucky | 50.5 | | 94 | Bold caramel, rye spice and charred oak.
Wild Turkey Rare Breed | straight | Wild Turkey | US | Kentucky | 58.4 | | 82 | Honey, orange and tobacco with plenty of pepper.
Wild Turkey Longbranch | straight | Wild Turkey | US | Kentucky | 43 | | 70 | Vanilla and pear with a hint of mesquite.
Russell's Reserve 10 Year Old | straight | Wild Turkey | US | Kentucky | 45 | 10 | 77 | Toffee, orange and seasoned oak.
Bulleit Bourbon | straight | Bulleit | US | Kentucky | 45 | | 95 | Dry rye spice with maple and nutmeg.
Bulleit Bourbon 10 Year Old | straight | Bulleit | US | Kentucky | 45.6 | 10 | 73 | Dried fruit, vanilla and deeper oak.
Four Roses Bourbon | straight | Four Roses | US | Kentucky | 40 | | 87 | Pear, honey and light flowers.
Four Roses Small Batch | straight | Four Roses | US | Kentucky | 45 | | 85 | Red berries, caramel and mellow spice.
Four Roses Single Barrel | straight | Four Roses | US | Kentucky | 50 | | 84 | Ripe plum, cherry and rye spice.
Four Roses Small Batch Select | straight | Four Roses | US | Kentucky | 52 | | 74 | Raspberry, clove and spearmint.
Elijah Craig Small Batch | straight | Heaven Hill | US | Kentucky | 47 | | 88 | Vanilla, nutmeg and smoky wood.
Elijah Craig Barrel Proof | straight | Heaven Hill | US | Kentucky | | | 79 | Burnt sugar, chocolate and heavy oak.
Evan Williams Black Label | straight | Heaven Hill | US | Kentucky | 43 | | 86 | Brown sugar, mint and oak.
Evan Williams Bottled-in-Bond | straight | Heaven Hill | US | Kentucky | 50 | | 72 | Caramel, citrus and black pepper.
Larceny Small Batch | wheated | Heaven Hill | US | Kentucky | 46 | | 78 | Fresh bread, honey and butterscotch.
Henry McKenna Single Barrel 10 Year Old | straight | Heaven Hill | US | Kentucky | 50 | 10 | 74 | Caramel, herbs and firm oak.
Old Forester 86 Proof | straight | Old Forester | US | Kentucky | 43 | | 81 | Banana, vanilla and sweet tobacco.
Old Forester 100 Proof | straight | Old Forester | US | Kentucky | 50 | | 75 | Cherry, coffee and baking spice.
Old Forester 1920 Prohibition Style | straight | Old Forester | US | Kentucky | 57.5 | | 80 | Cherry preserve, chocolate and dark caramel.
Old Forester 1910 Old Fine Whisky | straight | Old Forester | US | Kentucky | 46.5 | | 76 | Buttercream, toffee and heavy char.
Angel's Envy Port Finish | straight | Angel's Envy | US | Kentucky | 43.3 | | 86 | Maple, raisins and ripe red fruit.
Michter's US*1 Bourbon | straight | Michter's | US | Kentucky | 45.7 | | 83 | Caramel, stone fruit and soft smoke.
1792 Small Batch | straight | Barton 1792 | US | Kentucky | 46.85 | | 77 | Rye spice, banana and caramel.
Willett Pot Still Reserve | straight | Willett | US | Kentucky | 47 | | 74 | Lemon cake, honey and pepper.

Jefferson's Ocean Aged at Sea | straight | Jefferson's | US | | 45 | | 74 | Salted caramel and dark sugar.
`;
