import { EmptyState } from '../../../components/EmptyState';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { StatTile, StatTiles } from '../../../components/StatTile';
import { formatSpan, formatNumber } from '../../../utils/format';

/** How much a file adds, then those of its `remarks`, each `{ label, detail, count }`, that apply. */
export function Totals({ count, studiedMs, duplicates, remarks, whyNothing }) {
  const rows = [
    { label: 'Duplicates', detail: 'Already counted, so left out', count: duplicates },
    ...remarks,
  ].filter((remark) => remark.count > 0);
  return (
    <>
      {whyNothing ? (
        <EmptyState icon="file-tray-outline" title="No new sessions" message={whyNothing} />
      ) : (
        <StatTiles>
          <StatTile
            icon="albums-outline"
            value={formatNumber(count)}
            label={count === 1 ? 'Session' : 'Sessions'}
            testID="preview-sessions"
          />
          <StatTile
            icon="time-outline"
            value={formatSpan(studiedMs)}
            label="Total time"
            testID="preview-time"
          />
        </StatTiles>
      )}
      {rows.length > 0 && (
        <Group>
          {rows.map((row) => (
            <Row
              key={row.label}
              accessible
              label={row.label}
              detail={row.detail}
              value={formatNumber(row.count)}
            />
          ))}
        </Group>
      )}
    </>
  );
}
