import type { BrandGroup } from "./brand";

export const BRANDY: BrandGroup[] = [
  {
    country: "FR",
    region: "Cognac",
    kind: { type: "cognac" },
    houses: `
      A. de Fussigny, A.E. Dor, ABK6, Bache-Gabrielsen, Bisquit, Braastad, Camus
      Courvoisier, De Luze, Deau, Delamain, Dudognon, Frapin, Gautier, Godet
      Guillon-Painturaud, Hardy, Hennessy, Hine, Jean Fillioux, Jean Grosperrin
      Jean-Luc Pasquet, Kelt, Larsen, Lhéraud, Louis Royer, Léopold Gourmel
      Maison Surrenne, Martell, Maxime Trijol, Meukow, Normandin-Mercier
      Pasquinet, Paul Beau, Paul Giraud, Philbert, Planat, Prunier, Rémy Martin
      Tesseron, Tiffon, Vallein Tercinier
    `,
    madeBy: {
      "Château de Cognac": "D'Ussé",
      "Maison Ferrand": "Pierre Ferrand",
    },
  },
  {
    country: "FR",
    region: "Gascony",
    kind: { type: "other", style: "armagnac" },
    houses: `
      Baron Gaston Legrand, Castarède, Château de Laubade, Château de Pellehaut
      Château de Ravignan, Darroze, Dartigalongue, De Montal, Delord
      Domaine Boingnères, Domaine d'Espérance, Eric Artiguelongue, Janneau
      Jean Cavé, Larressingle, Marcel Trépout, Marie Duffau
      Marquis de Montesquiou, Tariquet
    `,
  },
  {
    country: "FR",
    region: "Normandy",
    kind: { type: "other", style: "calvados" },
    houses: `
      Adrien Camut, Berneroy, Boulard, Busnel, Christian Drouin
      Château du Breuil, Dupont, Lecompte, Lelouvier, Lemorton, Michel Huard
      Pierre Huet, Père Magloire, Roger Groult
    `,
  },
  { country: "FR", houses: "F. Meyer, Jacoulot, Massenez, St-Rémy, Trimbach" },
  {
    country: "ES",
    kind: { type: "other", style: "brandy" },
    houses: "Fundador, Torres",
    madeBy: {
      "González Byass": "Lepanto",
      Osborne: "Carlos I",
      "Sánchez Romate": "Cardenal Mendoza",
      "Williams & Humbert": "Gran Duque d'Alba",
    },
  },
  {
    country: "IT",
    houses: `
      Bepi Tosolini, Berta, Bottega, Capovilla, Francoli, Lorenzo Inga, Marolo
      Marzadro, Moletto, Montanaro, Nardini, Nonino, Poli, Sibona
    `,
    madeBy: { "Gruppo Montenegro": "Vecchia Romagna" },
  },
  { country: "DE", houses: "Asbach, Schladerer" },
  { country: "AT", houses: "Reisetbauer, Rochelt" },
  {
    country: "AM",
    kind: { type: "other", style: "brandy" },
    madeBy: { "Yerevan Brandy Company": "Ararat" },
  },
  {
    country: "GE",
    kind: { type: "other", style: "brandy" },
    houses: "Sarajishvili",
  },
  { country: "MD", kind: { type: "other", style: "brandy" }, houses: "Kvint" },
  {
    country: "RS",
    kind: { type: "other", style: "fruit brandy" },
    houses: "Stara Sokolova, Yebiga",
  },
  { country: "PE", kind: { type: "other", style: "pisco" }, houses: "Barsol" },
  {
    country: "CL",
    kind: { type: "other", style: "pisco" },
    houses: "Capel",
    madeBy: { Capel: "Alto del Carmen" },
  },
];
