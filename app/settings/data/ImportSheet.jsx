import { useMemo, useState } from 'react';
import { ErrorText } from '../../../components/ErrorText';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { useServices } from '../../../context/services';
import { planImport } from '../../../utils/csv/plan';
import { formatSpan } from '../../../utils/format';
import { useJob } from './job';
import { PagedGroup } from './PagedGroup';
import { PreviewSheet } from './PreviewSheet';
import { Question } from './Question';
import { SubjectTicks } from './SubjectTicks';
import { Totals } from './Totals';

const describe = ({ format, unread }) =>
  unread.length > 0 ? `${format}. Columns not used: ${unread.join(', ')}` : format;

function whyNothing({ entries, duplicates }) {
  if (entries.length > 0) return null;
  return duplicates > 0
    ? 'This file’s sessions are already in your history.'
    : 'Mend the lines below in the file, then import it again.';
}

/** What importing the chosen CSV `file` would add, once its questions are answered. */
export function ImportSheet({ file, ...sheet }) {
  const { transfer } = useServices();
  const reading = useJob();
  const [preview, setPreview] = useState(file.preview);
  const [answered, setAnswered] = useState([]);
  const [unticked, setUnticked] = useState(() => new Set());
  const plan = useMemo(
    () => (preview.entries ? planImport(preview, unticked) : null),
    [preview, unticked],
  );

  // An answered question stays on show, so that the answer can be changed.
  const questions = preview.question ? [...answered, preview.question] : answered;

  const answerWith = (id, answer) =>
    reading.run(async (onProgress) => {
      const next = questions
        .map((question) => (question.id === id ? { ...question, answer } : question))
        .filter((question) => question.answer);
      const answers = Object.fromEntries(next.map((question) => [question.id, question.answer]));
      setAnswered(next);
      // The last figures stay until the next arrive, so that the sheet does not jump.
      setPreview({ ...preview, question: null });
      setPreview(await file.previewWith(answers, onProgress));
    });

  const count = plan?.entries.length;
  const store = (onProgress) => transfer.importEntries(plan.entries, onProgress);

  return (
    <PreviewSheet
      title="Import preview"
      testID="import-preview"
      fileName={file.name}
      fileKind={describe(file)}
      offer={count > 0 && !reading.busy && !reading.error ? { count, store } : null}
      {...sheet}
    >
      {questions.map((question) => (
        <Question
          key={question.id}
          question={question}
          onAnswer={(answer) => answerWith(question.id, answer)}
        />
      ))}
      {reading.share !== null && <ProgressBar share={reading.share} label="Reading the file" />}
      <ErrorText message={reading.error} />
      {plan && !reading.error && (
        <>
          <Totals
            count={count}
            studiedMs={plan.studiedMs}
            duplicates={preview.duplicates}
            remarks={[
              { label: 'Skipped lines', count: plan.skipped.length },
              {
                label: 'Overlapping',
                detail: 'Added, with the shared time counted once',
                count: plan.shared.length,
              },
              {
                label: 'No start time',
                detail: 'Put on their dates, one after another from the morning',
                count: plan.untimed,
              },
              {
                label: 'Shortened',
                detail: 'The subject or note is too long, and is cut to fit',
                count: plan.shortened,
              },
            ]}
            whyNothing={whyNothing(preview)}
          />
          <SubjectTicks subjects={preview.subjects} unticked={unticked} onChange={setUnticked} />
          <PagedGroup
            title="Counted once"
            what="overlapping lines"
            items={plan.shared}
            renderRow={({ line, cause, sharedMs }) => (
              <Row
                key={line}
                accessible
                label={`Line ${line}`}
                detail={`${cause} That takes ${formatSpan(sharedMs)} off it.`}
              />
            )}
          />
          <PagedGroup
            title="Skipped, and why"
            what="skipped lines"
            items={plan.skipped}
            renderRow={({ line, cause }) => (
              <Row key={line} accessible label={`Line ${line}`} detail={cause} />
            )}
          />
        </>
      )}
    </PreviewSheet>
  );
}
