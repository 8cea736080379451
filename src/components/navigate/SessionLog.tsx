import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { Session, SessionLogEntry } from '../../lib/session';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';

interface LogRow {
  at: string;
  waypointName: string;
  methodName: string;
}

function getMethodName({ method, isEstimate }: SessionLogEntry): string {
  if (method === 'tap') {
    return 'Tap';
  }
  return isEstimate ? 'Timer' : 'Shake';
}

function renderRow({ item }: ListRenderItemInfo<LogRow>): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="captionBold" color="textSecondary" style={styles.time}>
        {format(item.at, 'HH:mm')}
      </AppText>
      <AppText numberOfLines={1} style={styles.name}>
        {item.waypointName}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {item.methodName}
      </AppText>
    </View>
  );
}

interface SessionLogProps {
  session: Session;
  /** Scrolls with the log. */
  header: ReactElement;
}

export function SessionLog({ session, header }: SessionLogProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const rows: LogRow[] = [
    {
      at: session.startedAt,
      waypointName: session.itinerary.waypoints[0].name,
      methodName: 'Start',
    },
    ...session.log.map(entry => ({ ...entry, methodName: getMethodName(entry) })),
  ];
  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {header}
          <AppText variant="heading" role="heading" style={styles.heading}>
            Trip log
          </AppText>
        </>
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  heading: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACING.sm + 2 },
  time: { minWidth: 42 },
  name: { flex: 1 },
});
