import type { ReactElement } from 'react';
import type { JsonOptions } from '../../hooks/share/useShareSheet';
import { Banner } from '../common/Banner';
import { RowGroup } from '../common/RowGroup';
import { SelectableRow } from '../common/SelectableRow';
import { SwitchRow } from '../common/SwitchRow';

interface JsonOptionRowsProps {
  options: JsonOptions;
  onChange: (options: JsonOptions) => void;
}

export function JsonOptionRows({ options, onChange }: JsonOptionRowsProps): ReactElement {
  return (
    <RowGroup>
      <SelectableRow
        role="radio"
        icon="sitemap-outline"
        label="This organization"
        detail="To open in Branchline"
        isChecked={options.scope === 'organization'}
        onPress={() => onChange({ ...options, scope: 'organization' })}
      />
      <SelectableRow
        role="radio"
        icon="archive-outline"
        label="Everything"
        detail="A complete backup"
        isChecked={options.scope === 'everything'}
        onPress={() => onChange({ ...options, scope: 'everything' })}
      />
      {options.scope === 'organization' ? (
        <SwitchRow
          icon="note-text-outline"
          label="Include notes"
          detail="Position and job notes"
          isOn={options.includeNotes}
          onChange={(includeNotes) => onChange({ ...options, includeNotes })}
        />
      ) : (
        <Banner
          isFlush
          tone="warning"
          icon="lock-outline"
          message="A backup has all your drafts, people and notes. Keep it private."
        />
      )}
    </RowGroup>
  );
}
