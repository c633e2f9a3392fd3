// name | style | producer | country | region | ABV | age | popularity | tasting note
export const TEQUILA = `
Patrón Silver | blanco | Patrón | MX | Jalisco | 40 | | 98 | Clean agave, citrus and light pepper.
Patrón Reposado | reposado | Patrón | MX | Jalisco | 40 | | 85 | Soft agave, honey and fresh oak.
Patrón Añejo | añejo | Patrón | MX | Jalisco | 40 | | 83 | Vanilla, raisin and toasted wood.
Patrón Extra Añejo | extra añejo | Patrón | MX | Jalisco | 40 | | 68 | Dried fruit, banana and honeyed oak.
Don Julio Blanco | blanco | Don Julio | MX | Jalisco | 40 | | 97 | Crisp agave, lemon and black pepper.
Don Julio Reposado | reposado | Don Julio | MX | Jalisco | 40 | | 89 | Pear, vanilla and cinnamon.
Don Julio Añejo | añejo | Don Julio | MX | Jalisco | 40 | | 85 | Butterscotch, honey and cooked agave.
Don Julio 1942 | añejo | Don Julio | MX | Jalisco | 40 | | 93 | Silky caramel, vanilla and roasted agave.
Don Julio 70 Cristalino | cristalino | Don Julio | MX | Jalisco | 40 | | 80 | Clear and sweet with vanilla and toasted oak.
Jose Cuervo Especial Gold | joven | Jose Cuervo | MX | Jalisco | 40 | | 94 | Sweet caramel and mild agave.
Jose Cuervo Especial Silver | blanco | Jose Cuervo | MX | Jalisco | 40 | | 87 | Light agave, herbs and pepper.
Jose Cuervo Tradicional Reposado | reposado | Jose Cuervo | MX | Jalisco | 40 | | 77 | Earthy agave with a little oak.
Jose Cuervo Reserva de la Familia Extra Añejo | extra añejo | Jose Cuervo | MX | Jalisco | 40 | | 72 | Toasted almond, cinnamon and deep oak.
Casamigos Blanco | blanco | Casamigos | MX | Jalisco | 40 | | 92 | Sweet vanilla, citrus and soft agave.
Casamigos Reposado | reposado | Casamigos | MX | Jalisco | 40 | | 88 | Caramel and cocoa with gentle oak.
Casamigos Añejo | añejo | Casamigos | MX | Jalisco | 40 | | 78 | Toffee, vanilla and mild spice.
Espolòn Blanco | blanco | Espolòn | MX | Jalisco | 40 | | 89 | Bright agave, pineapple and pepper.
Espolòn Reposado | reposado | Espolòn | MX | Jalisco | 40 | | 83 | Roasted agave, vanilla and brown spice.
Espolòn Añejo | añejo | Espolòn | MX | Jalisco | 40 | | 70 | Caramel, dried fruit and chocolate.
Herradura Reposado | reposado | Casa Herradura | MX | Jalisco | 40 | | 84 | Cooked agave, butter and cinnamon.
Herradura Silver | blanco | Casa Herradura | MX | Jalisco | 40 | | 80 | Green agave, herbs and a trace of wood.
Herradura Añejo | añejo | Casa Herradura | MX | Jalisco | 40 | | 75 | Creamy oak and dried fruit.
El Jimador Blanco | blanco | Casa Herradura | MX | Jalisco | 40 | | 81 | Lively citrus, agave and herbs.
El Jimador Reposado | reposado | Casa Herradura | MX | Jalisco | 40 | | 78 | Cooked agave with vanilla and spice.
Clase Azul Reposado | reposado | Clase Azul | MX | Jalisco | 40 | | 89 | Very sweet vanilla, hazelnut and clove.
Fortaleza Blanco | blanco | Tequila Fortaleza | MX | Jalisco | 40 | | 84 | Buttery cooked agave, olive and lime.
Fortaleza Reposado | reposado | Tequila Fortaleza | MX | Jalisco | 40 | | 82 | Rich agave, caramel and sage.
Fortaleza Añejo | añejo | Tequila Fortaleza | MX | Jalisco | 40 | | 74 | Butterscotch, agave and hazelnut.
1800 Silver | blanco | 1800 Tequila | MX | Jalisco | 40 | | 86 | Sweet fruit and pepper.
1800 Reposado | reposado | 1800 Tequila | MX | Jalisco | 40 | | 80 | Buttery caramel and mild spice.
1800 Añejo | añejo | 1800 Tequila | MX | Jalisco | 40 | | 74 | Toasted oak, vanilla and pear.
1800 Cristalino | cristalino | 1800 Tequila | MX | Jalisco | 40 | | 72 | Smooth vanilla and red fruit.
Hornitos Plata | blanco | Sauza | MX | Jalisco | 40 | | 78 | Floral, herbal agave with citrus.
Hornitos Reposado | reposado | Sauza | MX | Jalisco | 40 | | 79 | Green apple, agave and light wood.
Sauza Silver | blanco | Sauza | MX | Jalisco | 40 | | 77 | Green apple, jasmine and pepper.
Olmeca Altos Plata | blanco | Olmeca | MX | Jalisco | 40 | | 80 | Sweet cooked agave and lime.
Olmeca Altos Reposado | reposado | Olmeca | MX | Jalisco | 40 | | 73 | Grapefruit, vanilla and agave.
Cazadores Reposado | reposado | Cazadores | MX | Jalisco | 40 | | 77 | Woody spice and herbal agave.
Milagro Silver | blanco | Milagro | MX | Jalisco | 40 | | 79 | Fresh, grassy agave and citrus.
Tequila Ocho Plata | blanco | Tequila Ocho | MX | Jalisco | 40 | | 78 | Vivid agave, mint and wet stone.
El Tesoro Reposado | reposado | La Alteña | MX | Jalisco | 40 | | 73 | Peppery agave, mint and light caramel.
Tapatío Blanco | blanco | La Alteña | MX | Jalisco | 40 | | 71 | Earthy agave, cinnamon and pepper.
Siete Leguas Blanco | blanco | Siete Leguas | MX | Jalisco | 40 | | 73 | Deep agave, herbs and minerals.
G4 Blanco | blanco | El Pandillo | MX | Jalisco | 40 | | 71 | Mineral agave with citrus and pepper.
Teremana Blanco | blanco | Teremana | MX | Jalisco | 40 | | 82 | Bright citrus and roasted agave.
Teremana Reposado | reposado | Teremana | MX | Jalisco | 40 | | 78 | Vanilla, oak and sweet agave.
Lunazul Blanco | blanco | Lunazul | MX | Jalisco | 40 | | 76 | Simple citrus, agave and white pepper.
Maestro Dobel Diamante | cristalino | Maestro Dobel | MX | Jalisco | 40 | | 75 | Light caramel, nuts and vanilla.
`;
