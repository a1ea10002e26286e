import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { RoundButton } from '../components/common/RoundButton';
import { RowList } from '../components/common/RowList';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SearchField } from '../components/common/SearchField';
import { PersonFormSheet } from '../components/people/PersonFormSheet';
import { PersonRow } from '../components/people/PersonRow';
import { getIndexLetter } from '../domain/people/indexLetter';
import { formatPeopleCount } from '../domain/people/peopleCount';
import { getNameKey } from '../domain/records/recordSearch';
import { useOpenSheet } from '../hooks/common/useSheets';
import { useStackNavigation } from '../hooks/common/useStackNavigation';
import { usePeopleList } from '../hooks/people/usePeopleList';
import { formatNumber } from '../utils/text';

function formatSubtitle(matchCount: number, personCount: number): string {
  const total = formatPeopleCount(personCount);
  return matchCount === personCount ? total : `${formatNumber(matchCount)} of ${total}`;
}

export function PeopleScreen(): ReactElement {
  const navigation = useStackNavigation();
  const openSheet = useOpenSheet();
  const { personCount, matches, query, setQuery, getPositionCount } = usePeopleList();
  const openContactImport = (): void => navigation.navigate('ContactImport');

  const headerActions = (
    <>
      <RoundButton icon="card-account-phone-outline" label="Import contacts" onPress={openContactImport} />
      <RoundButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </>
  );

  if (personCount === 0) {
    return (
      <Screen
        header={<ScreenHeader variant="tab" title="People" subtitle={formatPeopleCount(0)} actions={headerActions} />}
      >
        <EmptyState
          graphic="account-group-outline"
          title="No people yet"
          message="Add each person once, then give them positions in any of your organizations."
        >
          <Button label="Add a person" icon="plus" onPress={() => openSheet(<PersonFormSheet />)} />
          <Button
            label="Import from contacts"
            icon="card-account-phone-outline"
            variant="secondary"
            onPress={openContactImport}
          />
        </EmptyState>
      </Screen>
    );
  }

  const header = (
    <ScreenHeader
      variant="tab"
      title="People"
      subtitle={formatSubtitle(matches.length, personCount)}
      actions={headerActions}
    >
      <SearchField label="Search people" query={query} onChange={setQuery} autoCapitalize="words" />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {matches.length === 0 ? (
        <EmptyState
          graphic="magnify"
          tone="neutral"
          title="No one found"
          message="Try another name, job note or email, or add them as a new person."
        >
          <Button
            label="Add as a new person"
            icon="plus"
            variant="secondary"
            onPress={() => openSheet(<PersonFormSheet initialName={query} />)}
          />
        </EmptyState>
      ) : (
        <RowList
          scrollResetKey={query}
          items={matches}
          getKey={(person) => person.id}
          getHeading={(person) => getIndexLetter(getNameKey(person))}
          renderRow={(person) => <PersonRow person={person} positionCount={getPositionCount(person.id)} />}
        />
      )}
    </Screen>
  );
}
