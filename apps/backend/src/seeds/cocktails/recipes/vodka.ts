export const VODKA = `
Black Russian | rocks | brown
50 ml vodka, 25 ml coffee liqueur
Pour both over ice. Stir until the glass feels cold.

Bloody Mary | highball | red | a lemon wedge and a celery stick
45 ml vodka, 90 ml tomato juice, 15 ml lemon juice, 2 dashes Worcestershire sauce, 2 dashes hot sauce (optional)
Stir everything gently with ice. Season with salt and pepper. Strain over fresh ice.

Blue Lagoon | hurricane | blue | a lemon slice
30 ml vodka, 30 ml blue curaçao, 120 ml lemonade
Pour the vodka and curaçao into a glass full of ice. Top up with the lemonade and stir once.

Cosmopolitan | martini | pink | an orange twist
40 ml vodka, 15 ml triple sec, 30 ml cranberry juice, 15 ml lime juice
Shake everything with ice. Strain into a chilled glass.

Espresso Martini | martini | brown | three coffee beans
50 ml vodka, 30 ml coffee liqueur, 30 ml espresso, 10 ml sugar syrup
Shake everything very hard with ice while the espresso is fresh. Strain into a chilled glass and let the foam settle.

French Martini | martini | pink | a lemon twist
45 ml vodka, 15 ml raspberry liqueur, 15 ml pineapple juice
Shake everything hard with ice. Strain into a chilled glass.

Harvey Wallbanger | highball | orange | an orange slice
45 ml vodka, 90 ml orange juice, 15 ml Galliano
Stir the vodka and juice in a glass full of ice. Float the Galliano on top.

Lemon Drop Martini | martini | yellow | a lemon twist and a sugar rim
30 ml citrus vodka, 20 ml triple sec, 15 ml lemon juice
Shake everything with ice. Strain into a chilled glass.

Long Island Iced Tea | highball | amber | a lemon slice
15 ml vodka, 15 ml gin, 15 ml white rum, 15 ml tequila, 15 ml triple sec, 30 ml lemon juice, 20 ml sugar syrup, 45 ml cola
Stir all but the cola in a glass full of ice. Top up with the cola.

Moscow Mule | mug | yellow | a lime wedge
50 ml vodka, 20 ml lime juice, 120 ml ginger beer
Pour the vodka and juice into a mug full of ice. Top up with the ginger beer and stir once.

Passion Fruit Martini | coupe | orange | half a passion fruit
50 ml vanilla vodka, 15 ml passion fruit liqueur, 40 ml passion fruit purée, 15 ml lime juice, 15 ml sugar syrup, 60 ml sparkling wine (optional)
Shake all but the wine hard with ice. Strain into a chilled coupe. Serve the wine beside it in a small glass.

Russian Spring Punch | highball | purple | a lemon slice and blackberries
25 ml vodka, 15 ml crème de cassis, 25 ml lemon juice, 10 ml sugar syrup, 75 ml sparkling wine
Shake all but the wine with ice. Strain over fresh ice. Top up with the wine.

Screwdriver | highball | orange | an orange slice
50 ml vodka, 100 ml orange juice
Pour both into a glass full of ice. Stir briefly.

Sea Breeze | highball | pink | a lime wedge
40 ml vodka, 120 ml cranberry juice, 30 ml grapefruit juice
Pour everything into a glass full of ice. Stir briefly.

Sex on the Beach | highball | orange | an orange slice
40 ml vodka, 20 ml peach liqueur, 40 ml orange juice, 40 ml cranberry juice
Pour everything into a glass full of ice. Stir briefly.

Spicy Fifty | martini | yellow | a red chilli
50 ml vanilla vodka, 15 ml elderflower liqueur, 15 ml lime juice, 1 tsp honey, 2 slices chilli
Loosen the honey with as much warm water. Shake everything with ice. Strain through a fine sieve into a chilled glass.

Vodka Martini | martini | clear | an olive or a lemon twist
60 ml vodka, 10 ml dry vermouth
Stir both with plenty of ice for half a minute. Strain into a glass straight from the freezer.

White Russian | rocks | cream
50 ml vodka, 25 ml coffee liqueur, 30 ml cream
Stir the vodka and liqueur in a glass full of ice. Float the cream over the back of a spoon.
`;
