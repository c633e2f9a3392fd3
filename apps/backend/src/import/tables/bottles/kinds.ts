import type { Kind } from "../kinds";

/** Bottles whose name or shelf misleads about what they are. Model-written. */
export const BOTTLE_KINDS: [kind: Kind, names: string][] = [
  [
    { type: "bourbon" },
    `
      Bardstown Amaro Nonino Collaboration, Burnside Buckman Reserve
      Burnside Buckman Reserve Cask Strength, Long Road Single Barrel Nocino Cask Strength Bourbon
      Oak & Eden 4 Grain & Spire, Penelope Architect Private Batch Crème Brûlée
      Penelope Estate Collection Single Barrel, Penelope Estate Collection Single Barrel 10 Year Old
      Remus High West Rye, Rhetoric 23 Year Old
      Skyy Old Ripy
    `,
  ],
  [
    { type: "cognac" },
    `
      A. Edmond Audry Exception, A. Edmond Audry Memorial
      A. Edmond Audry Reserve Speciale, A. Edmond Audry Tres Ancienne
      A. Edmond Audry X0, Augier L'Oceanique
      Augier Le Sauvage, Augier Le Singulier
      Château Montifaud VSOP, Château Montifaud XO
      Comandon VS, Comandon VSOP
      Comandon XO, Gilles Brisson VS
      Gilles Brisson VSOP, Pierre Croizet VS
      Pierre Croizet VSOP, Pierre Croizet XO Exception
      Pierre Vallet L 20, Pierre Vallet L 30
      Pierre Vallet L 50, Pierre Vallet Napoléon
      Pierre Vallet VS, Pierre Vallet XO Callisto
      Pierre Vallet XO Tradition
    `,
  ],
  [
    { type: "mezcal" },
    `
      Jaral de Barrio Marques Plata, Jaral de Barrio Marques Reposado
      Mezcalero, Mezcalero Special Bottling No. 3
      Palenqueros Baltazar Cruz Sierra, Palenqueros Onofre Ortiz Mexicano
      Peloton de la Muerte
    `,
  ],
  [{ type: "other", style: "absinthe" }, "Absinthia Absinthe Barrel Aged"],
  [
    { type: "other", style: "agave spirit" },
    `
      Desert Door Driftwood Cowboy, Flor del Desierto Desierto
      Flor del Desierto Sierra, La Higuera Wheeleri
    `,
  ],
  [{ type: "other", style: "anise spirit" }, "Athena Ouzo Rum"],
  [
    { type: "other", style: "armagnac" },
    `
      Château de Briat 1996, Château de Leberon 1964
      Château de Leberon 1986, Château de Leberon Brut de Fut 1987
      Château du Tariquet 12 Year Old, Château du Tariquet 15 Year Old
      Château du Tariquet 8 Year Old, Cles des Ducs VSOP
      Domaine D' Ognoas 1973, Domaine D'Aurensan 1975
      Domaine D'Aurensan 20 Year Old, Dupeyron VSOP
    `,
  ],
  [
    { type: "other", style: "baijiu" },
    `
      Er Guo Tou 50 Year Old, Kinmen Kao Liang
      Kinmen Kaoliang Liquor Platinum Dragon, Kweichow Moutai Prince
      Kweichow Moutai Yingbin, Lucky Cat Baijiu
      Niu Lan Shan Chen Niang Biajiu
    `,
  ],
  [
    { type: "other", style: "brandy" },
    `
      Cîroc VS, Metaxa 12 Stars
    `,
  ],
  [
    { type: "other", style: "cachaça" },
    `
      Fazenda Mae de Ouro, Fazenda Mae de Ouro Single Barrel
      Magnifica Envelhecida, Magnifica Reserva Solera
      Magnifica Tradicional, Maison Leblon Reserva Especial
      Maison Leblon Selecao Verde, Sagatiba Pura Cristalino
      Velho Barreiro, Yaguara Blanca
      Yaguara Ouro Other Foregign Rum
    `,
  ],
  [
    { type: "other", style: "calvados" },
    `
      Le Lieu Cheri Hors D' Age, Le Père Jules 10 Year Old
    `,
  ],
  [
    { type: "other", style: "fruit brandy" },
    `
      Ella Apricot, Ella Plum
      Ella Quince, Ella Williams Pear
    `,
  ],
  [{ type: "other", style: "genever" }, "Bols Genever Barrel Aged"],
  [
    { type: "other", style: "liqueur" },
    `
      Bacardí Coquito, Bandoeng 22 Pandan
      Lemoncello 50010, ND Krupnik
      Patrón Citrónge Pineapple, Southern Comfort 100
      Southern Comfort 80 Proof, Tingala Gold
      Tingala Original
    `,
  ],
  [{ type: "other", style: "moonshine" }, "Midnight Moon Holiday Candy Cane"],
  [
    { type: "other", style: "neutral spirit" },
    `
      Clear Springs Grain, Spirytus Rektyfikowany 151
    `,
  ],
  [
    { type: "other", style: "pisco" },
    `
      Caravedo Acholado, Caravedo Puro Torontel
      Santiago Queirolo Alcholado, Santiago Querirolo Quebranta
      Waqar
    `,
  ],
  [
    { type: "other", style: "shochu" },
    `
      Chiyonosono 8000 Generations, Satsuma Mura
    `,
  ],
  [
    { type: "rum" },
    `
      Bacardí Ocho 8 Year Old Rye, Gregarious Grump Jamaican 15 Year Old
      Mekhong, Myers's Sazerac 18 Year Old
      Myers's Sazerac Rye 18 Year Old Second Release, Planteray Single Cask Guyana Tequila Ocho Cognac Ferrand 1998
      Planteray Single Cask Panama 12 Year Old Arran Cognac Ferrand, Planteray Single Cask Peru 04 06 10 Willet Rye Cognac Ferrand
    `,
  ],
  [
    { type: "tequila" },
    `
      Corazón Exp Añejo Saz Rye, Danos Dangerous Pineapple and Jalapeño
      Diablo Azul Reposado, Don Ramón Plata Le Swarovski
      Don Roberto Plata, Dos Hombres Blanco Tequila
      Mar Azul Almond, Orgullo Pueblo Viejo Blanco
      Orgullo Pueblo Viejo Reposado
    `,
  ],
  [
    { type: "vodka" },
    `
      Crop Vanilla Crème Organic Vodka, Cîroc Amaretto
      Iceberg Crème Brûlée, Pearl Coconut
      Pearl Strawberry Basil, Polugar Classic Rye
      Polugar Rye & Wheat, Smirnoff Amaretto
      Wych Dr. Birthday Cake, Wych Dr. Raspberry
    `,
  ],
  [
    { type: "whisky" },
    `
      Bardstown Bourbon Origin Rye, Bardstown Bourbon Origin Rye Single Barrel
      Bernheim Original Wheat Barrel Proof, Bushmills Red Bush
      Cascade Moon Edition No. 3, Cedar Ridge Anniversary Edition
      Century Farms Unaged High Proof, Cody Road Double Barrel Wake
      Cody Road Experimental Crawford Barrel, Cody Road Experimental Pinot Noir Barrel Finish
      Cody Road Experimental Tequila Barrel Finish, Cody Road Honey
      Cody Road Maple, Cody Road Peach
      Cody Road Uncommon Double Barrel, Compass Box Art & Decadence London Dry
      Crown Royal Blender's Mash, Duncan Taylor Dimensions North British 34 Year Old
      E.H. Taylor Straight Rye Barrel, Field & Stream Fall 2025 Honey Pecan
      George Dickel No. 8, Gold Spot
      High n Wicked Aeneas Coffey, High n Wicked The Judge
      Hudson Short Stack, Jefferson's Rye Cognac
      Kaiyo 5 Wood Japanese Whisky, Kaiyo Whisky The Signature
      King's Creek Tennessee Sour Mash Whiskey, Knobel Tennessee Whiskey
      Little Book Chapter 4 Lessons Honored, Omar Bourbon Type
      Penelope American Light 18 Year Old, Rabbit Hole Boxergrail Straight Rye Whiskey
      Revelton Private Whiskey Barrel Selection, Rossville Union Barrel Proof 117
      Rossville Union Bottled in Bond 6 Year Old, Sagamore Calvados Finish
      Sir Winston Apple, Sir Winston Peach
      Slipknot No. 9 Red Cask, Smooth Ambler Founder's Cask Strength
      Son of Bourye, Stranahan's Blue Peak
      Stranahan's Colorado Whiskey, Stranahan's Diamond Peak
      Stranahan's Diamond Peak Caribbean Rum Cask, Stranahan's Sherry Cask
      Templeton Master Distillers Release, The QuintEssential Single Cask Series Cabernet Cask Finish
      The QuintEssential Single Cask Series Chardonnay Puncheon, The QuintEssential Single Cask Series Ex Bourbon Cask
      The QuintEssential Single Cask Series Marquette Cask Finish, The QuintEssential Single Cask Series Moscatel
      The QuintEssential Single Cask Series New American Oak, The QuintEssential Single Cask Series Peated Amontillado Sherry
      The QuintEssential Single Cask Series Peated Sauternes, The QuintEssential Single Cask Series Sauternes Cask Finish
      The QuintEssential Single Cask Series Tawny Port, The QuintEssential Single Cask Series Tokaji
      The QuintEssential Special Release No. Five, The QuintEssential Special Release Wine Club First Meeting
      Two Stacks Apricot Brandy Cask Finish, Wemyss Malts Caribbean Crème Invergordon 1988 26 Year Old
      WhistlePig Beyond Bonded Wheat Whiskey, WhistlePig Homestock
      Wilderness Trail Settlers Select, Woodford Reserve Straight Wheat
      Wyatt Earp Barrel Proof
    `,
  ],
];
