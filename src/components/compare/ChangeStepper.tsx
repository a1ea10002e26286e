import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../config/colorTokens';
import { CHANGE_KIND_DISPLAY } from '../../domain/compare/changeKinds';
import { describeChange, type EntryText } from '../../domain/compare/changeText';
import type { Comparison } from '../../domain/compare/compareOrganizations';
import { formatHolderName } from '../../domain/records/positionText';
import { getHolder } from '../../domain/records/resolveDataset';
import { useStyles } from '../../hooks/common/useAppTheme';
import type { CardSelection, ComparisonView } from '../../hooks/compare/useComparisonView';
import { compareStyles } from '../../styles/compare/compare.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { formatCount, formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Footer } from '../common/Footer';
import { RoundButton } from '../common/RoundButton';

interface StepText extends EntryText {
  heading: string;
  color: ColorName;
}

function describeSelection(comparison: Comparison, selection: CardSelection | null): StepText {
  const { before, after, people, changes } = comparison;
  const changeIndex = selection?.changeIndex ?? -1;
  const change = changes[changeIndex];
  if (change) {
    const { label, tone } = CHANGE_KIND_DISPLAY[change.kind];
    const heading = `${label} · ${formatNumber(changeIndex + 1)} of ${formatNumber(changes.length)}`;
    return { ...describeChange(comparison, change), heading, color: tone };
  }
  const position =
    selection && (after.positions.get(selection.positionId) ?? before.positions.get(selection.positionId));
  const text = position
    ? { heading: 'Unchanged', label: position.title, detail: formatHolderName(getHolder(people, position)) }
    : {
        heading: formatCount(changes.length, 'change'),
        label: 'Tap a marked card',
        detail: 'Or step through with the arrows',
      };
  return { ...text, color: 'onSurfaceMuted' };
}

/** Describes the selected card below a marked chart, and steps through the change list. */
export function ChangeStepper({ comparison, view }: { comparison: Comparison; view: ComparisonView }): ReactElement {
  const styles = useStyles(compareStyles);
  const { heading, color, label, detail } = describeSelection(comparison, view.selection);
  const changeIndex = view.selection?.changeIndex ?? -1;
  const previousChange = comparison.changes[changeIndex - 1];
  const nextChange = comparison.changes[changeIndex + 1];
  const textProps = { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE, style: styles.centeredText };
  return (
    <Footer>
      <View style={styles.stepper}>
        <RoundButton
          icon="chevron-left"
          label="Previous change"
          disabled={!previousChange}
          onPress={() => previousChange && view.showChange(previousChange)}
        />
        <View accessible aria-live="polite" style={styles.fill}>
          <AppText variant="tag" color={color} numberOfLines={1} {...textProps}>
            {heading}
          </AppText>
          <AppText variant="label" numberOfLines={1} {...textProps}>
            {label}
          </AppText>
          <AppText variant="detail" color="onSurfaceMuted" numberOfLines={2} {...textProps}>
            {detail}
          </AppText>
        </View>
        <RoundButton
          icon="chevron-right"
          label="Next change"
          disabled={!nextChange}
          onPress={() => nextChange && view.showChange(nextChange)}
        />
      </View>
    </Footer>
  );
}
