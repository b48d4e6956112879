import { FlashList } from '@shopify/flash-list';
import { ScreenFrame, useGutters } from '../../components/ScreenFrame';
import { useViewport } from '../../context/viewport';

// Rows change because the student filtered or searched, and the list should then stay where it is.
const STAY_PUT = { disabled: true };

/**
 * A screen that is one long list. It takes FlashList's props. Rows hold no state and are keyed by
 * their place, since FlashList would otherwise put a new first row last in the focus order.
 */
export function ListScreen({ children, ...listProps }) {
  const padding = { ...useGutters(), paddingBottom: useViewport().tabBarClearance };
  return (
    <ScreenFrame>
      <FlashList
        contentContainerStyle={padding}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_PUT}
        {...listProps}
      />
      {children}
    </ScreenFrame>
  );
}
