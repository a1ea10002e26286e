import { formatPersonName } from '../../domain/records/personName';
import { Avatar, type AvatarPerson } from '../common/Avatar';
import type { RowProps } from '../common/Row';

/** Returns the avatar and name with which a list shows `person`. */
export function getPersonRowProps(person: AvatarPerson): RowProps {
  return { leading: <Avatar person={person} />, label: formatPersonName(person), maxLines: 2 };
}
