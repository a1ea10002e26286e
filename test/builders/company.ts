import { buildDataset, buildPerson, buildPosition } from './records';

/**
 * Director (Amara Okafor)
 * ├── Manager (Mei Tanaka)
 * │   └── Engineer (open)
 * └── Accountant (open)
 *
 * Sam Reyes holds no position.
 */
export function buildCompany() {
  const amara = buildPerson({ firstName: 'Amara', lastName: 'Okafor' });
  const mei = buildPerson({ firstName: 'Mei', lastName: 'Tanaka' });
  const sam = buildPerson({ firstName: 'Sam', lastName: 'Reyes' });
  const director = buildPosition({ title: 'Director', personId: amara.id });
  const manager = buildPosition({ title: 'Manager', department: 'Product', parentId: director.id, personId: mei.id });
  const engineer = buildPosition({ title: 'Engineer', department: 'Product', parentId: manager.id });
  const accountant = buildPosition({ title: 'Accountant', department: 'Finance', parentId: director.id });
  const dataset = buildDataset({ positions: [director, manager, engineer, accountant], people: [amara, mei, sam] });
  return { dataset, director, manager, engineer, accountant, amara, mei, sam };
}
