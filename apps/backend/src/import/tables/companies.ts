import { list } from "./list";

/** Left off the end of a company's name. */
export const LEGAL_FORMS = list(`
  and, co, company, corp, corporation, inc, incorporated, limited, llc, llp, lp, ltd, plc, usa
  ab, ag, as, bv, cv, de, gmbh, kg, nv, oy, sa, sarl, sas, sl, spa, srl
`);

/** A company with one of these in its name sells what others make. */
export const TRADER_WORDS = list(`
  import, imports, importer, importers, importing, distributing, distribution, distributors
  trading, marketing, sales, wholesale, holdings, international, north america, americas, us
`);

/** What a company's name, cut short, most likely went on to say. */
export const MAKER_WORDS = list(
  "distillery, distilling, distillers, spirits, whiskey, brewing, winery",
);

/** Houses whose labels bear their name, although the Nordic lists give it only as the producer. */
export const UNNAMED_HOUSES = list(`
  Adelphi, Bache-Gabrielsen, Berry Bros. & Rudd, Blackadder, Bristol Spirits, Compagnie des Indes
  Compass Box, Douglas Laing, Elixir Distillers, Gordon & MacPhail, Joseph Cartron, Mackmyra
  Marzadro, Nonino, Pilzer, Pojer e Sandri, Roger Groult, Sansibar, Tevsjö, Wemyss, Zuidam
`);
