// name | style | producer | country | region | ABV | age | popularity | tasting note
export const GIN = `
Hendrick's Gin | dry | William Grant & Sons | GB | Scotland | 41.4 | | 99 | Cool cucumber and rose over soft juniper.
Hendrick's Orbium | dry | William Grant & Sons | GB | Scotland | 43.4 | | 69 | Floral and bitter with quinine and wormwood.
Hendrick's Flora Adora | dry | William Grant & Sons | GB | Scotland | 43.4 | | 68 | A sweet bouquet of flowers with cucumber.
Hendrick's Neptunia | dry | William Grant & Sons | GB | Scotland | 43.4 | | 68 | Coastal herbs and bright citrus.
Tanqueray London Dry Gin | London dry | Tanqueray | GB | Scotland | 47.3 | | 98 | Bold, piney juniper with coriander and liquorice.
Tanqueray No. Ten | dry | Tanqueray | GB | Scotland | 47.3 | | 86 | Fresh grapefruit, lime and camomile.
Tanqueray Rangpur | dry | Tanqueray | GB | Scotland | 41.3 | | 76 | Zesty lime with ginger and bay.
Tanqueray Flor de Sevilla | flavoured | Tanqueray | GB | Scotland | 41.3 | | 74 | Bittersweet orange and blossom.
The Botanist Islay Dry Gin | dry | Bruichladdich | GB | Scotland | 46 | | 87 | Wild herbs, mint and meadow flowers.
Caorunn | London dry | Balmenach | GB | Scotland | 41.8 | | 68 | Crisp apple, heather and berries.
Isle of Harris Gin | dry | Isle of Harris Distillers | GB | Scotland | 45 | | 69 | Juniper and grapefruit with sweet sea kelp.

Bombay Sapphire | London dry | Bombay Spirits | GB | England | 47 | | 98 | Light juniper, lemon and fragrant pepper.
Bombay Dry Gin | London dry | Bombay Spirits | GB | England | | | 74 | Straightforward juniper, lemon and earthy root.
Bombay Bramble | flavoured | Bombay Spirits | GB | England | | | 68 | Tart blackberry and raspberry.
Beefeater London Dry Gin | London dry | Beefeater | GB | England | 40 | | 95 | Firm juniper with bitter orange and lemon.
Beefeater 24 | London dry | Beefeater | GB | England | 45 | | 73 | Green tea, grapefruit and juniper.
Beefeater Pink Strawberry | flavoured | Beefeater | GB | England | 37.5 | | 72 | Sweet strawberry over light juniper.
Plymouth Gin | dry | Black Friars Distillery | GB | England | 41.2 | | 84 | Soft and earthy with cardamom and orange.
Plymouth Navy Strength | navy strength | Black Friars Distillery | GB | England | 57 | | 72 | Concentrated juniper, citrus and coriander.
Plymouth Sloe Gin | sloe | Black Friars Distillery | GB | England | 26 | | 70 | Tart plum, cherry and almond.
Sipsmith London Dry Gin | London dry | Sipsmith | GB | England | 41.6 | | 81 | Dry juniper, lemon tart and marmalade.
Sipsmith V.J.O.P. | navy strength | Sipsmith | GB | England | 57.7 | | 66 | Resinous juniper, cedar and pepper.
Hayman's Old Tom | Old Tom | Hayman's | GB | England | 41.4 | | 74 | Gently sweet citrus, liquorice and juniper.
Hayman's London Dry Gin | London dry | Hayman's | GB | England | | | 70 | Balanced juniper, coriander and peel.
Hayman's Sloe Gin | sloe | Hayman's | GB | England | 26 | | 66 | Ripe plum and frangipane.
Fords Gin | London dry | Fords Gin | GB | England | 45 | | 75 | Oily juniper, grapefruit and jasmine.
Broker's London Dry Gin | London dry | Broker's | GB | England | 47 | | 70 | Punchy juniper and citrus peel.
Bulldog London Dry Gin | London dry | Bulldog | GB | England | 40 | | 73 | Mild juniper with lavender and citrus.
Martin Miller's Gin | dry | Martin Miller's | GB | England | 40 | | 72 | Clean citrus with a cool cucumber note.
Brockmans | flavoured | Brockmans | GB | England | 40 | | 70 | Blueberry and blackberry with orange.
Whitley Neill Rhubarb & Ginger | flavoured | Whitley Neill | GB | England | | | 72 | Sweet-sharp rhubarb and warm ginger.

Gordon's London Dry Gin | London dry | Gordon's | GB | | 37.5 | | 93 | Plain-spoken juniper, lemon and coriander.
Gordon's Premium Pink | flavoured | Gordon's | GB | | | | 78 | Sweet raspberry, strawberry and redcurrant.

Monkey 47 | dry | Black Forest Distillers | DE | Black Forest | 47 | | 90 | Dense forest herbs, lingonberry and citrus.

Gin Mare | dry | Gin Mare | ES | Catalonia | 42.7 | | 83 | Savoury olive, rosemary, thyme and basil.

Roku Gin | dry | Suntory | JP | | 43 | | 87 | Yuzu, cherry blossom and green tea.
Ki No Bi Kyoto Dry Gin | dry | The Kyoto Distillery | JP | | 45.7 | | 70 | Yuzu, cypress and tingling sansho.
Nikka Coffey Gin | dry | Nikka | JP | | 47 | | 69 | Vivid citrus, apple and green pepper.

Citadelle Original | dry | Maison Ferrand | FR | | 44 | | 77 | Fresh juniper, lemon and fine spice.
G'Vine Floraison | dry | Maison Villevert | FR | | 40 | | 67 | Soft vine flower and ginger.

Malfy Con Limone | flavoured | Malfy | IT | | 41 | | 77 | Sunny lemon zest with light juniper.
Malfy Rosa | flavoured | Malfy | IT | | 41 | | 75 | Pink grapefruit and rhubarb.

Drumshanbo Gunpowder Irish Gin | dry | The Shed Distillery | IE | County Leitrim | 43 | | 79 | Green tea, grapefruit and lime leaf.

Empress 1908 Indigo Gin | dry | Victoria Distillers | CA | British Columbia | 42.5 | | 80 | Grapefruit, rose and earthy tea.

Aviation American Gin | dry | Aviation | US | | 42 | | 85 | Lavender, cardamom and sarsaparilla.
St. George Terroir Gin | dry | St. George Spirits | US | | 45 | | 69 | Douglas fir, bay and sage.
Barr Hill Gin | | Caledonia Spirits | US | | 45 | | 69 | Juniper rounded with raw honey.
Seagram's Extra Dry Gin | dry | Seagram's | US | | 40 | | 77 | Candied orange and mild juniper.

Four Pillars Rare Dry Gin | dry | Four Pillars | AU | Victoria | 41.8 | | 72 | Whole orange, lemon myrtle and spice.
`;
