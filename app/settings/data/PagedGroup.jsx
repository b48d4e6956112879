import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../../components/Group';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SPACE } from '../../../constants/theme';
import { formatNumber } from '../../../utils/format';

const PAGE_LENGTH = 20;

/** A group that shows its `items` a page at a time, so that thousands cost no more than twenty. */
export function PagedGroup({ title, what, items, renderRow, children }) {
  const [wantedPage, setPage] = useState(0);
  if (items.length === 0) return null;

  const lastPage = Math.ceil(items.length / PAGE_LENGTH) - 1;
  const page = Math.min(wantedPage, lastPage);
  const before = page * PAGE_LENGTH;
  const shown = items.slice(before, before + PAGE_LENGTH);
  const [first, last, all] = [before + 1, before + shown.length, items.length].map(formatNumber);

  return (
    <Group title={title}>
      {lastPage > 0 && (
        <Row label={`${first}–${last} of ${all}`}>
          <View style={styles.arrows}>
            <IconButton
              icon="chevron-back"
              label={`Previous ${what}`}
              disabled={page === 0}
              onPress={() => setPage(page - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={`Next ${what}`}
              disabled={page === lastPage}
              onPress={() => setPage(page + 1)}
            />
          </View>
        </Row>
      )}
      {children}
      {shown.map(renderRow)}
    </Group>
  );
}

const styles = StyleSheet.create({ arrows: { flexDirection: 'row', gap: SPACE.sm } });
