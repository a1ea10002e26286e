import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { PositionFields } from '../../domain/editing/positionEdits';
import { setStyleColor, type ColorProperty } from '../../domain/formatting/cardColors';
import { DEFAULT_POSITION_STYLE } from '../../domain/records/defaults';
import { hasSameContent } from '../../domain/records/recordContent';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useSetting } from '../../hooks/common/useSetting';
import { positionSheetStyles } from '../../styles/positions/positionSheet.styles';
import { ChartCard } from '../chart/ChartCard';
import { AppText } from '../common/AppText';
import type { AvatarPerson } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { RowGroup, SectionHeading } from '../common/RowGroup';
import { SegmentedControl, type Option } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';
import { Touchable } from '../common/Touchable';
import { ColorSwatches } from './ColorSwatches';

const COLOR_PROPERTY_OPTIONS: Option<ColorProperty>[] = [
  { value: 'fill', label: 'Fill' },
  { value: 'border', label: 'Border' },
  { value: 'text', label: 'Text' },
];

interface StyleEditorProps {
  control: Control<PositionFields>;
  holder: AvatarPerson | undefined;
  /** The row that applies the style to the position's branch. */
  branchRow?: ReactElement | false;
}

export function StyleEditor({ control, holder, branchRow }: StyleEditorProps): ReactElement {
  const styles = useStyles(positionSheetStyles);
  const [highlightAllOpen] = useSetting('highlightOpen');
  const [property, setProperty] = useState<ColorProperty>('fill');
  const title = useWatch({ control, name: 'title' });
  const { value: style, onChange } = useController({ control, name: 'style' }).field;
  const isHighlighted = !holder && (highlightAllOpen || style.highlightOpen);

  return (
    <>
      <SectionHeading title="Formatting" />
      <View style={styles.styleEditor}>
        <View aria-hidden style={styles.preview}>
          <ChartCard
            title={title.trim() || 'Title'}
            holder={holder}
            positionStyle={{ ...style, highlightOpen: false }}
            highlightAllOpen={false}
          />
        </View>
        {isHighlighted && (
          <AppText variant="caption" color="onSurfaceMuted" style={styles.previewNote}>
            The open highlight covers these colors until someone is assigned.
          </AppText>
        )}
        <View style={styles.styleControls}>
          <View style={styles.fill}>
            <SegmentedControl
              label="Color to change"
              options={COLOR_PROPERTY_OPTIONS}
              value={property}
              onChange={setProperty}
            />
          </View>
          <Touchable
            role="switch"
            aria-label="Bold"
            aria-checked={style.bold}
            onPress={() => onChange({ ...style, bold: !style.bold })}
            style={[styles.boldButton, style.bold && styles.boldButtonOn]}
          >
            <Icon name="format-bold" size={24} color={style.bold ? 'onAccent' : 'onSurfaceVariant'} />
          </Touchable>
        </View>
        <ColorSwatches
          key={property}
          color={style[property]}
          onChange={(color) => onChange(setStyleColor(style, property, color))}
        />
      </View>
      <RowGroup>
        <SwitchRow
          icon="account-search-outline"
          tone="warning"
          label="Highlight when open"
          detail={highlightAllOpen ? 'Even if you switch highlighting off' : undefined}
          isOn={style.highlightOpen}
          onChange={(highlightOpen) => onChange({ ...style, highlightOpen })}
        />
        {branchRow}
        <Row
          icon="format-clear"
          tone="neutral"
          label="Reset formatting"
          disabled={hasSameContent(style, DEFAULT_POSITION_STYLE)}
          onPress={() => onChange(DEFAULT_POSITION_STYLE)}
        />
      </RowGroup>
    </>
  );
}
