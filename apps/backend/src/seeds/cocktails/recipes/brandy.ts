export const BRANDY = `
Alexander | coupe | cream | grated nutmeg
30 ml brandy, 30 ml crème de cacao, 30 ml cream
Shake everything hard with ice. Strain into a chilled coupe.

Brandy Crusta | flute | gold | a long lemon peel and a sugar rim
52.5 ml brandy, 7.5 ml maraschino, 5 ml orange curaçao, 15 ml lemon juice, 5 ml sugar syrup, 2 dashes aromatic bitters
Crust the rim with sugar and line it with the peel. Shake everything with ice. Strain into the glass.

French Connection | rocks | amber
35 ml cognac, 35 ml amaretto
Pour both over ice. Stir until the glass feels cold.

Horse's Neck | highball | gold | a long spiral of lemon peel
40 ml brandy, 120 ml ginger ale, 1 dash aromatic bitters (optional)
Hook the peel over the rim and fill the glass with ice. Add everything and stir once.

Jack Rose | coupe | pink | a lemon twist
60 ml apple brandy, 22.5 ml lemon juice, 20 ml grenadine
Shake everything with ice. Strain into a chilled coupe.

Pisco Punch | wine | yellow | a pineapple wedge
60 ml pisco, 22.5 ml pineapple juice, 15 ml lemon juice, 15 ml sugar syrup, 30 ml white wine (optional)
Shake all but the wine with ice. Strain into the glass and add the wine.

Pisco Sour | coupe | cloudy | a few drops of bitters on the foam
60 ml pisco, 30 ml lime juice, 20 ml sugar syrup, 20 ml egg white
Shake without ice to raise a foam. Add ice and shake again. Strain into a chilled coupe.

Porto Flip | coupe | brown | grated nutmeg
15 ml brandy, 45 ml port, 1 yolk egg
Shake everything very hard with ice. Strain through a fine sieve into a chilled coupe.

Sidecar | coupe | gold | an orange twist
50 ml cognac, 20 ml triple sec, 20 ml lemon juice
Shake everything with ice. Strain into a chilled coupe.

Stinger | martini | gold | a mint leaf
50 ml cognac, 20 ml crème de menthe
Stir both with ice until very cold. Strain into a chilled glass.

Suffering Bastard | highball | gold | a mint sprig and an orange slice
30 ml brandy, 30 ml gin, 15 ml lime juice, 2 dashes aromatic bitters, 100 ml ginger beer
Shake all but the ginger beer with ice. Pour it all into the glass. Top up with the ginger beer.

Ve.n.to | rocks | yellow | a lemon twist and white grapes
45 ml grappa, 22.5 ml lemon juice, 2 tsp honey, 15 ml chamomile cordial, 10 ml egg white (optional)
Stir the honey into the juice until it dissolves. Shake everything hard with ice. Strain over fresh ice.
`;
