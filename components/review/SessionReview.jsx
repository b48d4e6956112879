import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useDraft } from '../../context/draft';
import { useClip, useTimeline } from '../../context/review';
import { useServices } from '../../context/services';
import { useViewport } from '../../context/viewport';
import { formatDay, formatSpan } from '../../utils/format';
import { wallStart } from '../../utils/session';
import { subjectLabel } from '../../utils/subjects';
import { AfterFirstPaint } from '../AfterFirstPaint';
import { GapList } from '../GapList';
import { Group } from '../Group';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { Sheet } from '../Sheet';
import { SubjectField } from '../SubjectField';
import { ClipView } from './ClipView';
import { EndForm } from './EndForm';
import { ClipFigures, TimeFigures } from './Figures';
import { MissingClip } from './MissingClip';
import { ReviewFooter } from './ReviewFooter';
import { TimelineCard } from './TimelineCard';

const LEAST_FIGURES_WIDTH = 160;

// On a shorter screen the clip is only as tall as two figures.
const HEIGHT_FOR_THREE_FIGURES = 740;

/**
 * A finished session, as both the summary and the detail screen show it. Each adds its own
 * `figures` under the studied time, `fields` under the subject, and `actions` at the foot.
 */
export function SessionReview({ session, title, back, figures, fields, actions, onDone }) {
  const { clock } = useServices();
  const { height, fontScale, landscape } = useViewport();
  const clip = useClip(session);
  const { gaps, timeline } = useTimeline(session);
  const subject = useDraft(session, 'subject');
  const screen = useRef(null);
  const [changingEnd, setChangingEnd] = useState(false);

  const ready = clip.status === 'ready';
  const hasClip = ready || clip.status === 'opening';

  function showCut(gap) {
    clip.playback.show(timeline.frameAfter(gap));
    screen.current.scrollTo({ y: 0, animated: false });
  }

  const fitsThree = landscape || !hasClip || height >= HEIGHT_FOR_THREE_FIGURES;
  const times = (
    <>
      <TimeFigures session={session} />
      {fitsThree && figures}
    </>
  );
  const bar = timeline && clip.status !== 'opening' && (
    <TimelineCard session={session} timeline={timeline} playback={ready && clip.playback} />
  );
  // On its side, a phone has no room for the clip's controls below the clip.
  const [besideClip, belowClip] = landscape && hasClip ? [bar, times] : [times, bar];
  const day = formatDay(wallStart(session), clock.now());

  return (
    <Screen
      ref={screen}
      back={back}
      fact={belowClip === times ? `${day} · Studied ${formatSpan(session.studiedMs)}` : day}
      title={title ?? subjectLabel(session.subject)}
      footer={
        (hasClip || onDone) && (
          <ReviewFooter
            session={{ ...session, subject: subject.value }}
            shareable={hasClip}
            onDone={onDone}
          />
        )
      }
    >
      <View style={styles.cards}>
        <View style={styles.top}>
          <View style={[styles.figures, { flexBasis: LEAST_FIGURES_WIDTH * fontScale }]}>
            {besideClip}
          </View>
          {hasClip && <ClipView session={session} clip={clip} />}
        </View>
        {!hasClip && <MissingClip session={session} status={clip.status} />}
        {belowClip}
        {!fitsThree && figures}
        {session.frameCount > 0 && <ClipFigures session={session} />}
      </View>
      <AfterFirstPaint>
        <SubjectField {...subject} />
        {fields}
        {gaps && (gaps.length > 0 || session.origin === 'timed') && (
          <GapList
            title={session.videoEnabled ? 'Gaps in the video' : 'Pauses'}
            session={session}
            gaps={gaps}
            onPressGap={ready ? showCut : undefined}
          />
        )}
        <Group>
          <Row
            icon="create-outline"
            label="Change the end"
            detail="I forgot to press End"
            onPress={() => setChangingEnd(true)}
          />
        </Group>
        {actions}
      </AfterFirstPaint>
      {changingEnd && (
        <Sheet title="Change the end" onClose={() => setChangingEnd(false)}>
          <EndForm session={session} onSaved={() => setChangingEnd(false)} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.sm },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.sm },
  figures: { flexGrow: 1, flexShrink: 1, gap: SPACE.sm },
});
