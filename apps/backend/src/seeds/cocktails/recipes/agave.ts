export const AGAVE = `
El Diablo | highball | purple | a lime wedge
45 ml tequila, 15 ml crème de cassis, 15 ml lime juice, 90 ml ginger beer
Shake all but the ginger beer with ice. Strain over fresh ice. Top up with the ginger beer.

Illegal | coupe | cloudy
30 ml mezcal, 15 ml overproof rum, 15 ml falernum, 5 ml maraschino, 22.5 ml lime juice, 15 ml sugar syrup, 10 ml egg white (optional)
Shake everything hard with ice. Strain into a chilled coupe.

Margarita | coupe | lime | a lime wheel and half a rim of salt
50 ml tequila, 20 ml triple sec, 20 ml lime juice
Wet half the rim with lime and dip it in salt. Shake everything with ice. Strain into the glass.

Mezcal Margarita | rocks | lime | a lime wheel
60 ml mezcal, 25 ml triple sec, 22.5 ml lime juice
Shake everything with ice. Strain over fresh ice.

Mezcal Negroni | rocks | red | an orange slice
30 ml mezcal, 30 ml red bitter, 30 ml sweet vermouth
Pour everything into a glass full of ice. Stir until the glass feels cold.

Naked and Famous | coupe | orange
22.5 ml mezcal, 22.5 ml yellow Chartreuse, 22.5 ml aperitivo, 22.5 ml lime juice
Shake everything with ice. Strain into a chilled coupe.

Oaxaca Old Fashioned | rocks | gold | an orange twist
45 ml reposado tequila, 15 ml mezcal, 7.5 ml agave syrup, 2 dashes aromatic bitters
Pour everything over one large cube. Stir until cold, then squeeze the peel over the top.

Paloma | highball | pink | a lime wedge
50 ml tequila, 15 ml lime juice, 120 ml grapefruit soda
Pour the tequila and juice over ice, with a pinch of salt. Top up with the soda and stir once.

Ranch Water | highball | clear | a lime wedge
45 ml tequila, 20 ml lime juice, 120 ml soda water
Pour the tequila and juice into a glass full of ice. Top up with the soda.

Tequila Sunrise | highball | orange | an orange slice
45 ml tequila, 90 ml orange juice, 15 ml grenadine
Stir the tequila and juice in a glass full of ice. Pour the grenadine down the side and let it sink.

Tommy's Margarita | rocks | lime | a lime wedge
60 ml tequila, 30 ml lime juice, 15 ml agave syrup
Shake everything with ice. Strain over fresh ice.
`;
