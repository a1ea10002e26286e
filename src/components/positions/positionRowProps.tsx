import { formatHolderName } from '../../domain/records/positionText';
import { getHolder, type PeopleById } from '../../domain/records/resolveDataset';
import type { Position } from '../../domain/records/schemas';
import { Avatar } from '../common/Avatar';
import type { RowProps } from '../common/Row';

/** Returns the avatar and text with which a list shows `position`. */
export function getPositionRowProps(position: Position, people: PeopleById): RowProps {
  const holder = getHolder(people, position);
  return {
    leading: <Avatar person={holder} size={34} />,
    label: position.title,
    detail: [formatHolderName(holder), position.department].filter(Boolean).join(' · '),
    maxLines: 2,
  };
}
