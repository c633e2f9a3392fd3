export const GIN = `
Angel Face | coupe | gold
30 ml gin, 30 ml apricot liqueur, 30 ml apple brandy
Shake everything with ice. Strain into a chilled coupe.

Aviation | martini | purple | a cocktail cherry
45 ml gin, 15 ml maraschino, 20 ml lemon juice, 5 ml crème de violette
Shake everything with ice. Strain into a chilled glass.

Bee's Knees | coupe | yellow | a lemon twist
60 ml gin, 22.5 ml lemon juice, 2 tsp honey, 22.5 ml orange juice (optional)
Stir the honey into the juice until it dissolves. Add the gin and shake with ice. Strain into a chilled coupe.

Bijou | coupe | amber | a cocktail cherry
45 ml gin, 30 ml sweet vermouth, 22.5 ml green Chartreuse, 2 dashes orange bitters
Stir everything with ice until very cold. Strain into a chilled coupe.

Bramble | rocks | purple | a lemon slice and a blackberry
50 ml gin, 25 ml lemon juice, 12.5 ml sugar syrup, 15 ml blackberry liqueur
Shake the gin, juice and syrup with ice. Strain over crushed ice. Trickle the liqueur over the top.

Cardinale | coupe | red | a lemon twist
30 ml gin, 30 ml dry vermouth, 30 ml red bitter
Stir everything with ice until very cold. Strain into a chilled coupe.

Casino | coupe | cloudy | a cocktail cherry
40 ml Old Tom gin, 10 ml maraschino, 10 ml lemon juice, 2 dashes orange bitters
Shake everything with ice. Strain into a chilled coupe.

Clover Club | coupe | pink | three raspberries
50 ml gin, 25 ml lemon juice, 15 ml raspberry syrup, 20 ml egg white (optional)
Shake without ice to raise a foam. Add ice and shake again. Strain into a chilled coupe.

Corpse Reviver No. 2 | coupe | cloudy | an orange twist
30 ml gin, 30 ml triple sec, 30 ml Lillet Blanc, 30 ml lemon juice, 1 dash absinthe
Shake everything with ice. Strain into a chilled coupe.

Dry Martini | martini | clear | an olive or a lemon twist
60 ml gin, 10 ml dry vermouth, 1 dash orange bitters (optional)
Stir everything with plenty of ice for half a minute. Strain into a glass straight from the freezer.

French 75 | flute | yellow | a lemon twist
30 ml gin, 15 ml lemon juice, 15 ml sugar syrup, 60 ml sparkling wine
Shake the gin, juice and syrup with ice. Strain into a flute. Top up slowly with the wine.

Gimlet | coupe | lime | a lime wheel
60 ml gin, 15 ml lime juice, 15 ml sugar syrup
Shake everything with ice. Strain into a chilled coupe.

Gin and Tonic | highball | clear | a lime wedge
50 ml gin, 120 ml tonic water
Fill the glass with ice and add the gin. Pour the tonic down the side and stir once.

Gin Basil Smash | rocks | green | a basil sprig
60 ml gin, 25 ml lemon juice, 22.5 ml sugar syrup, 10 leaves basil
Crush the basil with the juice in a shaker. Add the rest and shake hard with ice. Strain through a fine sieve over fresh ice.

Gin Fizz | highball | cloudy | a lemon slice
50 ml gin, 30 ml lemon juice, 15 ml sugar syrup, 60 ml soda water
Shake the gin, juice and syrup hard with ice. Strain into a chilled glass. Top up with the soda.

Hanky Panky | coupe | amber | an orange twist
45 ml gin, 45 ml sweet vermouth, 7.5 ml fernet
Stir everything with ice until very cold. Strain into a chilled coupe.

John Collins | highball | cloudy | a lemon slice and a cherry
50 ml gin, 30 ml lemon juice, 15 ml sugar syrup, 60 ml soda water
Stir the gin, juice and syrup in a glass full of ice. Top up with the soda.

Last Word | coupe | lime | a cocktail cherry
22.5 ml gin, 22.5 ml green Chartreuse, 22.5 ml maraschino, 22.5 ml lime juice
Shake everything with ice. Strain into a chilled coupe.

Martinez | coupe | amber | a lemon twist
45 ml gin, 45 ml sweet vermouth, 5 ml maraschino, 2 dashes orange bitters
Stir everything with ice until very cold. Strain into a chilled coupe.

Monkey Gland | martini | orange
45 ml gin, 45 ml orange juice, 5 ml absinthe, 5 ml grenadine
Shake everything with ice. Strain into a chilled glass.

Negroni | rocks | red | an orange slice
30 ml gin, 30 ml red bitter, 30 ml sweet vermouth
Pour everything into a glass full of ice. Stir until the glass feels cold.

Paradise | martini | orange
30 ml gin, 20 ml apricot liqueur, 15 ml orange juice
Shake everything with ice. Strain into a chilled glass.

Pegu Club | coupe | gold | a lime twist
60 ml gin, 22.5 ml orange liqueur, 15 ml lime juice, 1 dash aromatic bitters, 1 dash orange bitters (optional)
Shake everything with ice. Strain into a chilled coupe.

Ramos Fizz | highball | cream
45 ml gin, 15 ml lemon juice, 15 ml lime juice, 20 ml sugar syrup, 45 ml cream, 20 ml egg white, 3 drops orange flower water, 45 ml soda water
Shake all but the soda without ice for a minute. Add ice and shake for another. Strain into a chilled glass. Pour in the soda slowly, so that the foam rises.

Singapore Sling | hurricane | pink | a cherry and a pineapple wedge
30 ml gin, 15 ml cherry liqueur, 7.5 ml triple sec, 7.5 ml Bénédictine, 120 ml pineapple juice, 15 ml lime juice, 10 ml grenadine, 1 dash aromatic bitters
Shake everything with ice. Strain over fresh ice.

Sloe Gin Fizz | highball | red | a lemon slice
50 ml sloe gin, 25 ml lemon juice, 10 ml sugar syrup, 90 ml soda water
Shake all but the soda with ice. Strain over fresh ice. Top up with the soda.

Southside | coupe | lime | a mint leaf
60 ml gin, 22.5 ml lemon juice, 15 ml sugar syrup, 6 leaves mint
Shake everything hard with ice. Strain through a fine sieve into a chilled coupe.

Tom Collins | highball | cloudy | a lemon slice
50 ml Old Tom gin, 25 ml lemon juice, 15 ml sugar syrup, 75 ml soda water
Stir the gin, juice and syrup in a glass full of ice. Top up with the soda.

Tuxedo | martini | clear | a cherry and a lemon twist
30 ml Old Tom gin, 30 ml dry vermouth, 5 ml maraschino, 1 dash absinthe, 3 dashes orange bitters
Stir everything with ice until very cold. Strain into a chilled glass.

Vesper | martini | clear | a lemon twist
45 ml gin, 15 ml vodka, 7.5 ml Lillet Blanc
Shake everything with ice. Strain through a fine sieve into a chilled glass.

White Lady | coupe | cloudy | a lemon twist
40 ml gin, 30 ml triple sec, 20 ml lemon juice, 15 ml egg white (optional)
If you use the egg white, shake once without ice. Shake everything with ice. Strain into a chilled coupe.
`;
