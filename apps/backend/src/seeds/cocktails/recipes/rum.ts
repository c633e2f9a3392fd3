export const RUM = `
Barracuda | coupe | yellow | a cherry and a pineapple wedge
45 ml aged rum, 15 ml Galliano, 60 ml pineapple juice, 10 ml lime juice, 30 ml sparkling wine
Shake all but the wine with ice. Strain into a large chilled coupe. Top up with the wine.

Between the Sheets | coupe | gold | a lemon twist
30 ml white rum, 30 ml cognac, 30 ml triple sec, 20 ml lemon juice
Shake everything with ice. Strain into a chilled coupe.

Cable Car | coupe | gold | an orange twist and a cinnamon sugar rim
45 ml spiced rum, 22.5 ml orange liqueur, 30 ml lemon juice, 15 ml sugar syrup
Shake everything with ice. Strain into a chilled coupe.

Caipirinha | rocks | lime | a lime wedge
60 ml cachaça, 4 wedges fresh lime, 4 tsp sugar
Crush the lime with the sugar in the glass. Fill with cracked ice and add the cachaça. Stir well.

Canchánchara | rocks | gold | a lime wedge
60 ml white rum, 15 ml lime juice, 3 tsp honey, 50 ml water
Stir the honey into the water and juice in the glass. Add the rum and cracked ice, and stir again.

Coconut Bay Breeze | highball | pink | a lime wedge
50 ml coconut rum, 60 ml cranberry juice, 60 ml pineapple juice
Pour everything into a glass full of ice. Stir briefly.

Cuba Libre | highball | brown | a lime wedge
50 ml rum, 10 ml lime juice, 120 ml cola
Pour the rum and juice into a glass full of ice. Top up with the cola and stir once.

Daiquiri | coupe | cloudy | a lime wheel
60 ml white rum, 22.5 ml lime juice, 20 ml sugar syrup
Shake everything hard with ice. Strain through a fine sieve into a chilled coupe.

Dark 'n' Stormy | highball | brown | a lime wedge
60 ml dark rum, 100 ml ginger beer, 15 ml lime juice (optional)
Pour the ginger beer and juice into a glass full of ice. Float the rum on top.

El Presidente | coupe | orange | an orange twist
45 ml white rum, 22.5 ml dry vermouth, 7.5 ml orange curaçao, 5 ml grenadine
Stir everything with ice until very cold. Strain into a chilled coupe.

Hemingway Special | coupe | pink | a lime wheel
60 ml rum, 40 ml grapefruit juice, 15 ml maraschino, 15 ml lime juice
Shake everything with ice. Strain into a large chilled coupe.

Jungle Bird | rocks | red | a pineapple wedge
45 ml dark rum, 20 ml red bitter, 45 ml pineapple juice, 20 ml lime juice, 10 ml sugar syrup
Shake everything with ice. Strain over fresh ice.

Mai Tai | rocks | gold | a mint sprig and a lime shell
30 ml aged rum, 30 ml rhum agricole, 15 ml orange curaçao, 15 ml orgeat, 30 ml lime juice, 7.5 ml sugar syrup
Shake everything briefly with crushed ice. Pour it all into the glass and add more ice.

Mary Pickford | coupe | pink | a cocktail cherry
45 ml white rum, 45 ml pineapple juice, 7.5 ml maraschino, 5 ml grenadine
Shake everything with ice. Strain into a chilled coupe.

Missionary's Downfall | coupe | green | a mint sprig
30 ml white rum, 15 ml peach liqueur, 20 ml lime juice, 20 ml pineapple juice, 2 tsp honey, 12 leaves mint
Blend everything with a cup of crushed ice until smooth. Pour into a large coupe.

Mojito | highball | lime | a mint sprig
45 ml white rum, 20 ml lime juice, 15 ml sugar syrup, 12 leaves mint, 60 ml soda water
Press the mint gently with the juice and syrup in the glass. Add the rum and crushed ice, and churn. Top up with the soda.

Old Cuban | coupe | gold | a mint leaf
45 ml aged rum, 22.5 ml lime juice, 30 ml sugar syrup, 6 leaves mint, 2 dashes aromatic bitters, 60 ml sparkling wine
Shake all but the wine with ice. Strain through a fine sieve into a large coupe. Top up with the wine.

Painkiller | hurricane | yellow | an orange slice and grated nutmeg
60 ml dark rum, 120 ml pineapple juice, 30 ml orange juice, 30 ml cream of coconut
Shake everything hard with ice. Strain over crushed ice.

Piña Colada | hurricane | cream | a cherry and a pineapple wedge
50 ml white rum, 50 ml pineapple juice, 30 ml cream of coconut
Blend everything with a cup of crushed ice until smooth. Pour into a chilled glass.

Planter's Punch | highball | amber | an orange slice
45 ml dark rum, 15 ml lime juice, 25 ml sugar syrup, 3 dashes aromatic bitters (optional)
Pour everything over crushed ice. Churn, and lengthen with a little water if you like.

Ti' Punch | rocks | clear
50 ml rhum agricole, 1 wedge fresh lime, 5 ml sugar syrup
Squeeze the lime into the glass and drop it in. Add the syrup and the rhum. Stir, with or without ice.

Yellow Bird | martini | yellow
30 ml white rum, 15 ml Galliano, 15 ml triple sec, 15 ml lime juice
Shake everything with ice. Strain into a chilled glass.

Zombie | highball | amber | a mint sprig
45 ml dark rum, 45 ml aged rum, 30 ml overproof rum, 15 ml falernum, 20 ml lime juice, 10 ml grapefruit juice, 5 ml cinnamon syrup, 5 ml grenadine, 1 dash aromatic bitters, 6 drops absinthe
Blend everything with a cup of crushed ice for five seconds. Pour over more ice. It is as strong as three drinks, so share it.
`;
