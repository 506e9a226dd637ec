export { importedUsing } from './imported-using';
export { missingUsing } from './missing-using';
export { unknownMember } from './unknown-member';
export { unknownName } from './unknown-name';
export { unknownUsing } from './unknown-using';
export { untypedMember } from './untyped-member';
