import { useDeferredValue } from 'react';
import { FlatList } from 'react-native';
import { ScreenFrame, useGutters } from '../../components/ScreenFrame';
import { useViewport } from '../../context/viewport';

const FIRST_ROWS = 8;

// Rows hold no state, and giving a row other words costs less than making a new one.
const byPlace = (item, index) => String(index);

/**
 * A screen that is one long list, and takes FlatList's props. `narrowing` names the filters in
 * force. When it changes every row is new, so the first screenful is painted ahead of the rest.
 */
export function ListScreen({ data, narrowing, children, ...listProps }) {
  const padding = { ...useGutters(), paddingBottom: useViewport().tabBarClearance };
  const justNarrowed = useDeferredValue(narrowing) !== narrowing;
  return (
    <ScreenFrame>
      <FlatList
        data={justNarrowed ? data.slice(0, FIRST_ROWS) : data}
        keyExtractor={byPlace}
        initialNumToRender={FIRST_ROWS}
        // Small batches, close together, keep each task short while the list scrolls.
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={4}
        windowSize={5}
        // Clipping would take the focus from a field in the header.
        removeClippedSubviews={false}
        contentContainerStyle={padding}
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
      {children}
    </ScreenFrame>
  );
}
