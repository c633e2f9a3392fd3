import type { BrandGroup } from "./brand";

export const AGAVE: BrandGroup[] = [
  {
    country: "MX",
    region: "Jalisco",
    kind: { type: "tequila" },
    houses: `
      Arette, Avión, Cabo Wabo, Casa Dragones, Casa Noble, Cascahuín, Cazadores
      Cazcanes, Cincoro, Código 1530, DeLeón, Don Fulano, Don Julio, Don Ramón
      Don Roberto, El Tequileño, Espolòn, Jose Cuervo, Komos, Lunazul
      Maestro Dobel, Mijenta, Milagro, Olmeca, Partida, Patrón, Sauza
      Siete Leguas, Suerte, Tequila Ocho, Teremana, Tres Agaves, Tres Mujeres
      Tromba, Volcán de Mi Tierra
    `,
    madeBy: {
      "1800 Tequila": "1800",
      "Casa Herradura": "El Jimador, Herradura",
      "Casa San Matías": "Corazón, Pueblo Viejo, Rey Sol, San Matías",
      "Destiladora González Lux": "El Mayor, Exotico",
      "El Pandillo": "G4",
      "Jose Cuervo": "Gran Centenario, Gran Coramino",
      "La Alteña": "El Tesoro, Tapatío",
      Patrón: "Gran Patrón, Roca Patrón",
      Sauza: "Hornitos, Tres Generaciones",
      "Tequila Fortaleza": "Fortaleza",
    },
  },
  {
    country: "MX",
    kind: { type: "tequila" },
    houses: `
      Adictivo, AsomBroso, Calirosa, Casamigos, Cazcabel, Chamucos, Chinaco
      Cierto, Clase Azul, Corralejo, Don Abraham, Don Nacho, Dulce Vida
      El Cristiano, Flecha Azul, Fuenteseca, Lobos 1707, Padre Azul
      Siembra Azul, Siembra Valles, Siempre, Solento, Tanteo
    `,
  },
  {
    country: "MX",
    region: "Oaxaca",
    kind: { type: "mezcal" },
    houses: `
      400 Conejos, Alipús, Banhez, Bruxo, Don Amado, Dos Hombres, El Jolgorio
      El Silencio, Fidencio, Gracias a Dios, Ilegal, Koch El Mezcal, Los Amantes
      Los Nahuales, Los Siete Misterios, Mezcal Unión, Mezcal Vago
      Nuestra Soledad, Pierde Almas, Real Minero, Rey Campero, Tosba, Wahaka
      Xicaru, Yuu Baal
    `,
  },
  {
    country: "MX",
    kind: { type: "mezcal" },
    houses: `
      Amarás, Bozal, Del Maguey, Derrumbes, La Luna, Marca Negra
      Mezcales de Leyenda, Montelobos
    `,
  },
];
