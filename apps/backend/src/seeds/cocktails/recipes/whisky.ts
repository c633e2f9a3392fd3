export const WHISKY = `
Blood and Sand | coupe | red | an orange twist
22.5 ml Scotch whisky, 22.5 ml cherry liqueur, 22.5 ml sweet vermouth, 22.5 ml orange juice
Shake everything with ice. Strain into a chilled coupe.

Bobby Burns | coupe | amber | a lemon twist
40 ml Scotch whisky, 30 ml sweet vermouth, 10 ml Bénédictine
Stir everything with ice until very cold. Strain into a chilled coupe.

Boulevardier | rocks | red | an orange twist
45 ml American whiskey, 30 ml red bitter, 30 ml sweet vermouth
Stir everything with ice until very cold. Strain over one large cube.

Godfather | rocks | amber
45 ml Scotch whisky, 15 ml amaretto
Pour both over ice. Stir until the glass feels cold.

Gold Rush | rocks | gold | a lemon twist
60 ml bourbon, 22.5 ml lemon juice, 3 tsp honey
Loosen the honey with as much warm water. Shake everything with ice. Strain over one large cube.

Hot Toddy | mug | gold | a lemon slice stuck with cloves
45 ml whisky, 2 tsp honey, 15 ml lemon juice, 120 ml hot water
Warm the mug, then stir the honey into the hot water. Add the whisky and the juice.

Irish Coffee | mug | brown
50 ml Irish whiskey, 120 ml coffee, 1 tsp sugar, 50 ml cream
Dissolve the sugar in the hot coffee and add the whiskey. Whip the cream until it barely pours. Float it over the back of a spoon.

Manhattan | martini | amber | a cocktail cherry
60 ml American whiskey, 25 ml sweet vermouth, 2 dashes aromatic bitters
Choose rye for a drier drink, or bourbon for a rounder one. Stir everything with ice until very cold. Strain into a chilled glass.

Mint Julep | rocks | gold | a large mint sprig
60 ml bourbon, 10 ml sugar syrup, 10 leaves mint
Press the mint gently with the syrup in the glass. Add the bourbon and pack with crushed ice. Stir until frost forms outside.

New York Sour | rocks | red | a lemon twist
60 ml American whiskey, 30 ml lemon juice, 22.5 ml sugar syrup, 15 ml red wine, 15 ml egg white (optional)
Shake all but the wine with ice. Strain over fresh ice. Float the wine over the back of a spoon.

Old Fashioned | rocks | amber | an orange twist
60 ml American whiskey, 5 ml sugar syrup, 2 dashes aromatic bitters
Stir the syrup and bitters in the glass. Add the whiskey and one large cube. Stir until cold, then squeeze the peel over the top.

Paper Plane | coupe | orange
30 ml bourbon, 30 ml amaro, 30 ml aperitivo, 30 ml lemon juice
Shake everything with ice. Strain into a chilled coupe.

Penicillin | rocks | gold | candied ginger
60 ml Scotch whisky, 7.5 ml Islay whisky, 22.5 ml lemon juice, 2 tsp honey, 2 slices fresh ginger
Crush the ginger in a shaker with the honey and a little warm water. Add the Scotch and the juice, and shake with ice. Strain over fresh ice. Float the Islay whisky on top.

Remember the Maine | coupe | amber | a cocktail cherry
60 ml rye whiskey, 22.5 ml sweet vermouth, 10 ml cherry liqueur, 1 dash absinthe
Stir everything with ice until very cold. Strain into a chilled coupe.

Rob Roy | martini | amber | a cocktail cherry
60 ml Scotch whisky, 25 ml sweet vermouth, 2 dashes aromatic bitters
Stir everything with ice until very cold. Strain into a chilled glass.

Rusty Nail | rocks | amber | a lemon twist
45 ml Scotch whisky, 25 ml Drambuie
Pour both over ice. Stir until the glass feels cold.

Sazerac | rocks | amber | a lemon twist
60 ml rye whiskey, 7.5 ml sugar syrup, 3 dashes Peychaud's bitters, 5 ml absinthe
Swirl the absinthe around a chilled glass and tip out the rest. Stir everything else with ice. Strain into the glass and leave the ice behind.

Tipperary | martini | amber | an orange twist
45 ml Irish whiskey, 30 ml sweet vermouth, 15 ml green Chartreuse, 2 dashes aromatic bitters
Stir everything with ice until very cold. Strain into a chilled glass.

Toronto | coupe | brown | an orange twist
60 ml rye whiskey, 7.5 ml fernet, 7.5 ml sugar syrup, 2 dashes aromatic bitters
Stir everything with ice until very cold. Strain into a chilled coupe.

Vieux Carré | rocks | amber | a cherry and a lemon twist
30 ml rye whiskey, 30 ml cognac, 30 ml sweet vermouth, 5 ml Bénédictine, 2 dashes Peychaud's bitters
Stir everything with ice until very cold. Strain over one large cube.

Whiskey Sour | rocks | gold | a cherry and an orange slice
45 ml bourbon, 25 ml lemon juice, 20 ml sugar syrup, 15 ml egg white (optional)
If you use the egg white, shake once without ice. Shake everything with ice. Strain over fresh ice.

Whisky Ginger | highball | gold | a lime wedge
50 ml whisky, 120 ml ginger ale
Fill the glass with ice and add the whisky. Top up with the ginger ale and stir once.

Whisky Highball | highball | yellow | a lemon twist
50 ml whisky, 120 ml soda water
Stir the whisky in a glass full of ice until cold. Pour the soda down the side and lift once with a spoon.
`;
