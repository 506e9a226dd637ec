import type { NameFinding } from '../../analysis/names';
import type { Handlers } from '../handler';
import { unknownMember } from './unknown-member';
import { unknownName } from './unknown-name';
import { missingUsing, unknownUsing } from './using';

export const NAME_HANDLERS: Handlers<NameFinding> = {
  'unknown-name': unknownName,
  'unknown-member': unknownMember,
  'unknown-using': unknownUsing,
  'missing-using': missingUsing,
};
