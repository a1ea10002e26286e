import type { Person, Position, PositionStyle } from './schemas';

export const DEFAULT_POSITION_STYLE: PositionStyle = {
  fill: '#ffffff',
  border: '#dee2e6',
  text: '#212529',
  bold: false,
  highlightOpen: false,
};

/** Distance between the `sortIndex` values of new siblings. The gaps let a reorder write one record. */
export const SORT_INDEX_STEP = 1024;

/** Initial values of the optional fields of a position. */
export const POSITION_DEFAULTS: Omit<Position, 'id' | 'orgId' | 'title' | 'updatedAt' | 'deleted'> = {
  department: '',
  notes: '',
  parentId: null,
  sortIndex: SORT_INDEX_STEP,
  personId: null,
  sourcePositionId: null,
  style: DEFAULT_POSITION_STYLE,
  collapsed: false,
};

/** Empty values of the fields that describe a person. */
export const PERSON_DEFAULTS: Omit<Person, 'id' | 'updatedAt' | 'deleted'> = {
  firstName: '',
  lastName: '',
  email: null,
  phone: null,
  jobNote: '',
  contactId: null,
};
