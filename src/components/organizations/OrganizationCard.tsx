import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator, Divider } from 'react-native-paper';
import type { OrganizationSummary } from '../../domain/records/organizationSummary';
import { getTreeStatistics } from '../../domain/records/treeStatistics';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useOpenSheet } from '../../hooks/common/useSheets';
import { useStackNavigation } from '../../hooks/common/useStackNavigation';
import { useOrganizationActions } from '../../hooks/organizations/useOrganizationActions';
import { organizationsStyles } from '../../styles/organizations/organizations.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { formatRelativeDay } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { ShareSheet } from '../share/ShareSheet';
import { KIND_DISPLAY } from './organizationKinds';
import { OrganizationMenuSheet } from './OrganizationMenuSheet';
import { TreeThumbnail } from './TreeThumbnail';

interface CardActionProps {
  icon: IconName;
  label: string;
  organizationName: string;
  onPress: () => void;
  isBusy?: boolean;
}

function CardAction({ icon, label, organizationName, onPress, isBusy }: CardActionProps): ReactElement {
  const styles = useStyles(organizationsStyles);
  return (
    <Touchable aria-label={`${label}, ${organizationName}`} onPress={onPress} style={styles.action}>
      {isBusy ? <ActivityIndicator size={17} /> : <Icon name={icon} size={17} />}
      <AppText variant="control" color="accent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function OrganizationCard({ organization, tree, source, lastEditedAt }: OrganizationSummary): ReactElement {
  const styles = useStyles(organizationsStyles);
  const navigation = useStackNavigation();
  const openSheet = useOpenSheet();
  const now = useCurrentTime();
  const { isCopying, openDraftCopy } = useOrganizationActions();

  const { id: organizationId, name } = organization;
  const { label: kindLabel, tone } = KIND_DISPLAY[organization.kind];
  const { positionCount, openCount } = getTreeStatistics(tree);
  const positionText = formatCount(positionCount, 'position');
  const openText = `${formatNumber(openCount)} open`;
  const editedText = `Edited ${formatRelativeDay(lastEditedAt, now)}${source ? ` · from ${source.name}` : ''}`;

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`Open ${name}, ${kindLabel}, ${positionText}, ${openText}, ${editedText}`}
        onPress={() => navigation.navigate('Chart', { organizationId })}
        style={styles.summary}
      >
        <TreeThumbnail tree={tree} tone={tone} />
        <View style={styles.details}>
          <View style={styles.nameRow}>
            <AppText variant="subtitle" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <Tag label={kindLabel} tone={tone} />
          </View>
          <AppText variant="control" color="onSurfaceVariant">
            {positionText} ·{' '}
            <AppText variant="control" color={openCount > 0 ? 'warning' : 'onSurfaceVariant'}>
              {openText}
            </AppText>
          </AppText>
          <AppText variant="caption" color="onSurfaceMuted" numberOfLines={1}>
            {editedText}
          </AppText>
        </View>
      </Touchable>
      <Divider style={styles.divider} />
      <View style={styles.actions}>
        {organization.kind === 'draft' ? (
          <CardAction
            icon="compare-horizontal"
            label="Compare"
            organizationName={name}
            onPress={() => navigation.navigate('Compare', { organizationId })}
          />
        ) : (
          <CardAction
            icon="content-copy"
            label="Copy as draft"
            organizationName={name}
            isBusy={isCopying}
            onPress={() => openDraftCopy(organization)}
          />
        )}
        <CardAction
          icon="export-variant"
          label="Share"
          organizationName={name}
          onPress={() => openSheet(<ShareSheet organizationId={organizationId} />)}
        />
        <CardAction
          icon="dots-horizontal"
          label="More"
          organizationName={name}
          onPress={() => openSheet(<OrganizationMenuSheet organizationId={organizationId} />)}
        />
      </View>
    </View>
  );
}
