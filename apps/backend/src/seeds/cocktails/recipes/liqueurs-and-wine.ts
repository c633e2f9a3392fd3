export const LIQUEURS_AND_WINE = `
Amaretto Sour | rocks | gold | a cherry and a lemon slice
60 ml amaretto, 30 ml lemon juice, 1 dash aromatic bitters (optional), 15 ml egg white (optional)
If you use the egg white, shake once without ice. Shake everything with ice. Strain over fresh ice.

Americano | highball | red | an orange slice
30 ml red bitter, 30 ml sweet vermouth, 60 ml soda water
Pour the bitter and vermouth into a glass full of ice. Top up with the soda and stir once.

Bellini | flute | orange
100 ml sparkling wine, 50 ml peach purée
Pour the cold purée into a flute. Add the wine a little at a time, stirring gently.

Champagne Cocktail | flute | gold | an orange twist
90 ml sparkling wine, 10 ml cognac, 1 cube sugar, 2 dashes aromatic bitters
Soak the sugar in the bitters and drop it into a flute. Add the cognac. Top up slowly with the wine.

Fernandito | highball | brown
50 ml fernet, 120 ml cola
Pour the fernet into a glass full of ice. Top up slowly with the cola.

Garibaldi | highball | orange | an orange wedge
45 ml red bitter, 120 ml orange juice
Whisk the juice until it is frothy. Pour both into a glass full of ice and stir.

Golden Dream | coupe | cream
20 ml Galliano, 20 ml triple sec, 20 ml orange juice, 10 ml cream
Shake everything hard with ice. Strain into a chilled coupe.

Grasshopper | martini | green | a mint leaf
22.5 ml crème de menthe, 22.5 ml crème de cacao, 22.5 ml cream
Shake everything hard with ice. Strain into a chilled glass.

Hugo | wine | lime | a mint sprig and a lime wheel
30 ml elderflower liqueur, 90 ml sparkling wine, 30 ml soda water, 6 leaves mint
Press the mint gently with the liqueur in the glass. Fill with ice. Add the wine and the soda, and stir once.

Kir | wine | pink
90 ml white wine, 10 ml crème de cassis
Pour the cassis into the glass. Top up with well-chilled wine.

Kir Royale | flute | pink
90 ml sparkling wine, 10 ml crème de cassis
Pour the cassis into a flute. Top up slowly with the wine.

Limoncello Spritz | wine | yellow | a lemon slice
60 ml limoncello, 90 ml sparkling wine, 30 ml soda water
Fill the glass with ice and pour in the wine. Add the limoncello and the soda, and stir once.

Mimosa | flute | orange | an orange twist
75 ml sparkling wine, 75 ml orange juice
Pour the cold juice into a flute. Top up slowly with the wine.

Mudslide | rocks | cream | grated chocolate
30 ml cream liqueur, 30 ml coffee liqueur, 30 ml vodka, 30 ml cream (optional)
Shake everything hard with ice. Strain over fresh ice.

Negroni Sbagliato | rocks | red | an orange slice
30 ml red bitter, 30 ml sweet vermouth, 30 ml sparkling wine
Pour the bitter and vermouth into a glass full of ice. Add the wine and stir once.

Sherry Cobbler | highball | amber | an orange slice and berries
90 ml sherry, 15 ml orange juice, 10 ml sugar syrup
Shake everything with ice. Strain over crushed ice and add a straw.

Spritz | wine | orange | an orange slice
60 ml aperitivo, 90 ml sparkling wine, 30 ml soda water
Fill the glass with ice and pour in the wine. Add the aperitivo and the soda, and stir once.

Trinidad Sour | coupe | red
45 ml aromatic bitters, 30 ml orgeat, 22.5 ml lemon juice, 15 ml rye whiskey
Take the dropper off the bitters to measure them. Shake everything with ice. Strain into a chilled coupe.
`;
