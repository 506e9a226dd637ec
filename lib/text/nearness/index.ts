export { COSTS, editCost, substitutionCost } from './edit-cost';
export { fold, isSymbol, narrowed, plainForm, plainText } from './fold';
export { areNearKeys, shareKey } from './keys';
export { isSurelySlip, MAX_NAME_LENGTH, nameCost, ONE_SLIP } from './name-cost';
export { isClearLead, NameIndex, nearNames, type NearName } from './near-names';
