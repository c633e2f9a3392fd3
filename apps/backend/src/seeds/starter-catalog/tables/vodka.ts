// name | style | producer | country | region | ABV | age | popularity | tasting note
export const VODKA = `
Tito's Handmade Vodka | | Fifth Generation | US | Texas | 40 | | 100 | Round and clean with a faint corn sweetness.
Deep Eddy Lemon | citrus | Deep Eddy | US | Texas | 35 | | 75 | Sweet, tangy lemonade.
Deep Eddy Ruby Red | citrus | Deep Eddy | US | Texas | 35 | | 73 | Juicy pink grapefruit.

Skyy Vodka | | Skyy | US | | 40 | | 84 | Light and neutral with a mineral edge.
New Amsterdam Vodka | | New Amsterdam | US | | 40 | | 83 | Soft and slightly sweet.

Smirnoff No. 21 Vodka | | Smirnoff | | | 40 | | 98 | Neutral and dry with light pepper.
Smirnoff Vanilla | vanilla | Smirnoff | | | | | 73 | Sweet vanilla cream soda.
Smirnoff Raspberry | flavoured | Smirnoff | | | | | 73 | Bright raspberry sweets.
Svedka Vodka | | Svedka | | | 40 | | 82 | Clean grain with a crisp finish.

Absolut Vodka | | The Absolut Company | SE | Skåne | 40 | | 98 | Full, bready wheat with a hint of dried fruit.
Absolut Citron | citrus | The Absolut Company | SE | Skåne | 40 | | 83 | Fresh lemon and lime peel.
Absolut Vanilia | vanilla | The Absolut Company | SE | Skåne | | | 78 | Vanilla pod and butterscotch.
Absolut Mandrin | citrus | The Absolut Company | SE | Skåne | 40 | | 73 | Sweet mandarin and orange peel.
Absolut Raspberri | flavoured | The Absolut Company | SE | Skåne | | | 72 | Ripe, jammy raspberry.
Absolut Elyx | | The Absolut Company | SE | Skåne | 42.3 | | 72 | Silky fresh bread and macadamia.

Grey Goose Vodka | | Grey Goose | FR | | 40 | | 97 | Soft wheat with almond and a little citrus.
Grey Goose Le Citron | citrus | Grey Goose | FR | | 40 | | 72 | Fragrant lemon zest and blossom.
Grey Goose L'Orange | citrus | Grey Goose | FR | | 40 | | 70 | Ripe orange and blossom.
Grey Goose La Poire | flavoured | Grey Goose | FR | | 40 | | 69 | Juicy pear and honeysuckle.
Cîroc Vodka | | Cîroc | FR | | 40 | | 87 | Smooth and grapey with fresh citrus.
Cîroc Peach | flavoured | Cîroc | FR | | 35 | | 73 | Sweet, ripe peach.
Pinnacle Vodka | | Pinnacle | FR | | 40 | | 73 | Light and plain with soft grain.

Ketel One Vodka | | Nolet Distillery | NL | Schiedam | 40 | | 93 | Crisp citrus and honey with a lively tingle.
Ketel One Citroen | citrus | Nolet Distillery | NL | Schiedam | 40 | | 74 | Lemon zest with a soft sweetness.

Belvedere Vodka | | Polmos Żyrardów | PL | | 40 | | 92 | Creamy rye with vanilla and white pepper.
Chopin Potato Vodka | | Chopin | PL | | 40 | | 78 | Full and earthy with green apple.
Żubrówka Bison Grass | flavoured | Polmos Białystok | PL | | 40 | | 84 | New-mown hay, vanilla and almond.
Wyborowa | | Wyborowa | PL | | 40 | | 73 | Dry rye bread and nuts.
Luksusowa | | Luksusowa | PL | | 40 | | 71 | Oily and gently sweet.
Sobieski Vodka | | Sobieski | PL | | 40 | | 73 | Clean rye with mild spice.

Stolichnaya Vodka | | Stoli Group | LV | | 40 | | 90 | Pastry, citrus peel and a peppery bite.
Stoli Vanil | vanilla | Stoli Group | LV | | 37.5 | | 70 | Warm vanilla and custard.
Stoli Elit | | Stoli Group | LV | | 40 | | 71 | Polished and creamy with faint aniseed.

Finlandia Vodka | | Finlandia | FI | | 40 | | 83 | Dry, light barley with a crisp finish.
Koskenkorva Vodka | | Anora | FI | | 40 | | 71 | Smooth and mildly sweet barley.

Russian Standard Original | | Russian Standard | RU | | 40 | | 82 | Bready wheat and pepper.

Reyka Vodka | | William Grant & Sons | IS | | 40 | | 76 | Soft and mineral with a touch of vanilla.

Haku Vodka | | Suntory | JP | | 40 | | 75 | Gentle, floral rice sweetness.

Crystal Head Vodka | | Crystal Head | CA | Newfoundland | 40 | | 76 | Silky and sweet with light citrus.
`;
