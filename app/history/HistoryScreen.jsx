import { useCallback, useMemo, useState } from 'react';
import { useHistoryFilter } from '../../context/historyFilter';
import { historyItems, isHeading } from '../../utils/historyItems';
import { searchSessions } from '../../utils/search';
import { AddSessionSheet } from './AddSessionSheet';
import { DeleteSessionDialog } from './DeleteDialogs';
import { DayHeading } from './list/DayHeading';
import { HistoryHeader } from './list/HistoryHeader';
import { NothingListed } from './list/NothingListed';
import { SessionRow } from './list/SessionRow';
import { ListScreen } from './ListScreen';

const idOf = (item) => item.id;
const typeOf = (item) => (isHeading(item) ? 'heading' : 'session');

export function HistoryScreen({ navigation }) {
  const { daySessions, calendar } = useHistoryFilter();
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const [doomed, setDoomed] = useState(null);

  const listed = useMemo(() => searchSessions(daySessions, query), [daySessions, query]);
  const items = useMemo(() => historyItems(listed, calendar), [listed, calendar]);

  const open = useCallback(({ id }) => navigation.navigate('Detail', { id }), [navigation]);
  const renderItem = useCallback(
    ({ item }) =>
      isHeading(item) ? (
        <DayHeading day={item.day} sessionsOn={item.sessionsOn} calendar={calendar} />
      ) : (
        <SessionRow session={item} onOpen={open} onDelete={setDoomed} />
      ),
    [calendar, open],
  );

  return (
    <ListScreen
      testID="history-list"
      data={items}
      keyExtractor={idOf}
      getItemType={typeOf}
      renderItem={renderItem}
      ListHeaderComponent={
        <HistoryHeader
          listed={listed}
          query={query}
          onSearch={setQuery}
          onAdd={() => setAdding(true)}
        />
      }
      ListEmptyComponent={<NothingListed searched={query.trim() !== ''} />}
    >
      {adding && <AddSessionSheet onClose={() => setAdding(false)} />}
      {doomed && <DeleteSessionDialog session={doomed} onClose={() => setDoomed(null)} />}
    </ListScreen>
  );
}
