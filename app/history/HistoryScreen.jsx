import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useHistoryFilter } from '../../context/historyFilter';
import { useServices } from '../../context/services';
import { groupByDate } from '../../utils/grouping';
import { prepareSearch, searchSessions } from '../../utils/search';
import { inSlices } from '../../utils/slices';
import { AddSessionSheet } from './AddSessionSheet';
import { DeleteSessionDialog } from './DeleteDialogs';
import { DayHeading } from './list/DayHeading';
import { HistoryHeader } from './list/HistoryHeader';
import { NothingListed } from './list/NothingListed';
import { SessionRow } from './list/SessionRow';
import { ListScreen } from './ListScreen';

export function HistoryScreen({ navigation }) {
  const { daySessions, calendar, subject, day } = useHistoryFilter();
  const { clock, locale } = useServices();
  const uses24HourClock = locale.uses24HourClock();
  const list = useRef(null);
  const [query, setQuery] = useState(null);
  const [adding, setAdding] = useState(false);
  const [doomed, setDoomed] = useState(null);

  const searching = query !== null;
  useEffect(() => {
    // While the keyboard comes up.
    if (searching) inSlices(daySessions, { clock }, prepareSearch);
  }, [searching, daySessions, clock]);

  const listed = useMemo(() => searchSessions(daySessions, query ?? ''), [daySessions, query]);
  const groups = useMemo(() => groupByDate(listed, calendar), [listed, calendar]);

  const open = useCallback(({ id }) => navigation.navigate('Detail', { id }), [navigation]);
  const renderItem = useCallback(
    ({ item, index }) => (
      <>
        {groups.opensGroup(index) && (
          <DayHeading groups={groups} index={index} calendar={calendar} />
        )}
        <SessionRow
          session={item}
          uses24HourClock={uses24HourClock}
          onOpen={open}
          onDelete={setDoomed}
        />
      </>
    ),
    [groups, calendar, uses24HourClock, open],
  );

  function search(text) {
    setQuery(text);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <ListScreen
      ref={list}
      testID="history-list"
      data={groups.sessions}
      narrowing={JSON.stringify([subject, day, query ?? ''])}
      renderItem={renderItem}
      ListHeaderComponent={
        <HistoryHeader
          listed={listed}
          query={query}
          onSearch={search}
          onAdd={() => setAdding(true)}
        />
      }
      ListEmptyComponent={<NothingListed searched={Boolean(query?.trim())} />}
    >
      {adding && <AddSessionSheet onClose={() => setAdding(false)} />}
      {doomed && <DeleteSessionDialog session={doomed} onClose={() => setDoomed(null)} />}
    </ListScreen>
  );
}
