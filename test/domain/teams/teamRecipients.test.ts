import { createPositionTree } from '../../../src/domain/records/positionTree';
import type { Person } from '../../../src/domain/records/schemas';
import { listTeamRecipients } from '../../../src/domain/teams/teamRecipients';
import { indexById } from '../../../src/utils/collections';
import { buildPerson, buildPosition } from '../../builders/records';

function listRecipients(holders: Person[]) {
  const tree = createPositionTree(holders.map(({ id }) => buildPosition({ personId: id })));
  return listTeamRecipients(tree, indexById(holders), null);
}

test('listTeamRecipients separates the holders without an email', () => {
  const [mei, sam] = [buildPerson({ email: 'mei@example.com' }), buildPerson({ firstName: 'Sam' })];

  expect(listRecipients([mei, sam])).toEqual({
    holdersWithEmail: [mei],
    holdersWithoutEmail: [sam],
    emails: ['mei@example.com'],
  });
});

test('listTeamRecipients lists the holder of two positions once', () => {
  const person = buildPerson({ email: 'mei@example.com' });

  expect(listRecipients([person, person]).holdersWithEmail).toEqual([person]);
});

test('listTeamRecipients lists a shared address once, regardless of case', () => {
  const holders = [buildPerson({ email: 'Office@example.com' }), buildPerson({ email: 'office@example.com' })];

  expect(listRecipients(holders).emails).toHaveLength(1);
});

test('listTeamRecipients limits the holders to the subtree of rootId', () => {
  const [amara, sam] = [buildPerson({ email: 'amara@example.com' }), buildPerson({ email: 'sam@example.com' })];
  const director = buildPosition({ personId: amara.id });
  const openManager = buildPosition({ parentId: director.id });
  const engineer = buildPosition({ parentId: openManager.id, personId: sam.id });
  const tree = createPositionTree([director, openManager, engineer]);

  expect(listTeamRecipients(tree, indexById([amara, sam]), openManager.id).emails).toEqual(['sam@example.com']);
});
