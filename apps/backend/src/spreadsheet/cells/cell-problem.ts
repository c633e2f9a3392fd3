/** Why a cell cannot be read, as advice to the member. */
export class CellProblem extends Error {}
