import { useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { Segmented } from '../../../components/Segmented';
import { EagerFilterProvider, useHistoryFilter } from '../../../context/historyFilter';
import { useDayParts } from '../../../context/progress';
import { useSettings } from '../../../context/settings';
import { isWithin } from '../../../utils/days';
import { clamp } from '../../../utils/numbers';
import { subjectLabel } from '../../../utils/subjects';
import { PeriodCard } from './PeriodCard';
import { PeriodTiles } from './PeriodTiles';
import { RANGES } from './ranges';
import { SubjectFilter } from './SubjectFilter';
import { SubjectTotals } from './SubjectTotals';

const UNITS = Object.entries(RANGES).map(([value, { label }]) => ({ value, label }));

export const ProgressScreen = ({ navigation }) => (
  <EagerFilterProvider>
    <Progress navigation={navigation} />
  </EagerFilterProvider>
);

function Progress({ navigation }) {
  const { sessions, calendar, history, subject, setSubject, setDay } = useHistoryFilter();
  const [{ weekStart }] = useSettings();
  const [unit, setUnit] = useState('week');
  // Some day of the period on show. Null follows today, also when the day ends.
  const [anchor, setAnchor] = useState(null);

  const { periodOf, daily } = RANGES[unit];
  const period = periodOf(anchor ?? calendar.today, weekStart);
  const current = isWithin(calendar.today, period);
  const parts = useDayParts(sessions, period, calendar);

  function show(nextUnit, day) {
    const backAtToday = isWithin(calendar.today, RANGES[nextUnit].periodOf(day, weekStart));
    setUnit(nextUnit);
    setAnchor(backAtToday ? null : clamp(day, history.first, history.last));
  }

  function showDay(day) {
    setDay(day);
    navigation.goBack();
  }

  return (
    <Screen back title="Progress">
      <Segmented label="Range" options={UNITS} value={unit} onChange={setUnit} />
      <SubjectFilter />
      <PeriodCard
        unit={unit}
        period={period}
        parts={parts}
        onTurn={(day) => show(unit, day)}
        onOpen={daily ? showDay : (day) => show('month', day)}
      />
      {parts.length > 0 ? (
        <>
          <PeriodTiles period={period} parts={parts} />
          <SubjectTotals parts={parts} />
        </>
      ) : (
        <EmptyState
          icon="stats-chart"
          title={current ? `Nothing yet this ${unit}` : `Nothing that ${unit}`}
          message={
            subject === null
              ? 'Each session adds its time here when it ends.'
              : `Only “${subjectLabel(subject)}” is being counted.`
          }
        >
          {subject === null ? (
            <Button
              kind="tinted"
              label={current ? 'Go to the timer' : `Show this ${unit}`}
              onPress={() => (current ? navigation.navigate('SessionTab') : setAnchor(null))}
            />
          ) : (
            <Button kind="tinted" label="Count all subjects" onPress={() => setSubject(null)} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
